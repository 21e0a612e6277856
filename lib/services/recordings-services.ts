import type { AudioFileStore } from "./audio-files";
import type { AudioPlayer } from "./audio-player";
import type { CallAudioCapture } from "./call-audio-capture";
import type { FileUploader } from "./file-uploader";
import type { MessageNotifier } from "./message-notifier";
import type { VoiceRecorder } from "./voice-recorder";

export interface RecordingsServices {
  audioFiles: AudioFileStore;
  audioPlayer: AudioPlayer;
  /** `null` where the platform gives apps no cellular call audio. */
  cellularCapture: CallAudioCapture | null;
  fileUploader: FileUploader;
  messageNotifier: MessageNotifier;
  voiceRecorder: VoiceRecorder;
}
