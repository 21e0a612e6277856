import { generateFakeUuid } from "@/dev/fakes/common/device";
import { completeWavFile, SAMPLE_RATE } from "@/lib/recordings/wav-file";
import type { AudioFileStore } from "@/lib/services/audio-files";
import type { VoiceRecorder } from "@/lib/services/voice-recorder";

import { getSpeechLoudness, synthesizeSpeech } from "./synthetic-speech";
import { createWavWriter } from "./wav-writer";

const PROGRESS_INTERVAL_MS = 100;

/** Records synthetic speech. Like the phone's recorder, it ends at `maxDurationSec` without a last progress report. */
export function createFakeVoiceRecorder(files: AudioFileStore): VoiceRecorder {
  return {
    async startRecording({ maxDurationSec, onProgress, onEnded }) {
      const startTime = Date.now();
      const getDurationSec = () => Math.min(maxDurationSec, (Date.now() - startTime) / 1000);
      const timer = setInterval(() => {
        const durationSec = getDurationSec();
        if (durationSec === maxDurationSec) onEnded();
        else onProgress({ durationSec, levelDb: 50 * getSpeechLoudness(durationSec) - 52 });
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
