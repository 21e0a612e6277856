import { and, eq } from "drizzle-orm";

import type { User } from "../auth/tables";
import type { QueryExecutor } from "../database/connection";
import { getOnlyRow } from "../database/rows";
import type { Dependencies } from "../dependencies";
import { serializeBusiness } from "../directory/schemas";
import {
  createBusiness,
  lockBusiness,
  removeBusiness,
  unprotectFields,
  updateBusiness,
} from "../directory/store";
import type { Business } from "../directory/tables";
import { ProblemError } from "../http/problem";
import { changeReportStatus, recomputeReputation } from "../reputation/recompute";
import { closeCase, isPendingCase, lockSubject } from "./cases";
import { rejectDuplicateListing } from "./edits";
import { parseNewListing } from "./proposals";
import { directoryEdits, moderationCases, moderationDecisions, type ModerationCase } from "./tables";

export interface DecisionInput {
  decision: "approve" | "reject";
  note?: string | null;
}

type AuditRecord = typeof moderationDecisions.$inferInsert;
type Outcome = Pick<AuditRecord, "before" | "after"> & { businessId?: string };
type CaseHandler = (
  transaction: QueryExecutor,
  pendingCase: ModerationCase,
  isApproved: boolean,
  now: Date,
) => Promise<Outcome>;

function describeListings(before: Business | undefined, after: Business | undefined): Outcome {
  return {
    before: before && serializeBusiness(before),
    after: after && serializeBusiness(after),
    businessId: after?.id,
  };
}

const decideDispute: CaseHandler = async (transaction, { subject: number }, isApproved, now) => ({
  before: await recomputeReputation(transaction, number, now),
  after: await changeReportStatus(
    transaction,
    isApproved
      ? { number, from: ["active", "disputed"], to: "removed" }
      : { number, from: ["disputed"], to: "active" },
    now,
  ),
});

const decideEdit: CaseHandler = async (transaction, { id, businessId }, isApproved, now) => {
  const [firstEdit] = await transaction
    .select()
    .from(directoryEdits)
    .where(eq(directoryEdits.caseId, id))
    .orderBy(directoryEdits.createdAt, directoryEdits.id)
    .limit(1);
  if (!firstEdit)
    throw new ProblemError(409, "already_decided", `Every edit of queue item ${id} was withdrawn`);

  const business = businessId ? await lockBusiness(transaction, businessId) : undefined;
  if (!isApproved) return describeListings(business, business);
  if (business)
    return describeListings(business, await updateBusiness(transaction, business, firstEdit.proposed, now));

  // Another suggestion or an import can have added the business since this edit was made.
  const listing = parseNewListing(firstEdit.proposed);
  await rejectDuplicateListing(transaction, listing);
  return describeListings(undefined, await createBusiness(transaction, listing, now));
};

const decideReview: CaseHandler = async (transaction, review, isApproved, now) => {
  const { subject, previousValues, importedFields } = review;
  const business = await lockBusiness(transaction, subject);
  if (isApproved) return describeListings(business, business);
  if (previousValues) {
    const restoredBusiness = await updateBusiness(transaction, business, previousValues, now);
    await unprotectFields(transaction, restoredBusiness, importedFields);
    return describeListings(business, restoredBusiness);
  }

  const pendingCases = await transaction
    .select({ id: moderationCases.id })
    .from(moderationCases)
    .where(and(eq(moderationCases.subject, subject), isPendingCase));
  for (const { id } of pendingCases) await closeCase(transaction, id, { status: "rejected" });
  await removeBusiness(transaction, business);
  return describeListings(business, undefined);
};

const CASE_HANDLERS = { dispute: decideDispute, edit: decideEdit, review: decideReview };

async function getCase(executor: QueryExecutor, id: string): Promise<ModerationCase> {
  const [moderationCase] = await executor.select().from(moderationCases).where(eq(moderationCases.id, id));
  if (moderationCase) return moderationCase;
  throw new ProblemError(404, "queue_item_not_found", `No queue item has the ID ${id}`);
}

async function lockPendingCase(transaction: QueryExecutor, id: string): Promise<ModerationCase> {
  await lockSubject(transaction, (await getCase(transaction, id)).subject);
  const lockedCase = await getCase(transaction, id);
  if (lockedCase.status === "pending") return lockedCase;
  throw new ProblemError(409, "already_decided", `Queue item ${id} is already ${lockedCase.status}`);
}

function recordDecision(transaction: QueryExecutor, record: AuditRecord) {
  return transaction.insert(moderationDecisions).values(record).returning().then(getOnlyRow);
}

/** Carries out a moderator's decision, and returns its audit record. Of concurrent decisions, one succeeds. */
export async function decideCase(
  { database, getCurrentTime }: Dependencies,
  moderator: User,
  caseId: string,
  input: DecisionInput,
) {
  return database.transaction(async (transaction) => {
    const pendingCase = await lockPendingCase(transaction, caseId);
    const { kind, subject } = pendingCase;
    const isApproved = input.decision === "approve";
    const now = getCurrentTime();
    const { businessId, ...outcome } = await CASE_HANDLERS[kind](transaction, pendingCase, isApproved, now);
    await closeCase(transaction, caseId, { status: isApproved ? "approved" : "rejected", businessId });
    return recordDecision(transaction, {
      ...input,
      ...outcome,
      caseId,
      kind,
      subject,
      moderatorId: moderator.id,
      createdAt: now,
    });
  });
}

export async function setVerification(
  { database, getCurrentTime }: Dependencies,
  moderator: User,
  businessId: string,
  verified: boolean,
): Promise<Business> {
  return database.transaction(async (transaction) => {
    const business = await lockBusiness(transaction, businessId);
    const now = getCurrentTime();
    const updatedBusiness = await updateBusiness(transaction, business, { verified }, now);
    await recordDecision(transaction, {
      moderatorId: moderator.id,
      kind: "verification",
      decision: verified ? "approve" : "reject",
      subject: business.id,
      before: serializeBusiness(business),
      after: serializeBusiness(updatedBusiness),
      createdAt: now,
    });
    return updatedBusiness;
  });
}
