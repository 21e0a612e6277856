import type { CallAudioCapture } from "@/lib/services/call-audio-capture";

import { recordStreams } from "./stream-recording";

/** Captures a WebRTC call in a browser, with the user on the left channel. */
export function createStreamCapture(
  getStreams: (callId: string) => { local: MediaStream; remote: MediaStream },
): CallAudioCapture {
  const stopFunctionsByCallId = new Map<string, () => Promise<void>>();
  return {
    async startCapture(callId, fileUri) {
      const { local, remote } = getStreams(callId);
      stopFunctionsByCallId.set(callId, await recordStreams([local, remote], fileUri));
    },
    async stopCapture(callId) {
      const stopRecording = stopFunctionsByCallId.get(callId);
      stopFunctionsByCallId.delete(callId);
      await stopRecording?.();
    },
  };
}
