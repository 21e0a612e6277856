import { createStore } from "zustand";

import { runInBackground } from "@/lib/runtime/background";
import type { Services } from "@/lib/services/services";
import type { RunningVoiceRecording, VoiceRecorderProgress } from "@/lib/services/voice-recorder";

export const MAX_VOICE_MESSAGE_SEC = 60;

/** Speech is louder than this, so the meter starts here. */
const MIN_LEVEL_DB = -55;

export interface DraftState {
  phase: "empty" | "starting" | "recording" | "stopping" | "recorded" | "failed";
  durationSec: number;
  /** The loudness of each tenth of a second, from 0 to 1. */
  levels: number[];
  /** Set in the `recorded` phase. */
  fileUri: string | null;
}

const EMPTY_DRAFT: DraftState = { phase: "empty", durationSec: 0, levels: [], fileUri: null };
const FAILED_DRAFT: DraftState = { ...EMPTY_DRAFT, phase: "failed" };

/** One voice message, from the start of its recording until it is sent or discarded. */
export function createDraft({ voiceRecorder, audioFiles }: Services) {
  const store = createStore(() => EMPTY_DRAFT);
  let runningRecording: Promise<RunningVoiceRecording> | null = null;

  /** Resolves to the URI of the file. It also stops a recording that is still starting. */
  function stopRecorder(): Promise<string> | undefined {
    const recording = runningRecording;
    runningRecording = null;
    return recording?.then(({ stop }) => stop());
  }

  async function stopRecording(): Promise<void> {
    if (store.getState().phase !== "recording") return;
    store.setState({ phase: "stopping" });
    const fileUri = await stopRecorder()?.catch(() => undefined);
    const isDiscarded = store.getState().phase !== "stopping";
    if (!isDiscarded) store.setState(fileUri ? { phase: "recorded", fileUri } : FAILED_DRAFT);
    else if (fileUri) await audioFiles.deleteFile(fileUri);
  }

  function handleProgress({ durationSec, levelDb }: VoiceRecorderProgress): void {
    if (store.getState().phase !== "recording") return;
    store.setState(({ levels }) => ({
      durationSec: Math.min(durationSec, MAX_VOICE_MESSAGE_SEC),
      levels: [...levels, Math.max(0, 1 - levelDb / MIN_LEVEL_DB)],
    }));
    if (durationSec >= MAX_VOICE_MESSAGE_SEC) runInBackground(stopRecording());
  }

  /** The last progress report precedes the recorder's own limit by up to a tenth of a second. */
  function handleEnded(): void {
    store.setState(({ durationSec }) => ({ durationSec: Math.round(durationSec) }));
    runInBackground(stopRecording());
  }

  async function discardDraft(): Promise<void> {
    const savedUri = store.getState().fileUri;
    store.setState(EMPTY_DRAFT);
    const fileUri = savedUri ?? (await stopRecorder()?.catch(() => undefined));
    if (fileUri) await audioFiles.deleteFile(fileUri);
  }

  return {
    store,
    stopRecording,
    discardDraft,

    /** Replaces any earlier recording. */
    async startRecording(): Promise<void> {
      runInBackground(discardDraft());
      store.setState({ phase: "starting" });
      const recording = voiceRecorder.startRecording({
        maxDurationSec: MAX_VOICE_MESSAGE_SEC,
        onProgress: handleProgress,
        onEnded: handleEnded,
      });
      runningRecording = recording;
      const phase = await recording.then(
        () => "recording" as const,
        () => "failed" as const,
      );
      if (runningRecording === recording) store.setState({ phase });
    },
  };
}

export type Draft = ReturnType<typeof createDraft>;
