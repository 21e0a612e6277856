import { and, eq, inArray, notExists, sql } from "drizzle-orm";

import type { QueryExecutor } from "../database/connection";
import { getOnlyRow } from "../database/rows";
import { directoryEdits, disputes, moderationCases, type ModerationCase } from "./tables";

const SUBJECT_LOCK_NAMESPACE = 2;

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
    .where(
      and(
        eq(moderationCases.kind, kind),
        eq(moderationCases.subject, subject),
        eq(moderationCases.status, "pending"),
      ),
    );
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

/** Deletes the pending edit and dispute cases of the locked `subject` that no longer have an author. */
export async function deleteEmptyCases(transaction: QueryExecutor, subject: string): Promise<void> {
  await transaction
    .delete(moderationCases)
    .where(
      and(
        eq(moderationCases.subject, subject),
        inArray(moderationCases.kind, ["edit", "dispute"]),
        eq(moderationCases.status, "pending"),
        notExists(
          transaction.select().from(directoryEdits).where(eq(directoryEdits.caseId, moderationCases.id)),
        ),
        notExists(transaction.select().from(disputes).where(eq(disputes.caseId, moderationCases.id))),
      ),
    );
}
