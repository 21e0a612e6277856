import { sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Schemas } from "@/lib/api/types";
import { recordings } from "@/lib/recordings/tables";

export type TranscriptSegment = Schemas["TranscriptSegment"];

function defineRecordingId() {
  return text("recording_id")
    .primaryKey()
    .references(() => recordings.id, { onDelete: "cascade" });
}

/** A transcript is only ever read whole, so its segments are one value. */
export const transcripts = sqliteTable("transcripts", {
  recordingId: defineRecordingId(),
  segments: text("segments", { mode: "json" }).$type<TranscriptSegment[]>().notNull(),
});

/** Each transcript's folded text, one line a segment. Its own table lets a search read nothing else. */
export const transcriptSearchTexts = sqliteTable("transcript_search_texts", {
  recordingId: defineRecordingId(),
  text: text("text").notNull(),
});
