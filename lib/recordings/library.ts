import { format } from "date-fns/format";
import { and, desc, eq, type SQL } from "drizzle-orm";

import { isHiddenParty, type Call } from "@/lib/calls/call";
import { toE164 } from "@/lib/numbers/phone-number";
import type { Core } from "@/lib/runtime/core";
import type { CaptureInterruption } from "@/lib/services/call-audio-capture";
import { createEmitter } from "@/lib/services/subscription";

import { recordings, type Recording } from "./tables";
import { completeWavFile, containsSound } from "./wav-file";

/** Starts the key of every query on recordings and transcripts. Each write invalidates them. */
export const RECORDINGS_QUERY_KEY = "recordings";

/** A shorter silent capture says nothing about the handset. */
const MIN_SILENCE_SEC = 2;

/** `silent` and `empty` captures are discarded. */
export type CaptureOutcome = "saved" | "silent" | "empty";

function getSharedFileName({ createdAt }: Recording): string {
  return `Call-${format(createdAt, "yyyy-MM-dd-HHmmss")}.wav`;
}

/** Keeps the rows, the files and the call log's links to them consistent. */
export function createLibrary({ database, queryClient, callLog, services }: Core) {
  const { audioFiles, files, device, config } = services;
  const savedRecordings = createEmitter<Recording>();
  const deletedRecordings = createEmitter<Recording>();

  const getFileUri = (recording: Recording) => audioFiles.getUri("recordings", recording.filePath);

  function invalidateQueries(): void {
    void queryClient.invalidateQueries({ queryKey: [RECORDINGS_QUERY_KEY] });
  }

  /** The finished recordings that match `condition`, newest first. */
  function readRecordings(condition?: SQL): Promise<Recording[]> {
    return database
      .select()
      .from(recordings)
      .where(and(eq(recordings.isCapturing, false), condition))
      .orderBy(desc(recordings.createdAt));
  }

  /** Resolves to false if the recording has been deleted. */
  async function updateRecording(id: string, changes: Partial<Recording>): Promise<boolean> {
    const updatedRows = await database
      .update(recordings)
      .set(changes)
      .where(eq(recordings.id, id))
      .returning({ id: recordings.id });
    invalidateQueries();
    return updatedRows.length > 0;
  }

  /** A call that was recorded in several parts links to the latest. */
  async function linkLogEntry(callLogId: string): Promise<void> {
    const [latest] = await readRecordings(eq(recordings.callLogId, callLogId));
    await callLog.setRecordingId(callLogId, latest?.id ?? null);
  }

  /** The file goes first: after a crash between the two steps, the user can still see and delete the row. */
  async function deleteRecording(recording: Recording): Promise<void> {
    await audioFiles.deleteFile(getFileUri(recording));
    await audioFiles.deleteFile(audioFiles.getUri("temporary", getSharedFileName(recording)));
    const deletedRows = await database.delete(recordings).where(eq(recordings.id, recording.id)).returning();
    await linkLogEntry(recording.callLogId);
    invalidateQueries();
    deletedRows.forEach(deletedRecordings.emit);
  }

  async function finishRecording(
    recording: Recording,
    interruption: CaptureInterruption | null,
  ): Promise<CaptureOutcome> {
    const fileUri = getFileUri(recording);
    const audio = await completeWavFile(audioFiles, fileUri);
    if (!audio || !(await containsSound(audioFiles, fileUri))) {
      await deleteRecording(recording);
      return audio && audio.durationSec >= MIN_SILENCE_SEC ? "silent" : "empty";
    }
    const durationSec = Math.max(1, Math.round(audio.durationSec));
    const changes = { isCapturing: false, interruption, durationSec, sizeBytes: audio.sizeBytes };
    await updateRecording(recording.id, changes);
    await linkLogEntry(recording.callLogId);
    savedRecordings.emit({ ...recording, ...changes });
    return "saved";
  }

  return {
    getFileUri,
    invalidateQueries,
    readRecordings,
    updateRecording,
    finishRecording,
    deleteRecording,
    onRecordingSaved: savedRecordings.subscribe,
    onRecordingDeleted: deletedRecordings.subscribe,

    /** Inserts the row before any audio exists, so that a crash cannot leave a file that no row names. */
    async beginRecording(call: Call, auto: boolean): Promise<Recording> {
      const id = device.generateUuid();
      const { dialString, presentation, direction } = call;
      const number = isHiddenParty(call) ? null : toE164(dialString, config.homeRegion);
      return database
        .insert(recordings)
        .values({
          id,
          callLogId: call.id,
          dialString,
          number,
          presentation,
          direction,
          filePath: `${id}.wav`,
          auto,
          createdAt: Date.now(),
        })
        .returning()
        .get();
    },

    /** Saves the audio of the captures that were running when the app last ended. One that fails waits for the next start. */
    async recoverRecordings(): Promise<void> {
      const unfinished = await database.select().from(recordings).where(eq(recordings.isCapturing, true));
      for (const recording of unfinished) {
        await finishRecording(recording, "failed").catch((error: unknown) =>
          console.warn("Recording recovery failed", error),
        );
      }
    },

    async shareRecording(recording: Recording): Promise<void> {
      const copyUri = await audioFiles.copyForSharing(getFileUri(recording), getSharedFileName(recording));
      await files.shareFile(copyUri, "audio/wav");
    },
  };
}

export type Library = ReturnType<typeof createLibrary>;
