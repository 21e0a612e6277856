import { desc } from "drizzle-orm";
import { z } from "zod";

import { businessParamsSchema, businessSchema, serializeBusiness } from "../directory/schemas";
import { buildCursorCondition, createPage, pageQuerySchema } from "../http/paging";
import { defineRoute } from "../http/route";
import { createPageSchema } from "../http/schemas";
import { decideCase, setVerification } from "./decisions";
import { noteSchema } from "./disputes";
import { createQueueReader } from "./queue";
import { queueItemSchema } from "./queue-schemas";
import { decisionKind, decisionOutcome, moderationDecisions } from "./tables";

const PAGE_SIZE = 25;

const snapshotSchema = z.record(z.string(), z.unknown()).nullable();

const decisionSchema = z
  .object({
    id: z.uuid(),
    caseId: z.uuid().nullable().describe("The queue item's ID"),
    moderatorId: z.uuid().nullable().describe("Null once the moderator has deleted their account"),
    kind: z.enum(decisionKind.enumValues),
    decision: z.enum(decisionOutcome.enumValues),
    subject: z.string().describe("The business's ID, or the E.164 number of a dispute or a new listing"),
    note: z.string().nullable(),
    before: snapshotSchema.describe("The Business or ReputationDetails before the decision"),
    after: snapshotSchema,
    createdAt: z.iso.datetime(),
  })
  .meta({ id: "ModerationDecision" });

function serializeDecision(record: typeof moderationDecisions.$inferSelect) {
  return { ...record, createdAt: record.createdAt.toISOString() };
}

export const getQueueRoute = defineRoute(
  {
    operationId: "getModerationQueue",
    summary: "List the pending disputes and edits with their evidence, oldest first",
    method: "get",
    path: "/moderation/queue",
    access: "moderator",
    query: pageQuerySchema,
    response: createPageSchema(queueItemSchema),
  },
  (dependencies) => {
    const readQueue = createQueueReader(dependencies);
    return ({ query }) => readQueue(query.cursor);
  },
);

export const decideCaseRoute = defineRoute(
  {
    operationId: "decideQueueItem",
    summary: "Approve or reject a queue item. Approving a dispute removes the number's reports",
    method: "post",
    path: "/moderation/{id}",
    access: "moderator",
    params: z.object({ id: z.uuid() }),
    body: z.object({ decision: z.enum(decisionOutcome.enumValues), note: noteSchema }),
    response: decisionSchema,
  },
  (dependencies) =>
    async ({ params, body, user }) =>
      serializeDecision(await decideCase(dependencies, user, params.id, body)),
);

export const listDecisionsRoute = defineRoute(
  {
    operationId: "listModerationDecisions",
    summary: "List the audit log, newest first",
    method: "get",
    path: "/moderation/decisions",
    access: "moderator",
    query: pageQuerySchema,
    response: createPageSchema(decisionSchema),
  },
  ({ database }) =>
    async ({ query }) => {
      const records = await database
        .select()
        .from(moderationDecisions)
        .where(buildCursorCondition(moderationDecisions, "<", query.cursor))
        .orderBy(desc(moderationDecisions.createdAt), desc(moderationDecisions.id))
        .limit(PAGE_SIZE + 1);
      return createPage(records.map(serializeDecision), PAGE_SIZE);
    },
);

export const setVerificationRoute = defineRoute(
  {
    operationId: "setBusinessVerification",
    summary: "Mark a business as verified, or remove the mark",
    method: "put",
    path: "/businesses/{id}/verification",
    access: "moderator",
    params: businessParamsSchema,
    body: z.object({ verified: z.boolean() }),
    response: businessSchema,
  },
  (dependencies) =>
    async ({ params, body, user }) =>
      serializeBusiness(await setVerification(dependencies, user, params.id, body.verified)),
);
