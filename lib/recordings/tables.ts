import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { NumberPresentation } from "@/lib/calls/call";
import type { CaptureInterruption } from "@/lib/services/call-audio-capture";

export type TranscriptStatus = "none" | "queued" | "done" | "failed";

/** `unavailable` and `tooLong` are refusals, which another attempt would not change. */
export type TranscriptFailure = "error" | "unavailable" | "tooLong";

export const recordings = sqliteTable(
  "recordings",
  {
    id: text("id").primaryKey(),
    /** Not a foreign key, and the party is copied, because a recording outlives its log entry. */
    callLogId: text("call_log_id").notNull(),
    dialString: text("dial_string").notNull(),
    number: text("number"),
    presentation: text("presentation").$type<NumberPresentation>().notNull(),
    direction: text("direction").$type<"in" | "out">().notNull(),
    /** Relative to the recordings directory. */
    filePath: text("file_path").notNull(),
    /** True until the file has been checked, so a crash leaves it true. */
    isCapturing: integer("is_capturing", { mode: "boolean" }).notNull().default(true),
    durationSec: integer("duration_sec").notNull().default(0),
    sizeBytes: integer("size_bytes").notNull().default(0),
    interruption: text("interruption").$type<CaptureInterruption>(),
    auto: integer("auto", { mode: "boolean" }).notNull(),
    transcriptStatus: text("transcript_status").$type<TranscriptStatus>().notNull().default("none"),
    /** The user whose request for a transcript is open. With status `none`, it waits for a network. */
    transcriptRequesterId: text("transcript_requester_id"),
    /** The server's ID, once the audio is uploaded. */
    transcriptionId: text("transcription_id"),
    transcriptRetryCount: integer("transcript_retry_count").notNull().default(0),
    transcriptFailure: text("transcript_failure").$type<TranscriptFailure>(),
    createdAt: integer("created_at").notNull(),
  },
  (table) => [index("recordings_created_at").on(table.createdAt)],
);

export type Recording = typeof recordings.$inferSelect;
