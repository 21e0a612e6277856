import type { WebRtcService } from "@/lib/services/web-rtc";

/** Lets calls connect on a computer that has no microphone, or whose browser refuses it. */
export function createSilentStream(): MediaStream {
  return new MediaStream([new MediaStreamTrackGenerator({ kind: "audio" })]);
}

export const browserWebRtc: WebRtcService = {
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  openMicrophone: () => navigator.mediaDevices.getUserMedia({ audio: true }).catch(createSilentStream),
  releaseStream: (stream) => stream.getTracks().forEach((track) => track.stop()),
  playRemoteAudio(track) {
    const audio = new Audio();
    audio.autoplay = true;
    audio.srcObject = new MediaStream([track]);
    return () => void (audio.srcObject = null);
  },
};
