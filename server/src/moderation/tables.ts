import { sql } from "drizzle-orm";
import { index, jsonb, pgEnum, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { users } from "../auth/tables";
import { defineTimestamp } from "../database/columns";
import type { BusinessChange } from "../directory/store";
import { businesses, type EditableField, type Listing } from "../directory/tables";

export const caseStatus = pgEnum("case_status", ["pending", "approved", "rejected"]);

/** `edit` waits for approval. `review` is a name, number or new listing that three users have already applied. */
export const caseKind = pgEnum("case_kind", ["dispute", "edit", "review"]);

/** One item of the moderation queue. It groups the matching edits, or the disputes of one number. */
export const moderationCases = pgTable(
  "moderation_cases",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    kind: caseKind("kind").notNull(),
    /** The business's ID, or the E.164 number of a dispute or a new listing. */
    subject: text("subject").notNull(),
    businessId: uuid("business_id").references(() => businesses.id, { onDelete: "set null" }),
    /** What rejecting a review restores. Null for the review of a new listing, which is removed instead. */
    previousValues: jsonb("previous_values").$type<BusinessChange>(),
    /** The fields of `previousValues` that nobody had edited. Rejecting the review lets imports update them again. */
    importedFields: text("imported_fields").array().$type<EditableField[]>().notNull().default([]),
    status: caseStatus("status").notNull().default("pending"),
    createdAt: defineTimestamp("created_at").notNull(),
  },
  (table) => [
    index("moderation_cases_subject_index").on(table.subject),
    index("moderation_cases_business_index").on(table.businessId),
    index("moderation_cases_queue_index")
      .on(table.createdAt, table.id)
      .where(sql`status = 'pending'`),
  ],
);

export const directoryEdits = pgTable(
  "directory_edits",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    caseId: uuid("case_id")
      .notNull()
      .references(() => moderationCases.id),
    /** Null until a new listing is approved. */
    businessId: uuid("business_id").references(() => businesses.id, { onDelete: "set null" }),
    authorId: uuid("author_id")
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** The fields that differed from the listing. */
    proposed: jsonb("proposed").$type<Partial<Listing>>().notNull(),
    /** The values of those fields when the edit was made. Null for a new listing. */
    previous: jsonb("previous").$type<Partial<Listing>>(),
    status: caseStatus("status").notNull().default("pending"),
    createdAt: defineTimestamp("created_at").notNull(),
  },
  (table) => [
    index("directory_edits_case_index").on(table.caseId),
    index("directory_edits_business_index").on(table.businessId),
    index("directory_edits_author_index").on(table.authorId, table.createdAt),
  ],
);

export const disputes = pgTable(
  "disputes",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    caseId: uuid("case_id")
      .notNull()
      .references(() => moderationCases.id),
    authorId: uuid("author_id")
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    note: text("note"),
    /** The keys of the requests that created or updated this dispute. */
    idempotencyKeys: uuid("idempotency_keys").array().notNull(),
    createdAt: defineTimestamp("created_at").notNull(),
  },
  (table) => [
    uniqueIndex("disputes_case_index").on(table.caseId, table.authorId),
    index("disputes_author_index").on(table.authorId),
  ],
);

export const decisionKind = pgEnum("decision_kind", [...caseKind.enumValues, "verification"]);
export const decisionOutcome = pgEnum("decision_outcome", ["approve", "reject"]);

/** The audit log. Rows outlive the accounts and listings that they describe. */
export const moderationDecisions = pgTable(
  "moderation_decisions",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    caseId: uuid("case_id"),
    moderatorId: uuid("moderator_id").references(() => users.id, { onDelete: "set null" }),
    kind: decisionKind("kind").notNull(),
    decision: decisionOutcome("decision").notNull(),
    /** As `moderationCases.subject`. */
    subject: text("subject").notNull(),
    note: text("note"),
    /** The listing or the reputation on each side of the decision; null where there is none. */
    before: jsonb("before").$type<Record<string, unknown>>(),
    after: jsonb("after").$type<Record<string, unknown>>(),
    createdAt: defineTimestamp("created_at").notNull(),
  },
  (table) => [
    index("moderation_decisions_time_index").on(table.createdAt, table.id),
    index("moderation_decisions_moderator_index").on(table.moderatorId),
  ],
);

export type ModerationCase = typeof moderationCases.$inferSelect;
export type DirectoryEdit = typeof directoryEdits.$inferSelect;
