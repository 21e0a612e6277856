import { z } from "zod";

import { businessSchema, listingChangeSchema } from "../directory/schemas";
import { reputationSchema, spamCategorySchema } from "../reputation/schemas";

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

export type QueueItem = z.infer<typeof queueItemSchema>;
