import { eq, sql } from "drizzle-orm";

import type { Database } from "@/lib/database/database";
import { recordings } from "@/lib/recordings/tables";

import { foldQuery, foldText } from "./search";
import { transcripts, transcriptSearchTexts, type TranscriptSegment } from "./tables";

/** Stores the transcript and closes the recording's request, atomically. */
export async function saveTranscript(
  database: Database,
  recordingId: string,
  segments: TranscriptSegment[],
): Promise<void> {
  const text = segments.map((segment) => foldText(segment.text)).join("\n");
  await database.batch([
    database.insert(transcripts).values({ recordingId, segments }),
    database.insert(transcriptSearchTexts).values({ recordingId, text }),
    database
      .update(recordings)
      .set({ transcriptStatus: "done", transcriptRequesterId: null, transcriptionId: null })
      .where(eq(recordings.id, recordingId)),
  ]);
}

export async function readSegments(database: Database, recordingId: string): Promise<TranscriptSegment[]> {
  const [transcript] = await database
    .select()
    .from(transcripts)
    .where(eq(transcripts.recordingId, recordingId));
  return transcript?.segments ?? [];
}

/** Returns the IDs of the recordings whose transcript contains `query`. */
export async function searchTranscripts(database: Database, query: string): Promise<Set<string>> {
  // GLOB skips ahead to the pattern's first character, which makes it several times faster than instr or LIKE.
  const pattern = `*${foldQuery(query).replace(/[*?[]/g, "[$&]")}*`;
  const rows = await database
    .select({ recordingId: transcriptSearchTexts.recordingId })
    .from(transcriptSearchTexts)
    .where(sql`${transcriptSearchTexts.text} glob ${pattern}`);
  return new Set(rows.map(({ recordingId }) => recordingId));
}
