import { and, desc, eq, inArray, not } from "drizzle-orm";
import { z } from "zod";

import { users } from "../auth/tables";
import type { Dependencies } from "../dependencies";
import { businessSchema, listingChangeSchema, serializeBusiness } from "../directory/schemas";
import { getBusiness } from "../directory/store";
import { LISTING_FIELDS } from "../directory/tables";
import { buildCursorCondition, createPage } from "../http/paging";
import { createReputationLookup } from "../reputation/lookup";
import { reputationSchema, spamCategorySchema } from "../reputation/schemas";
import { spamReports } from "../reputation/tables";
import { isEmptyCase, isPendingCase } from "./cases";
import { listProposedFields, pickFields } from "./proposals";
import { directoryEdits, disputes, moderationCases, type ModerationCase } from "./tables";

const PAGE_SIZE = 25;
const MAX_EVIDENCE_COUNT = 10;

const itemShape = {
  id: z.uuid(),
  authorCount: z.int().describe("How many users made this dispute or change"),
  createdAt: z.iso.datetime(),
};

const disputeItemSchema = z
  .object({
    ...itemShape,
    kind: z.literal("dispute"),
    reputation: reputationSchema,
    disputes: z.array(
      z.object({
        note: z.string().nullable(),
        isFromNumberHolder: z.boolean().describe("Whether the author signs in with the disputed number"),
        createdAt: z.iso.datetime(),
      }),
    ),
    reports: z.array(
      z.object({ category: spamCategorySchema, note: z.string().nullable(), createdAt: z.iso.datetime() }),
    ),
  })
  .meta({ id: "DisputeQueueItem" });

const listingItemSchema = z
  .object({
    ...itemShape,
    kind: z
      .enum(["edit", "review"])
      .describe("An edit awaits approval; three users have already applied a review"),
    business: businessSchema.nullable(),
    before: listingChangeSchema.nullable().describe("Null for a new listing"),
    after: listingChangeSchema,
    wasVerified: z.boolean(),
    reputation: reputationSchema.nullable().describe("Of after.number"),
  })
  .meta({ id: "ListingQueueItem" });

export const queueItemSchema = z.union([disputeItemSchema, listingItemSchema]).meta({ id: "QueueItem" });

type QueueItem = z.infer<typeof queueItemSchema>;

function serializeCreatedAt<Row extends { createdAt: Date }>(row: Row) {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

/** Returns the function that reads one page of pending cases, oldest first. The evidence names no user. */
export function createQueueReader(dependencies: Dependencies) {
  const { database } = dependencies;
  const lookUpReputation = createReputationLookup(dependencies);

  async function describeDispute({ id, subject: number, createdAt }: ModerationCase): Promise<QueueItem> {
    const isFromNumberHolder = eq(users.authSubject, number).mapWith(Boolean);
    const disputeRows = await database
      .select({ note: disputes.note, isFromNumberHolder, createdAt: disputes.createdAt })
      .from(disputes)
      .innerJoin(users, eq(users.id, disputes.authorId))
      .where(eq(disputes.caseId, id))
      .orderBy(desc(isFromNumberHolder), desc(disputes.createdAt))
      .limit(MAX_EVIDENCE_COUNT);
    const reportRows = await database
      .select({ category: spamReports.category, note: spamReports.note, createdAt: spamReports.createdAt })
      .from(spamReports)
      .where(and(eq(spamReports.number, number), inArray(spamReports.status, ["active", "disputed"])))
      .orderBy(desc(spamReports.createdAt))
      .limit(MAX_EVIDENCE_COUNT);
    return {
      id,
      kind: "dispute",
      authorCount: await database.$count(disputes, eq(disputes.caseId, id)),
      reputation: await lookUpReputation(number),
      disputes: disputeRows.map(serializeCreatedAt),
      reports: reportRows.map(serializeCreatedAt),
      createdAt: createdAt.toISOString(),
    };
  }

  async function describeListingCase(
    pendingCase: ModerationCase,
    kind: "edit" | "review",
  ): Promise<QueueItem> {
    const { id, businessId, previousValues, createdAt } = pendingCase;
    const business = businessId ? await getBusiness(database, businessId) : null;
    const edits = await database
      .select()
      .from(directoryEdits)
      .where(eq(directoryEdits.caseId, id))
      .orderBy(directoryEdits.createdAt, directoryEdits.id);
    const proposed = edits[0]?.proposed ?? {};
    const reviewedFields = previousValues ? listProposedFields(previousValues) : [...LISTING_FIELDS];
    const { before, after } =
      kind === "review" && business
        ? { before: previousValues, after: pickFields(business, reviewedFields) }
        : { before: business && pickFields(business, listProposedFields(proposed)), after: proposed };
    return {
      id,
      kind,
      authorCount: new Set(edits.map((edit) => edit.authorId)).size,
      business: business && serializeBusiness(business),
      before,
      after,
      wasVerified: previousValues?.verified ?? business?.verified ?? false,
      reputation: after.number ? await lookUpReputation(after.number) : null,
      createdAt: createdAt.toISOString(),
    };
  }

  return async (cursor: string | undefined) => {
    const { items: cases, nextCursor } = await database
      .select()
      .from(moderationCases)
      .where(and(isPendingCase, not(isEmptyCase), buildCursorCondition(moderationCases, ">", cursor)))
      .orderBy(moderationCases.createdAt, moderationCases.id)
      .limit(PAGE_SIZE + 1)
      .then((rows) => createPage(rows, PAGE_SIZE));
    const items = cases.map((pendingCase) =>
      pendingCase.kind === "dispute"
        ? describeDispute(pendingCase)
        : describeListingCase(pendingCase, pendingCase.kind),
    );
    return { items: await Promise.all(items), nextCursor };
  };
}
