import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { BusinessSummary, SpamCategory } from "@/lib/api/types";
import type { NumberPresentation, TransportName } from "@/lib/calls/call";
import type { ScreeningAction, ScreeningReason } from "@/lib/screening/evaluate-call";

export type LogDirection = "in" | "out" | "missed" | "rejected";

export const callLogEntries = sqliteTable(
  "call_log_entries",
  {
    id: text("id").primaryKey(),
    transport: text("transport").$type<TransportName>().notNull(),
    dialString: text("dial_string").notNull(),
    /** E.164, or null for hidden numbers, short codes and service codes. */
    number: text("number"),
    presentation: text("presentation").$type<NumberPresentation>().notNull(),
    direction: text("direction").$type<LogDirection>().notNull(),
    startedAt: integer("started_at").notNull(),
    durationSec: integer("duration_sec").notNull(),
    contactId: text("contact_id"),
    simId: text("sim_id"),
    recordingId: text("recording_id"),
    screeningAction: text("screening_action").$type<ScreeningAction>(),
    screeningReason: text("screening_reason").$type<ScreeningReason>(),
    // The number's latest known reputation, so that Recents makes no lookup.
    spamScore: integer("spam_score"),
    spamCategory: text("spam_category").$type<SpamCategory>(),
    reportCount: integer("report_count"),
    business: text("business", { mode: "json" }).$type<BusinessSummary>(),
    /** Identifies the row of the system's call log that this entry was last seen as. */
    systemKey: text("system_key"),
    /** Set while a deletion can still be undone. */
    deletedAt: integer("deleted_at"),
  },
  (table) => [
    index("call_log_entries_started_at").on(table.startedAt, table.id),
    index("call_log_entries_number").on(table.number, table.startedAt),
    index("call_log_entries_system_key").on(table.systemKey),
  ],
);

export type CallLogEntry = typeof callLogEntries.$inferSelect;
export type NewCallLogEntry = typeof callLogEntries.$inferInsert;
