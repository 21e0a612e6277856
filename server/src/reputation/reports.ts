import { randomUUID } from "node:crypto";

import { clamp } from "date-fns";
import { and, eq, inArray, or } from "drizzle-orm";

import { hashWithSecret } from "../auth/keyed-hash";
import type { User } from "../auth/tables";
import { lockUser } from "../auth/user-lock";
import { getOnlyRow } from "../database/rows";
import type { Dependencies } from "../dependencies";
import { ProblemError } from "../http/problem";
import { lockNumbers } from "./counts";
import { recomputeReputation } from "./recompute";
import type { SpamCategory } from "./score";
import { recordSubmission } from "./submissions";
import { spamReports, type SpamReport } from "./tables";

interface ReportInput {
  /** E.164. */
  number: string;
  category: SpamCategory;
  note?: string | null;
  idempotencyKey?: string;
  createdAt?: Date;
  sentAt?: Date;
}

/** When the report was made, on the server's clock. A client's clock can be wrong, so only the report's age counts. */
function getCreationTime({ createdAt, sentAt }: ReportInput, now: Date): Date {
  const ageMs = createdAt ? (sentAt ?? now).getTime() - createdAt.getTime() : 0;
  return clamp(now.getTime() - ageMs, { start: 0, end: now });
}

/** Stores the report unless it is a retry or predates the reporter's last change. Returns the stored report. */
export async function submitReport(
  { config, database, getCurrentTime }: Dependencies,
  reporter: User,
  input: ReportInput,
): Promise<SpamReport> {
  const { number, category, note, idempotencyKey = randomUUID() } = input;
  if (number === reporter.authSubject) {
    throw new ProblemError(400, "own_number", "number must not be the reporter's own number");
  }
  const reporterHash = hashWithSecret(config.hashSecret, "reporter", reporter.authSubject, number);
  const submitterHash = hashWithSecret(config.hashSecret, "submitter", reporter.authSubject);

  return database.transaction(async (transaction) => {
    await lockUser(transaction, reporter.id);
    await lockNumbers(transaction, [number]);
    const now = getCurrentTime();
    const createdAt = getCreationTime(input, now);
    const isFirstAttempt = await recordSubmission(transaction, {
      submitterHash,
      idempotencyKey,
      receivedAt: now,
    });

    // The hash finds a deleted account's report, and the ID finds one from before a change of HASH_SECRET.
    const [stored] = await transaction
      .select()
      .from(spamReports)
      .where(
        or(
          eq(spamReports.reporterHash, reporterHash),
          and(eq(spamReports.reporterId, reporter.id), eq(spamReports.number, number)),
        ),
      );
    if (stored && (!isFirstAttempt || createdAt < (stored.closedAt ?? stored.createdAt))) return stored;
    if (!isFirstAttempt) {
      throw new ProblemError(
        409,
        "idempotency_key_reused",
        "idempotencyKey was already used for another number",
      );
    }

    const columns = {
      reporterId: reporter.id,
      reporterHash,
      number,
      category,
      note: note || null,
      status: stored?.status === "disputed" ? ("disputed" as const) : ("active" as const),
      createdAt,
      receivedAt: now,
      closedAt: null,
    };
    const report = await transaction
      .insert(spamReports)
      .values({ id: stored?.id, ...columns })
      .onConflictDoUpdate({ target: spamReports.id, set: columns })
      .returning()
      .then(getOnlyRow);
    await recomputeReputation(transaction, number, now);
    return report;
  });
}

/** Keeps the row without its note, so that a delayed copy of the report cannot restore it. */
export async function withdrawReport(
  { database, getCurrentTime }: Dependencies,
  reporter: User,
  number: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockNumbers(transaction, [number]);
    const now = getCurrentTime();
    const { rowCount } = await transaction
      .update(spamReports)
      .set({ status: "withdrawn", note: null, closedAt: now })
      .where(
        and(
          eq(spamReports.reporterId, reporter.id),
          eq(spamReports.number, number),
          inArray(spamReports.status, ["active", "disputed", "removed"]),
        ),
      );
    if (rowCount) await recomputeReputation(transaction, number, now);
  });
}
