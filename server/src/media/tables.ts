import { index, integer, pgEnum, pgTable, uuid } from "drizzle-orm/pg-core";

import { users } from "../auth/tables";
import { defineTimestamp } from "../database/columns";

export const mediaContentType = pgEnum("media_content_type", ["image/jpeg", "audio/wav", "audio/mp4"]);

export const media = pgTable(
  "media",
  {
    /** Also the key of the file in the media store. */
    id: uuid("id").primaryKey().defaultRandom(),
    /** `null` marks a file for removal. The row stays until the store has deleted the file. */
    ownerId: uuid("owner_id").references(() => users.id, { onDelete: "set null" }),
    contentType: mediaContentType("content_type").notNull(),
    sizeBytes: integer("size_bytes").notNull(),
    durationMs: integer("duration_ms"),
    channelCount: integer("channel_count"),
    width: integer("width"),
    height: integer("height"),
    createdAt: defineTimestamp("created_at").notNull(),
  },
  (table) => [index("media_owner_id_index").on(table.ownerId)],
);

export type Media = typeof media.$inferSelect;

export type MediaContentType = Media["contentType"];
