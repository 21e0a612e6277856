import { createFakeVoiceRecorder } from "@/dev/fakes/recordings/voice-recorder";
import { completeWavFile } from "@/lib/recordings/wav-file";
import type { VoiceRecorder } from "@/lib/services/voice-recorder";

import { browserAudioFiles } from "./browser-audio-files";
import { recordStreams } from "./stream-recording";

const MAX_AMPLITUDE = 32_768;

function measureLevelDb(samples: Int16Array): number {
  return 20 * Math.log10(Math.max(1, ...samples.map(Math.abs)) / MAX_AMPLITUDE);
}

/** Records the microphone as WAV, since browsers encode no M4A. Without a microphone it records synthetic speech. */
export const browserVoiceRecorder: VoiceRecorder = {
  async startRecording(options) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
    if (!stream) return createFakeVoiceRecorder(browserAudioFiles).startRecording(options);

    const fileUri = browserAudioFiles.getUri("temporary", `${crypto.randomUUID()}.wav`);
    const stopRecording = await recordStreams([stream], fileUri, (samples, durationSec) =>
      options.onProgress({ durationSec, levelDb: measureLevelDb(samples) }),
    );
    return {
      async stop() {
        await stopRecording();
        stream.getTracks().forEach((track) => track.stop());
        await completeWavFile(browserAudioFiles, fileUri);
        return fileUri;
      },
    };
  },
};
