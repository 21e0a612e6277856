import type { RecordingsServices } from "@/lib/services/recordings-services";

import { createFakeAudioFiles } from "./audio-files";
import { createFakeAudioPlayer } from "./audio-player";
import { createFakeCellularCapture } from "./cellular-capture";
import { createFakeFileUploader } from "./file-uploader";
import { createFakeMessageNotifier } from "./message-notifier";
import { createFakeVoiceRecorder } from "./voice-recorder";

export function createRecordingsFakes() {
  const audioFiles = createFakeAudioFiles();
  return {
    audioFiles,
    audioPlayer: createFakeAudioPlayer(),
    cellularCapture: createFakeCellularCapture(audioFiles),
    fileUploader: createFakeFileUploader(),
    messageNotifier: createFakeMessageNotifier(),
    voiceRecorder: createFakeVoiceRecorder(audioFiles),
  } satisfies RecordingsServices;
}
