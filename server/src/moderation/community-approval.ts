import { eq } from "drizzle-orm";

import type { QueryExecutor } from "../database/connection";
import { createBusiness, updateBusiness, type BusinessChange } from "../directory/store";
import type { Business, EditableField } from "../directory/tables";
import { closeCase, findPendingCase, openCase } from "./cases";
import { parseNewListing, pickFields, type Proposal } from "./proposals";
import { directoryEdits, moderationCases } from "./tables";

interface Approval {
  caseId: string;
  /** The locked business, or `undefined` for a new listing. */
  business: Business | undefined;
  proposal: Proposal;
}

interface Review {
  caseId: string;
  businessId: string;
  previousValues: BusinessChange | null;
  importedFields?: EditableField[];
}

/** A business has at most one pending review, which keeps the oldest value of each field. */
async function openReview(
  transaction: QueryExecutor,
  { caseId, businessId, previousValues, importedFields = [] }: Review,
  now: Date,
) {
  const key = { kind: "review", subject: businessId } as const;
  const review =
    (await findPendingCase(transaction, key)) ??
    (await openCase(transaction, { ...key, businessId, previousValues, createdAt: now }));
  await transaction
    .update(moderationCases)
    .set({
      previousValues: review.previousValues && { ...previousValues, ...review.previousValues },
      importedFields: [...review.importedFields, ...importedFields],
    })
    .where(eq(moderationCases.id, review.id));
  await transaction
    .update(directoryEdits)
    .set({ caseId: review.id })
    .where(eq(directoryEdits.caseId, caseId));
}

/**
 * Applies a change that enough users agree on. A name and a number identify a caller, so a change of either
 * clears `verified`, and a moderator reviews it afterwards, as with a new listing.
 */
export async function applyCommunityApproval(
  transaction: QueryExecutor,
  { caseId, business, proposal }: Approval,
  now: Date,
): Promise<void> {
  if (!business) {
    const { id: businessId } = await createBusiness(transaction, parseNewListing(proposal), now);
    await closeCase(transaction, caseId, { status: "approved", businessId });
    await openReview(transaction, { caseId, businessId, previousValues: null }, now);
    return;
  }

  const changesIdentity = proposal.name !== undefined || proposal.number !== undefined;
  const change = changesIdentity ? { ...proposal, verified: false } : proposal;
  await updateBusiness(transaction, business, change, now);
  await closeCase(transaction, caseId, { status: "approved" });
  if (changesIdentity) {
    const changedFields = Object.keys(change) as EditableField[];
    const previousValues = pickFields(business, changedFields);
    const importedFields = changedFields.filter((field) => !business.editedFields.includes(field));
    await openReview(transaction, { caseId, businessId: business.id, previousValues, importedFields }, now);
  }
}
