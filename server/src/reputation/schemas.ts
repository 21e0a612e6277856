import { z } from "zod";

import { SPAM_CATEGORIES } from "./score";
import { reportStatus } from "./tables";

export const spamCategorySchema = z.enum(SPAM_CATEGORIES).meta({ id: "SpamCategory" });

const summaryShape = {
  number: z.string().describe("E.164"),
  score: z.int().min(0).max(100),
  reportCount: z.int().describe("Reports and imported complaints of the last 90 days"),
  topCategory: spamCategorySchema.nullable(),
};

export const reputationSummarySchema = z.object(summaryShape).meta({ id: "ReputationSummary" });

const detailsShape = {
  ...summaryShape,
  categoryCounts: z.object({ scam: z.int(), ads: z.int(), loan: z.int(), survey: z.int(), other: z.int() }),
  updatedAt: z.iso.datetime().nullable(),
};

export const reputationDetailsSchema = z.object(detailsShape).meta({ id: "ReputationDetails" });

const businessSummarySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    category: z.string(),
    address: z.string(),
    verified: z.boolean(),
  })
  .meta({ id: "BusinessSummary" });

export const reputationSchema = z
  .object({ ...detailsShape, business: businessSummarySchema.nullable() })
  .meta({ id: "Reputation" });

export const spamReportSchema = z
  .object({
    id: z.uuid(),
    number: z.string().describe("E.164"),
    category: spamCategorySchema,
    note: z.string().nullable(),
    status: z.enum(reportStatus.enumValues),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: "SpamReport" });

export const reputationUpdatedEvent = { type: "reputation.updated", schema: reputationDetailsSchema };

export type ReputationDetails = z.infer<typeof reputationDetailsSchema>;
export type Reputation = z.infer<typeof reputationSchema>;
