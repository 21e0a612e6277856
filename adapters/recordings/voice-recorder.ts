import { AudioModule, RecordingPresets, setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";

import type { VoiceRecorder } from "@/lib/services/voice-recorder";

const PROGRESS_INTERVAL_MS = 100;
const SILENT_LEVEL_DB = -160;

const { android, ios, extension, sampleRate } = RecordingPresets.HIGH_QUALITY;

/** Mono AAC in M4A: about 480 kB a minute. The recorder takes its platform's options at the top level. */
const RECORDER_OPTIONS = {
  extension,
  sampleRate,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  ...(Platform.OS === "ios" ? ios : android),
};

export const voiceRecorder: VoiceRecorder = {
  async startRecording({ maxDurationSec, onProgress, onEnded }) {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: "doNotMix" });
    const recorder = new AudioModule.AudioRecorder(RECORDER_OPTIONS);
    try {
      await recorder.prepareToRecordAsync();
      recorder.record({ forDuration: maxDurationSec });
    } catch (error) {
      recorder.release();
      throw error;
    }

    const { uri } = recorder;
    let hasEnded = false;
    const subscription = recorder.addListener("recordingStatusUpdate", ({ isFinished }) => {
      hasEnded = isFinished;
      if (isFinished) onEnded();
    });
    const timer = setInterval(() => {
      const { isRecording, durationMillis, metering = SILENT_LEVEL_DB } = recorder.getStatus();
      if (isRecording) onProgress({ durationSec: durationMillis / 1000, levelDb: metering });
    }, PROGRESS_INTERVAL_MS);

    return {
      async stop() {
        clearInterval(timer);
        subscription.remove();
        try {
          if (!hasEnded) await recorder.stop();
        } finally {
          recorder.release();
        }
        if (!uri) throw new Error("The recorder has no output file");
        return uri;
      },
    };
  },
};
