import { and, eq, inArray } from "drizzle-orm";

import type { User } from "../auth/tables";
import type { QueryExecutor } from "../database/connection";
import { getOnlyRow } from "../database/rows";
import type { Dependencies } from "../dependencies";
import { lockBusiness } from "../directory/store";
import { businesses, type Listing } from "../directory/tables";
import { ProblemError } from "../http/problem";
import { lockSubject, openCase } from "./cases";
import { applyCommunityApproval } from "./community-approval";
import {
  isSameChange,
  listProposedFields,
  parseNewListing,
  pickFields,
  selectChanges,
  type Proposal,
} from "./proposals";
import { directoryEdits, moderationCases, type DirectoryEdit } from "./tables";

export const REQUIRED_AUTHOR_COUNT = 3;

async function listPendingEdits(transaction: QueryExecutor, subject: string): Promise<DirectoryEdit[]> {
  const rows = await transaction
    .select({ edit: directoryEdits })
    .from(directoryEdits)
    .innerJoin(moderationCases, eq(moderationCases.id, directoryEdits.caseId))
    .where(and(eq(moderationCases.subject, subject), eq(directoryEdits.status, "pending")))
    .orderBy(directoryEdits.createdAt, directoryEdits.id);
  return rows.map((row) => row.edit);
}

export async function rejectDuplicateListing(transaction: QueryExecutor, listing: Listing): Promise<void> {
  const identifyListing = ({ name, lat, lon }: Listing) => ({ name, lat, lon });
  const candidates = await transaction.select().from(businesses).where(eq(businesses.number, listing.number));
  const duplicate = candidates.find((candidate) =>
    isSameChange(identifyListing(candidate), identifyListing(listing)),
  );
  if (duplicate) {
    throw new ProblemError(
      409,
      "business_exists",
      `Business ${duplicate.id} has this name, number and position`,
    );
  }
}

/** Locks the subject of an edit, and reduces `input` to the fields that it changes. */
async function prepareEdit(transaction: QueryExecutor, businessId: string | undefined, input: Proposal) {
  if (!businessId) {
    const listing = parseNewListing(input);
    await lockSubject(transaction, listing.number);
    await rejectDuplicateListing(transaction, listing);
    return { subject: listing.number, business: undefined, proposed: listing, previous: null };
  }

  const subject = businessId.toLowerCase();
  await lockSubject(transaction, subject);
  const business = await lockBusiness(transaction, subject);
  const proposed = selectChanges(input, business);
  const fields = listProposedFields(proposed);
  if (fields.length === 0) throw new ProblemError(400, "no_change", "proposed must differ from the listing");
  return { subject, business, proposed, previous: pickFields<Listing>(business, fields) };
}

/** An author has one vote on each field of a listing, and one on each new listing. */
function isSuperseded({ proposed: earlier, previous }: DirectoryEdit, proposed: Proposal): boolean {
  if (!previous) return isSameChange({ name: earlier.name }, { name: proposed.name });
  return listProposedFields(earlier).some((field) => field in proposed);
}

/** Records a vote for `proposal`, applies it if it is the deciding one, and returns the edit's ID. */
export async function submitEdit(
  { database, getCurrentTime }: Pick<Dependencies, "database" | "getCurrentTime">,
  author: Pick<User, "id">,
  { businessId, proposal }: { businessId?: string; proposal: Proposal },
): Promise<string> {
  return database.transaction(async (transaction) => {
    const { subject, business, proposed, previous } = await prepareEdit(transaction, businessId, proposal);
    const now = getCurrentTime();
    const pendingEdits = await listPendingEdits(transaction, subject);
    const ownEdits = pendingEdits.filter((edit) => edit.authorId === author.id);
    const repeatedEdit = ownEdits.find((edit) => isSameChange(edit.proposed, proposed));
    if (repeatedEdit) return repeatedEdit.id;

    const supersededIds = ownEdits.filter((edit) => isSuperseded(edit, proposed)).map((edit) => edit.id);
    await transaction.delete(directoryEdits).where(inArray(directoryEdits.id, supersededIds));

    const otherEdits = pendingEdits.filter((edit) => edit.authorId !== author.id);
    const firstMatch = otherEdits.find((edit) => isSameChange(edit.proposed, proposed));
    const caseId =
      firstMatch?.caseId ??
      (await openCase(transaction, { kind: "edit", subject, businessId, createdAt: now })).id;
    const edit = await transaction
      .insert(directoryEdits)
      .values({ caseId, businessId, authorId: author.id, proposed, previous, createdAt: now })
      .returning()
      .then(getOnlyRow);

    const authorIds = new Set(
      [...otherEdits, edit].filter((vote) => vote.caseId === caseId).map((vote) => vote.authorId),
    );
    if (firstMatch && authorIds.size >= REQUIRED_AUTHOR_COUNT) {
      await applyCommunityApproval(transaction, { caseId, business, proposal: firstMatch.proposed }, now);
    }
    return edit.id;
  });
}
