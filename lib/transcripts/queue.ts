import { eq, isNotNull } from "drizzle-orm";
import pLimit from "p-limit";
import { createStore } from "zustand";

import { ApiError, ConnectionError } from "@/lib/api/errors";
import type { MediaClient } from "@/lib/media/media-client";
import type { Library } from "@/lib/recordings/library";
import type { RecordingSettings } from "@/lib/recordings/settings";
import { recordings, type Recording, type TranscriptFailure } from "@/lib/recordings/tables";
import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";

import { createTranscriptionSteps, type StepResult } from "./transcription-steps";

const POLL_INTERVAL_MS = 2_000;

/** One delay for each of the three retries. */
const RETRY_DELAYS_MS = [5_000, 20_000, 60_000];

const NO_REQUEST = {
  transcriptStatus: "none",
  transcriptRequesterId: null,
  transcriptRetryCount: 0,
  transcriptFailure: null,
} as const;

interface QueueState {
  upload: { recordingId: string; fraction: number } | null;
}

/** Works through the open transcript requests. They are stored with the recordings, so they survive a restart. */
export function startTranscriptQueue(
  core: Core,
  library: Library,
  media: MediaClient,
  settings: RecordingSettings,
) {
  const { session, network } = core;
  const steps = createTranscriptionSteps(core, library, media);
  const store = createStore<QueueState>(() => ({ upload: null }));
  const retryTimesById = new Map<string, number>();
  const enqueue = pLimit(1);
  let currentRequest: { recordingId: string; controller: AbortController } | null = null;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  const getUserId = () => session.store.getState().user?.id ?? null;
  const isOnline = () => network.getState().networkType !== "none";

  async function recordFailure({ id, transcriptRetryCount }: Recording, failure: TranscriptFailure) {
    const retryDelayMs = failure === "error" ? RETRY_DELAYS_MS[transcriptRetryCount] : undefined;
    if (retryDelayMs === undefined) {
      await library.updateRecording(id, {
        ...NO_REQUEST,
        transcriptStatus: "failed",
        transcriptFailure: failure,
      });
    } else {
      retryTimesById.set(id, Date.now() + retryDelayMs);
      await library.updateRecording(id, { transcriptRetryCount: transcriptRetryCount + 1 });
    }
  }

  async function runStep(recording: Recording, signal: AbortSignal): Promise<StepResult> {
    const onProgress = (fraction: number) =>
      store.setState({ upload: { recordingId: recording.id, fraction } });
    try {
      return await steps.runNextStep(recording, { signal, onProgress });
    } catch (error) {
      // A cancelled step or a lost network does not use up a retry.
      if (signal.aborted || !isOnline()) return "pending";
      if (!(error instanceof ApiError || error instanceof ConnectionError))
        console.warn("Transcription step failed", error);
      return "error";
    } finally {
      store.setState({ upload: null });
    }
  }

  async function advanceRequest(recordingId: string): Promise<void> {
    currentRequest = { recordingId, controller: new AbortController() };
    const { signal } = currentRequest.controller;
    // Read again, since an earlier upload can have taken minutes.
    const [recording] = await library.readRecordings(eq(recordings.id, recordingId));
    if (!recording?.transcriptRequesterId || signal.aborted) return;
    if (recording.transcriptRequesterId !== getUserId()) {
      // Audio is never uploaded as another user than the one who asked.
      await library.updateRecording(recordingId, { ...NO_REQUEST, transcriptionId: null });
      return;
    }
    if (!isOnline() || Date.now() < (retryTimesById.get(recordingId) ?? 0)) return;
    if (recording.transcriptStatus === "none")
      await library.updateRecording(recordingId, { transcriptStatus: "queued" });
    const result = await runStep(recording, signal);
    if (result !== "pending" && result !== "done" && !signal.aborted) await recordFailure(recording, result);
  }

  async function advanceRequests(): Promise<void> {
    clearTimeout(pollTimer);
    const requests = await library.readRecordings(isNotNull(recordings.transcriptRequesterId));
    for (const { id } of requests) await advanceRequest(id);
    if (requests.length > 0 && isOnline() && !isStopped)
      pollTimer = setTimeout(scheduleRun, POLL_INTERVAL_MS);
  }

  function scheduleRun(): void {
    if (enqueue.pendingCount === 0) runInBackground(enqueue(advanceRequests));
  }

  /** Starts with three new retries. Offline, the status stays `none` until there is a network. */
  async function requestTranscript(recordingId: string): Promise<void> {
    const transcriptStatus = isOnline() ? "queued" : "none";
    await library.updateRecording(recordingId, {
      ...NO_REQUEST,
      transcriptStatus,
      transcriptRequesterId: getUserId(),
    });
    scheduleRun();
  }

  function abortRequest({ id, transcriptionId }: Recording): void {
    if (currentRequest?.recordingId === id) currentRequest.controller.abort();
    if (transcriptionId) steps.deleteFromServer(transcriptionId);
    retryTimesById.delete(id);
  }

  /** Stops the upload, or else the server's work. */
  async function cancelTranscript(recording: Recording): Promise<void> {
    abortRequest(recording);
    await library.updateRecording(recording.id, { ...NO_REQUEST, transcriptionId: null });
  }

  core.addCleanup(
    () => {
      isStopped = true;
      clearTimeout(pollTimer);
    },
    network.subscribe(scheduleRun),
    session.store.subscribe(({ user }, previous) => {
      if (user?.id === previous.user?.id) return;
      currentRequest?.controller.abort();
      scheduleRun();
    }),
    library.onRecordingSaved(({ id }) => {
      const { autoTranscribeUserId } = settings.getState();
      if (autoTranscribeUserId && autoTranscribeUserId === getUserId())
        runInBackground(requestTranscript(id));
    }),
    library.onRecordingDeleted(abortRequest),
  );
  scheduleRun();

  return { store, requestTranscript, cancelTranscript };
}
