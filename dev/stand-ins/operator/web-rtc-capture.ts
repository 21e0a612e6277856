import { createStreamCapture } from "@/dev/stand-ins/recordings/stream-capture";
import type { CallAudioCapture } from "@/lib/services/call-audio-capture";

function collectAudio(endpoints: (RTCRtpSender | RTCRtpReceiver)[] = []): MediaStream {
  return new MediaStream(endpoints.flatMap(({ track }) => (track?.kind === "audio" ? [track] : [])));
}

/** Records a call's peer connection. A simulated SIP call has none, and gets `simulatedCapture`'s audio. */
export function createBrowserWebRtcCapture(
  getPeerConnection: (callId: string) => RTCPeerConnection | undefined,
  simulatedCapture: CallAudioCapture,
): CallAudioCapture {
  const streamCapture = createStreamCapture((callId) => ({
    local: collectAudio(getPeerConnection(callId)?.getSenders()),
    remote: collectAudio(getPeerConnection(callId)?.getReceivers()),
  }));
  return {
    startCapture: (callId, ...options) =>
      (getPeerConnection(callId) ? streamCapture : simulatedCapture).startCapture(callId, ...options),
    async stopCapture(callId) {
      await Promise.all([streamCapture.stopCapture(callId), simulatedCapture.stopCapture(callId)]);
    },
  };
}
