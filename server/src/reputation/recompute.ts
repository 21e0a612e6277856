import { and, eq, inArray } from "drizzle-orm";

import type { QueryExecutor } from "../database/connection";
import { publishEvent } from "../events/publish";
import { lockNumbers, storeCounts } from "./counts";
import { reputationUpdatedEvent, type ReputationDetails } from "./schemas";
import { serializeReputation } from "./serialize";
import { complaints, numberReputations, spamReports, type ReportStatus } from "./tables";

/** Recounts the E.164 `number`, and publishes `reputation.updated` when `transaction` commits. */
export async function recomputeReputation(
  transaction: QueryExecutor,
  number: string,
  now: Date,
): Promise<ReputationDetails> {
  await lockNumbers(transaction, [number]);
  await storeCounts(transaction, [number], now);
  const [counts] = await transaction
    .select()
    .from(numberReputations)
    .where(eq(numberReputations.number, number));
  const reputation = serializeReputation(number, counts);
  await publishEvent(transaction, `number:${number}`, reputationUpdatedEvent, reputation);
  return reputation;
}

interface StatusChange {
  number: string;
  from: ReportStatus[];
  to: "active" | "disputed" | "removed";
}

/** Moves the reports and imported complaints of `number` between statuses, then recomputes its reputation. */
export async function changeReportStatus(
  transaction: QueryExecutor,
  { number, from, to }: StatusChange,
  now: Date,
): Promise<ReputationDetails> {
  await lockNumbers(transaction, [number]);
  await transaction
    .update(spamReports)
    .set({ status: to, closedAt: to === "removed" ? now : null })
    .where(and(eq(spamReports.number, number), inArray(spamReports.status, from)));
  await transaction
    .update(complaints)
    .set({ status: to })
    .where(and(eq(complaints.number, number), inArray(complaints.status, from)));
  return recomputeReputation(transaction, number, now);
}
