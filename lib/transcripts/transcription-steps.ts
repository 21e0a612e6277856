import { readData, type ApiClient } from "@/lib/api/client";
import { ApiError } from "@/lib/api/errors";
import type { MediaClient } from "@/lib/media/media-client";
import type { Library } from "@/lib/recordings/library";
import type { Recording, TranscriptFailure } from "@/lib/recordings/tables";
import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";
import type { UploadOptions } from "@/lib/services/file-uploader";

import { saveTranscript } from "./storage";

/** `pending` and `done` are progress; any other result ends the current attempt. */
export type StepResult = "pending" | "done" | TranscriptFailure;

export function fetchTranscriptionSupport(api: ApiClient) {
  return readData(api.GET("/recordings/transcribe"));
}

/** The requests that take one recording from its upload to a stored transcript. */
export function createTranscriptionSteps({ api, database }: Core, library: Library, media: MediaClient) {
  /** If this fails, the server deletes the transcription when it expires. */
  function deleteFromServer(id: string): void {
    runInBackground(api.DELETE("/recordings/transcribe/{id}", { params: { path: { id } } }));
  }

  async function submitRecording(recording: Recording, options: UploadOptions): Promise<StepResult> {
    const { isAvailable, maxDurationSec } = await fetchTranscriptionSupport(api);
    if (!isAvailable) return "unavailable";
    if (recording.durationSec >= maxDurationSec) return "tooLong";

    if (options.signal?.aborted) return "pending";
    const upload = await media.uploadFile(library.getFileUri(recording), options);
    const { id } = await readData(api.POST("/recordings/transcribe", { body: { mediaId: upload.id } }));
    const isStored =
      !options.signal?.aborted && (await library.updateRecording(recording.id, { transcriptionId: id }));
    if (!isStored) deleteFromServer(id);
    return "pending";
  }

  async function collectResult(recording: Recording, id: string): Promise<StepResult> {
    const transcription = await readData(
      api.GET("/recordings/transcribe/{id}", { params: { path: { id } } }),
    ).catch((error: unknown) => {
      if (error instanceof ApiError && error.code === "transcription_not_found") return null;
      throw error;
    });
    if (transcription?.status === "queued") return "pending";
    if (transcription?.status !== "done") {
      // The server no longer has the audio, so the next attempt uploads it again.
      await library.updateRecording(recording.id, { transcriptionId: null });
      return "error";
    }
    await saveTranscript(database, recording.id, transcription.segments);
    library.invalidateQueries();
    deleteFromServer(id);
    return "done";
  }

  return {
    deleteFromServer,
    runNextStep(recording: Recording, options: UploadOptions): Promise<StepResult> {
      const { transcriptionId } = recording;
      return transcriptionId
        ? collectResult(recording, transcriptionId)
        : submitRecording(recording, options);
    },
  };
}
