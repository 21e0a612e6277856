import { and, not } from "drizzle-orm";

import type { Dependencies } from "../dependencies";
import { serializeBusiness } from "../directory/schemas";
import { LISTING_FIELDS } from "../directory/tables";
import { buildCursorCondition, createPage } from "../http/paging";
import { createReputationLookup } from "../reputation/lookup";
import { isEmptyCase, isPendingCase } from "./cases";
import { readEvidence, type Evidence } from "./evidence";
import { listProposedFields, pickFields } from "./proposals";
import type { QueueItem } from "./queue-schemas";
import { moderationCases, type ModerationCase } from "./tables";

const PAGE_SIZE = 25;

function serializeCreatedAt<Row extends { createdAt: Date }>(row: Row) {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

/** A review's change is already in `business`, and an edit's is not. */
function describeChange({ kind, previousValues }: ModerationCase, { business, edits }: Evidence) {
  if (kind === "review" && business) {
    const reviewedFields = previousValues ? listProposedFields(previousValues) : [...LISTING_FIELDS];
    return { before: previousValues, after: pickFields(business, reviewedFields) };
  }
  const proposed = edits[0]?.proposed ?? {};
  return { before: business && pickFields(business, listProposedFields(proposed)), after: proposed };
}

/** Returns the function that reads one page of pending cases, oldest first. The evidence names no user. */
export function createQueueReader(dependencies: Dependencies) {
  const { database } = dependencies;
  const lookUpReputation = createReputationLookup(dependencies);

  async function describeCase(pendingCase: ModerationCase, evidence: Evidence): Promise<QueueItem> {
    const { id, kind, subject, previousValues, createdAt } = serializeCreatedAt(pendingCase);
    const { disputes, reports, edits, business } = evidence;
    if (kind === "dispute") {
      return {
        id,
        kind,
        authorCount: disputes[0]?.authorCount ?? 0,
        reputation: await lookUpReputation(subject),
        disputes: disputes.map(serializeCreatedAt),
        reports: reports.map(serializeCreatedAt),
        createdAt,
      };
    }
    const { before, after } = describeChange(pendingCase, evidence);
    return {
      id,
      kind,
      authorCount: new Set(edits.map((edit) => edit.authorId)).size,
      business: business && serializeBusiness(business),
      before,
      after,
      wasVerified: previousValues?.verified ?? business?.verified ?? false,
      reputation: after.number ? await lookUpReputation(after.number) : null,
      createdAt,
    };
  }

  return async (cursor: string | undefined) => {
    const rows = await database
      .select()
      .from(moderationCases)
      .where(and(isPendingCase, not(isEmptyCase), buildCursorCondition(moderationCases, ">", cursor)))
      .orderBy(moderationCases.createdAt, moderationCases.id)
      .limit(PAGE_SIZE + 1);
    const { items: cases, nextCursor } = createPage(rows, PAGE_SIZE);
    const getEvidence = await readEvidence(
      database,
      cases.map(({ id }) => id),
    );
    const items = await Promise.all(
      cases.map((pendingCase) => describeCase(pendingCase, getEvidence(pendingCase.id))),
    );
    return { items, nextCursor };
  };
}
