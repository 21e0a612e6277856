import { and, eq, ne, notExists, sql } from "drizzle-orm";
import { QueryBuilder } from "drizzle-orm/pg-core";

import type { QueryExecutor } from "../database/connection";
import { getOnlyRow } from "../database/rows";
import { directoryEdits, disputes, moderationCases, type ModerationCase } from "./tables";

const SUBJECT_LOCK_NAMESPACE = 2;

function selectEdits() {
  return new QueryBuilder()
    .select()
    .from(directoryEdits)
    .where(eq(directoryEdits.caseId, moderationCases.id));
}

function selectDisputes() {
  return new QueryBuilder().select().from(disputes).where(eq(disputes.caseId, moderationCases.id));
}

/** A case whose authors withdrew or deleted their accounts has nothing to decide, unless it was applied. */
export const isEmptyCase = sql`(${ne(moderationCases.kind, "review")}
  and ${notExists(selectEdits())} and ${notExists(selectDisputes())})`;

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
