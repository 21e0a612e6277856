import { AudioModule, RecordingPresets, setAudioModeAsync, type RecordingStatus } from "expo-audio";
import { File } from "expo-file-system";
import { Platform } from "react-native";

import type { VoiceRecorder } from "@/lib/services/voice-recorder";

import { audioFiles } from "./audio-files";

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

/** expo-audio writes to a cache directory that the app never empties. */
async function moveToTemporaryDirectory(uri: string): Promise<string> {
  const file = new File(uri);
  const temporaryUri = audioFiles.getUri("temporary", file.name);
  await file.move(new File(temporaryUri));
  return temporaryUri;
}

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
    let finalStatus: RecordingStatus | null = null;
    const subscription = recorder.addListener("recordingStatusUpdate", (status) => {
      if (!status.isFinished) return;
      finalStatus = status;
      onEnded();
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
          if (!finalStatus) await recorder.stop();
        } finally {
          recorder.release();
        }
        if (!uri) throw new Error("The recorder has no output file");
        // After an error or a reset of the media services, `url` is null and the file lacks its index.
        if (finalStatus?.url === null) {
          await audioFiles.deleteFile(uri);
          throw new Error(`The recorder ended without a playable file: ${finalStatus.error}`);
        }
        return moveToTemporaryDirectory(uri);
      },
    };
  },
};
