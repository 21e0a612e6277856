import { createStore } from "zustand";

import { SAMPLE_RATE } from "@/lib/recordings/wav-file";
import type { AudioFileStore } from "@/lib/services/audio-files";
import type { CallAudioCapture, CaptureInterruption } from "@/lib/services/call-audio-capture";

import { synthesizeSpeech } from "./synthetic-speech";
import { createWavWriter } from "./wav-writer";

const WRITE_INTERVAL_MS = 1_000;
const SILENCE_TIMEOUT_SEC = 5;

/** An operator's build with both sides of the call, a handset with only the microphone, and one that gives silence. */
export const HANDSET_TYPES = ["operator", "microphone", "silent"] as const;

interface RunningCapture {
  callId: string;
  closeFile(): Promise<void>;
  onInterrupted(interruption: CaptureInterruption): void;
}

/** Writes synthetic speech for as long as the clock says that the capture has run. */
export function createFakeCellularCapture(initialFiles: AudioFileStore) {
  const store = createStore(() => ({
    handsetType: "operator" as (typeof HANDSET_TYPES)[number],
    /** The dev entry replaces the in-memory files with real ones. */
    files: initialFiles,
  }));
  let running: RunningCapture | null = null;

  async function stopCapture(callId: string): Promise<void> {
    const capture = running;
    if (capture?.callId !== callId) return;
    running = null;
    await capture.closeFile();
  }

  async function simulateInterruption(interruption: CaptureInterruption): Promise<void> {
    const capture = running;
    if (!capture) return;
    await stopCapture(capture.callId);
    capture.onInterrupted(interruption);
  }

  const startCapture: CallAudioCapture["startCapture"] = async (callId, fileUri, onInterrupted) => {
    const { handsetType, files } = store.getState();
    const channelCount = handsetType === "operator" ? 2 : 1;
    const writer = createWavWriter(files, fileUri, channelCount);
    const startTime = Date.now();
    let frameCount = 0;

    function writeElapsedFrames(): void {
      const endFrame = Math.round(((Date.now() - startTime) * SAMPLE_RATE) / 1000);
      const samples = synthesizeSpeech(frameCount, endFrame, channelCount);
      writer.appendSamples(handsetType === "silent" ? samples.fill(0) : samples);
      frameCount = endFrame;
    }

    const timer = setInterval(() => {
      writeElapsedFrames();
      if (handsetType === "silent" && frameCount >= SILENCE_TIMEOUT_SEC * SAMPLE_RATE)
        void simulateInterruption("silenced");
    }, WRITE_INTERVAL_MS);

    function closeFile(): Promise<void> {
      clearInterval(timer);
      writeElapsedFrames();
      return writer.waitForWrites();
    }
    running = { callId, closeFile, onInterrupted };
  };

  return { store, startCapture, stopCapture, simulateInterruption };
}
