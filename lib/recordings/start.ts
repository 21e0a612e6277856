import { createMediaClient } from "@/lib/media/media-client";
import { startPlayback } from "@/lib/media/playback";
import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";
import { startTranscriptQueue } from "@/lib/transcripts/queue";
import { startVoiceMessages } from "@/lib/voice-messages/voice-messages";

import { createLibrary } from "./library";
import { startRecorder } from "./recorder";
import { loadRecordingSettings } from "./settings";

export async function startRecordings(core: Core) {
  const { storage, audioFiles, fileUploader, cellularCapture } = core.services;
  const settings = await loadRecordingSettings(storage);
  const media = createMediaClient(core.api, fileUploader);
  const library = createLibrary(core);
  const transcripts = startTranscriptQueue(core, library, media, settings);
  const recorder = startRecorder(core, library, settings);
  if (cellularCapture) recorder.registerCapture("cellular", cellularCapture);
  runInBackground(audioFiles.deleteTemporaryFiles());

  return {
    settings,
    media,
    library,
    recorder,
    registerCapture: recorder.registerCapture,
    transcripts,
    playback: startPlayback(core),
    voiceMessages: startVoiceMessages(core, media),
  };
}
