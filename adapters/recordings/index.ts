import type { RecordingsServices } from "@/lib/services/recordings-services";

import { audioFiles } from "./audio-files";
import { createPhoneAudioPlayer } from "./audio-player";
import { createCellularCapture } from "./cellular-capture";
import { fileUploader } from "./file-uploader";
import { messageNotifier } from "./message-notifier";
import { voiceRecorder } from "./voice-recorder";

export function createRecordingsAdapters(): RecordingsServices {
  return {
    audioFiles,
    audioPlayer: createPhoneAudioPlayer(),
    cellularCapture: createCellularCapture(),
    fileUploader,
    messageNotifier,
    voiceRecorder,
  };
}
