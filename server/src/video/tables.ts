import { index, pgEnum, pgTable, uuid } from "drizzle-orm/pg-core";

import { users } from "../auth/tables";
import { defineTimestamp } from "../database/columns";

/** `calling` becomes `ringing` when a phone of the callee confirms the invite, and `missed` when none does. */
export const videoCallStatus = pgEnum("video_call_status", ["calling", "ringing", "active", "missed"]);

/** Calls in progress, and missed calls that the callee has not received. Every other row is deleted. */
export const videoCalls = pgTable(
  "video_calls",
  {
    id: uuid("id").primaryKey(),
    callerId: uuid("caller_id")
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    calleeId: uuid("callee_id")
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    status: videoCallStatus("status").notNull(),
    createdAt: defineTimestamp("created_at").notNull(),
  },
  (table) => [
    index("video_calls_caller_id_index").on(table.callerId),
    index("video_calls_callee_id_index").on(table.calleeId),
  ],
);

export type VideoCall = typeof videoCalls.$inferSelect;
