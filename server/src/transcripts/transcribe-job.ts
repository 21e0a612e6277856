import { createWriteStream } from "node:fs";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";

import { and, eq } from "drizzle-orm";
import { z } from "zod";

import type { Dependencies } from "../dependencies";
import type { Job } from "../jobs/job";
import { releaseMedia } from "../media/removal";
import { media, type Media } from "../media/tables";
import { runInTemporaryDirectory } from "../media/temporary-directory";
import type { Segment } from "./segment";
import { transcriptions } from "./tables";
import { runWithTimeout } from "./timeout";

/** Below the four hours after which graphile-worker hands a locked job to another worker. */
const TRANSCRIPTION_TIMEOUT_MS = 3 * 60 * 60 * 1000;

const payloadSchema = z.object({ transcriptionId: z.uuid() });

async function transcribeMedia(
  { mediaStore, transcriber }: Dependencies,
  { id, channelCount, durationMs }: Media,
  signal: AbortSignal,
): Promise<Segment[]> {
  if (!transcriber) throw new Error("This instance has no speech engine");
  if (channelCount === null || durationMs === null) throw new TypeError(`Media ${id} is not audio`);
  return runInTemporaryDirectory(async (directory) => {
    const path = join(directory, "audio");
    await pipeline(await mediaStore.readFile(id), createWriteStream(path), { signal });
    return transcriber.transcribeAudio({ path, channelCount, durationMs }, signal);
  });
}

export const transcribeRecordingJob: Job = {
  name: "transcribe_recording",
  isLongRunning: true,
  async run(dependencies, payload, { abortSignal }) {
    const { database, logger } = dependencies;
    const isThisTranscription = eq(transcriptions.id, payloadSchema.parse(payload).transcriptionId);
    const [row] = await database
      .select({ audio: media })
      .from(transcriptions)
      .innerJoin(media, eq(media.id, transcriptions.mediaId))
      .where(isThisTranscription);
    if (!row) return;

    const segments = await runWithTimeout(abortSignal, TRANSCRIPTION_TIMEOUT_MS, (signal) =>
      transcribeMedia(dependencies, row.audio, signal),
    ).catch((error: unknown) => {
      // After a shutdown, rethrowing lets another worker run the job.
      if (abortSignal.aborted) throw error;
      logger.error({ error }, "Transcription failed");
      return null;
    });
    await database.transaction(async (transaction) => {
      await transaction
        .update(transcriptions)
        .set({ status: segments ? "done" : "failed", segments: segments ?? [], mediaId: null })
        // A job can run twice, if its instance lost the database for a while. The first result stays.
        .where(and(isThisTranscription, eq(transcriptions.status, "queued")));
      await releaseMedia(transaction, [row.audio.id]);
    });
  },
};
