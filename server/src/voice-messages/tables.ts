import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { users } from "../auth/tables";
import { defineTimestamp } from "../database/columns";
import { media } from "../media/tables";

export const voiceMessages = pgTable(
  "voice_messages",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    senderId: uuid("sender_id")
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    recipientNumber: text("recipient_number")
      .notNull()
      .references(() => users.authSubject, { onDelete: "cascade" }),
    /** Unique, so that a repeated request cannot deliver a clip twice. */
    mediaId: uuid("media_id")
      .notNull()
      .unique()
      .references(() => media.id),
    durationSec: integer("duration_sec").notNull(),
    heardAt: defineTimestamp("heard_at"),
    createdAt: defineTimestamp("created_at").notNull(),
  },
  (table) => [
    index("voice_messages_inbox_index").on(table.recipientNumber, table.createdAt, table.id),
    index("voice_messages_sender_id_index").on(table.senderId),
  ],
);

export type VoiceMessage = typeof voiceMessages.$inferSelect;
