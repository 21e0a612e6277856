import { and, eq, sql } from "drizzle-orm";

import type { QueryExecutor } from "../database/connection";
import { getOnlyRow } from "../database/rows";
import { directoryEdits, disputes, moderationCases, type ModerationCase } from "./tables";

const SUBJECT_LOCK_NAMESPACE = 2;

/**
 * A case whose authors withdrew or deleted their accounts has nothing to decide, unless it was applied.
 * `offset 0` keeps the planner from hashing both tables in full to filter one page.
 */
export const isEmptyCase = sql`(${moderationCases.kind} <> 'review'
  and not exists (select from ${directoryEdits} where ${directoryEdits.caseId} = ${moderationCases.id} offset 0)
  and not exists (select from ${disputes} where ${disputes.caseId} = ${moderationCases.id} offset 0))`;

export const isPendingCase = eq(moderationCases.status, "pending");

/** Serializes the edits, disputes and decisions of one business or number until `transaction` ends. */
export async function lockSubject(transaction: QueryExecutor, subject: string): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(${SUBJECT_LOCK_NAMESPACE}, hashtext(${subject}))`,
  );
}

export async function findPendingCase(
  executor: QueryExecutor,
  { kind, subject }: Pick<ModerationCase, "kind" | "subject">,
): Promise<ModerationCase | undefined> {
  const [pendingCase] = await executor
    .select()
    .from(moderationCases)
    .where(and(eq(moderationCases.kind, kind), eq(moderationCases.subject, subject), isPendingCase));
  return pendingCase;
}

export function openCase(transaction: QueryExecutor, values: typeof moderationCases.$inferInsert) {
  return transaction.insert(moderationCases).values(values).returning().then(getOnlyRow);
}

/** Gives the case and its edits their final status. `businessId` links an approved new listing. */
export async function closeCase(
  transaction: QueryExecutor,
  caseId: string,
  outcome: { status: "approved" | "rejected"; businessId?: string },
): Promise<void> {
  await transaction.update(moderationCases).set(outcome).where(eq(moderationCases.id, caseId));
  await transaction.update(directoryEdits).set(outcome).where(eq(directoryEdits.caseId, caseId));
}

/** Deletes the pending cases of the locked `subject` that have nothing to decide. */
export async function deleteEmptyCases(transaction: QueryExecutor, subject: string): Promise<void> {
  await transaction
    .delete(moderationCases)
    .where(and(eq(moderationCases.subject, subject), isPendingCase, isEmptyCase));
}
