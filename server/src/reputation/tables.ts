import { sql } from "drizzle-orm";
import {
  bigint,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { users } from "../auth/tables";
import { defineTimestamp } from "../database/columns";
import { SPAM_CATEGORIES } from "./score";

export const spamCategory = pgEnum("spam_category", SPAM_CATEGORIES);

/** Active and disputed reports count. A moderator removes a report, and its reporter withdraws it. */
export const reportStatus = pgEnum("report_status", ["active", "disputed", "removed", "withdrawn"]);

/** One row per reporter and number. A new report overwrites the row. */
export const spamReports = pgTable(
  "spam_reports",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    reporterId: uuid("reporter_id").references(() => users.id, { onDelete: "set null" }),
    /** A keyed hash of both numbers. It outlives the account, and does not link one reporter's rows. */
    reporterHash: text("reporter_hash").notNull().unique(),
    number: text("number").notNull(),
    category: spamCategory("category").notNull(),
    note: text("note"),
    status: reportStatus("status").notNull().default("active"),
    /** When the user made the report, which is before `receivedAt` if it waited in an outbox. */
    createdAt: defineTimestamp("created_at").notNull(),
    receivedAt: defineTimestamp("received_at").notNull(),
    /** When the report was removed or withdrawn. */
    closedAt: defineTimestamp("closed_at"),
  },
  (table) => [
    uniqueIndex("spam_reports_reporter_index").on(table.reporterId, table.number),
    index("spam_reports_number_index").on(table.number, table.createdAt, table.status, table.category),
  ],
);

/** The accepted `POST /reports` requests, which identify retries and are counted for the daily quota. */
export const reportSubmissions = pgTable(
  "report_submissions",
  {
    /** A keyed hash of the reporter's number, so that a new account does not get a new quota. */
    submitterHash: text("submitter_hash").notNull(),
    idempotencyKey: uuid("idempotency_key").notNull(),
    receivedAt: defineTimestamp("received_at").notNull(),
  },
  (table) => [primaryKey({ columns: [table.submitterHash, table.idempotencyKey] })],
);

/** Imported complaints, per number, day and category. */
export const complaints = pgTable(
  "complaints",
  {
    number: text("number").notNull(),
    /** Rows of one series add up. Different series can describe the same complaints, so only the largest counts. */
    series: bigint("series", { mode: "bigint" }).notNull(),
    createdAt: defineTimestamp("created_at").notNull(),
    category: spamCategory("category").notNull(),
    count: integer("count").notNull(),
    status: reportStatus("status").notNull().default("active"),
  },
  (table) => [primaryKey({ columns: [table.number, table.series, table.createdAt, table.category] })],
);

/** The counts that a number's score and top category are calculated from. */
export const numberReputations = pgTable(
  "number_reputations",
  {
    number: text("number").primaryKey(),
    reportCount: integer("report_count").notNull(),
    recentReporterCount: integer("recent_reporter_count").notNull(),
    scamCount: integer("scam_count").notNull(),
    adsCount: integer("ads_count").notNull(),
    loanCount: integer("loan_count").notNull(),
    surveyCount: integer("survey_count").notNull(),
    otherCount: integer("other_count").notNull(),
    updatedAt: defineTimestamp("updated_at").notNull(),
    /** When the next report leaves its 7-day or 90-day window, which makes the counts stale. */
    expiresAt: defineTimestamp("expires_at"),
  },
  (table) => [
    index("number_reputations_top_index").on(sql`${table.reportCount} desc`, table.number),
    index("number_reputations_expiry_index").on(table.expiresAt),
  ],
);

export type SpamReport = typeof spamReports.$inferSelect;
export type ReportStatus = SpamReport["status"];
export type NumberReputation = typeof numberReputations.$inferSelect;
