import { generateFakeUuid } from "@/dev/fakes/common/device";
import { completeWavFile, SAMPLE_RATE } from "@/lib/recordings/wav-file";
import type { AudioFileStore } from "@/lib/services/audio-files";
import type { VoiceRecorder } from "@/lib/services/voice-recorder";

import { getSpeechLoudness, synthesizeSpeech } from "./synthetic-speech";
import { createWavWriter } from "./wav-writer";

const PROGRESS_INTERVAL_MS = 100;

/** Records synthetic speech until it is stopped. It ignores `maxDurationSec`, so tests see the app's own limit. */
export function createFakeVoiceRecorder(files: AudioFileStore): VoiceRecorder {
  return {
    async startRecording({ onProgress }) {
      const startTime = Date.now();
      const getDurationSec = () => (Date.now() - startTime) / 1000;
      const timer = setInterval(() => {
        onProgress({ durationSec: getDurationSec(), levelDb: 50 * getSpeechLoudness(getDurationSec()) - 52 });
      }, PROGRESS_INTERVAL_MS);

      return {
        async stop() {
          clearInterval(timer);
          const uri = files.getUri("temporary", `${generateFakeUuid()}.wav`);
          const writer = createWavWriter(files, uri, 1);
          writer.appendSamples(synthesizeSpeech(0, Math.round(getDurationSec() * SAMPLE_RATE), 1));
          await writer.waitForWrites();
          await completeWavFile(files, uri);
          return uri;
        },
      };
    },
  };
}
