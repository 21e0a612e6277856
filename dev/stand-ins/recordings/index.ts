import { Platform } from "react-native";

import { audioFiles } from "@/adapters/recordings/audio-files";
import { createPhoneAudioPlayer } from "@/adapters/recordings/audio-player";
import { fileUploader } from "@/adapters/recordings/file-uploader";
import { voiceRecorder } from "@/adapters/recordings/voice-recorder";
import type { Fakes } from "@/dev/fakes/fakes";
import { getPlatform } from "@/dev/stand-ins/system/platform";
import type { AudioPlayer } from "@/lib/services/audio-player";
import type { RecordingsServices } from "@/lib/services/recordings-services";

import { browserAudioFiles, readBlob } from "./browser-audio-files";
import { createBrowserUploader } from "./browser-uploader";
import { browserVoiceRecorder } from "./browser-voice-recorder";

/** expo-audio also runs in a browser, given an object URL. */
function createBrowserAudioPlayer(): AudioPlayer {
  const player = createPhoneAudioPlayer();
  return {
    ...player,
    loadAudio: async (fileUri, onStatus) =>
      player.loadAudio(URL.createObjectURL(await readBlob(fileUri)), onStatus),
  };
}

export function createRecordingsStandIns(fakes: Fakes): Partial<RecordingsServices> {
  const services =
    Platform.OS === "web"
      ? {
          audioFiles: browserAudioFiles,
          audioPlayer: createBrowserAudioPlayer(),
          fileUploader: createBrowserUploader(fakes.network),
          voiceRecorder: browserVoiceRecorder,
        }
      : { audioFiles, audioPlayer: createPhoneAudioPlayer(), fileUploader, voiceRecorder };
  // The dev entry's cellular calls are simulated, and so is their audio.
  fakes.cellularCapture.store.setState({ files: services.audioFiles });
  return { ...services, cellularCapture: getPlatform() === "ios" ? null : fakes.cellularCapture };
}
