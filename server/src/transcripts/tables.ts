import { index, jsonb, pgEnum, pgTable, uuid } from "drizzle-orm/pg-core";

import { users } from "../auth/tables";
import { defineTimestamp } from "../database/columns";
import { media } from "../media/tables";
import type { Segment } from "./segment";

export const transcriptionStatus = pgEnum("transcription_status", ["queued", "done", "failed"]);

export const transcriptions = pgTable(
  "transcriptions",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    ownerId: uuid("owner_id")
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** `null` once the job has ended. */
    mediaId: uuid("media_id")
      .unique()
      .references(() => media.id),
    status: transcriptionStatus("status").notNull().default("queued"),
    segments: jsonb("segments").$type<Segment[]>().notNull().default([]),
    expiresAt: defineTimestamp("expires_at").notNull(),
  },
  (table) => [index("transcriptions_owner_id_index").on(table.ownerId)],
);

export type Transcription = typeof transcriptions.$inferSelect;
