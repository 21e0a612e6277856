import { randomUUID } from "node:crypto";

import { secondsInDay } from "date-fns/constants";
import { and, arrayContains, eq, sql } from "drizzle-orm";
import { z } from "zod";

import type { QueryExecutor } from "../database/connection";
import { defineRoute } from "../http/route";
import { createTextSchema } from "../http/schemas";
import { numberInputSchema, requireValidNumber } from "../numbers/phone-number";
import { createRateLimiter } from "../rate-limits/rate-limit";
import { changeReportStatus } from "../reputation/recompute";
import { findPendingCase, lockSubject, openCase } from "./cases";
import { caseStatus, disputes, moderationCases } from "./tables";

const MAX_NOTE_LENGTH = 200;

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH).nullish();

interface DisputeInput {
  /** E.164. */
  number: string;
  authorId: string;
  note?: string | null;
  idempotencyKey: string;
}

async function findCaseOfRequest(
  executor: QueryExecutor,
  { number, authorId, idempotencyKey }: DisputeInput,
) {
  const [disputeCase] = await executor
    .select({ status: moderationCases.status })
    .from(disputes)
    .innerJoin(moderationCases, eq(moderationCases.id, disputes.caseId))
    .where(
      and(
        eq(disputes.authorId, authorId),
        eq(moderationCases.subject, number),
        arrayContains(disputes.idempotencyKeys, [idempotencyKey]),
      ),
    );
  return disputeCase;
}

/** Marks the number's reports as disputed, which leaves its score unchanged, and queues it for a moderator. */
export async function submitDispute(database: QueryExecutor, input: DisputeInput, now: Date) {
  const { number, authorId, note, idempotencyKey } = input;
  return database.transaction(async (transaction) => {
    await lockSubject(transaction, number);
    const reputation = await changeReportStatus(
      transaction,
      { number, from: ["active"], to: "disputed" },
      now,
    );
    if (reputation.reportCount === 0) return "unreported" as const;

    const key = { kind: "dispute", subject: number } as const;
    const { id: caseId } =
      (await findPendingCase(transaction, key)) ?? (await openCase(transaction, { ...key, createdAt: now }));
    await transaction
      .insert(disputes)
      .values({ caseId, authorId, note: note || null, idempotencyKeys: [idempotencyKey], createdAt: now })
      .onConflictDoUpdate({
        target: [disputes.caseId, disputes.authorId],
        set: {
          note: sql`coalesce(excluded.note, ${disputes.note})`,
          idempotencyKeys: sql`${disputes.idempotencyKeys} || excluded.idempotency_keys`,
        },
      });
    return "pending" as const;
  });
}

export const createDisputeRoute = defineRoute(
  {
    operationId: "createDispute",
    summary: "Ask a moderator to review a number's spam label",
    method: "post",
    path: "/disputes",
    access: "user",
    body: z.object({
      number: numberInputSchema,
      note: noteSchema,
      idempotencyKey: z.uuid().optional().describe("A request that repeats this key changes nothing"),
    }),
    status: 201,
    response: z
      .object({
        number: z.string().describe("E.164"),
        status: z
          .enum([...caseStatus.enumValues, "unreported"])
          .describe("unreported means that the number has no label to review"),
      })
      .meta({ id: "Dispute" }),
  },
  (dependencies) => {
    const { config, database, getCurrentTime } = dependencies;
    const rateLimiter = createRateLimiter(dependencies, {
      name: "disputes",
      maxCount: 20,
      windowSec: secondsInDay,
    });
    return async ({ body: { number: numberText, note, idempotencyKey = randomUUID() }, user }) => {
      const { number } = requireValidNumber(numberText, config.homeRegion);
      const input = { number, authorId: user.id, note, idempotencyKey };
      const earlierCase = await findCaseOfRequest(database, input);
      if (earlierCase) return { number, status: earlierCase.status };

      await rateLimiter.countUse(user.authSubject);
      return { number, status: await submitDispute(database, input, getCurrentTime()) };
    };
  },
);
