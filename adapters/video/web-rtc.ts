import {
  mediaDevices,
  RTCPeerConnection as NativePeerConnection,
  type MediaStream as NativeMediaStream,
} from "react-native-webrtc";

import type { WebRtcService } from "@/lib/services/web-rtc";

// react-native-webrtc implements the W3C interfaces that the app uses, under type declarations of its own.
export const toStandardStream = (stream: NativeMediaStream) => stream as unknown as MediaStream;
export const toNativeStream = (stream: MediaStream) => stream as unknown as NativeMediaStream;

export const webRtcAdapter: WebRtcService = {
  createPeerConnection: ({ iceServers, iceTransportPolicy, bundlePolicy }) =>
    new NativePeerConnection({
      iceServers,
      iceTransportPolicy,
      bundlePolicy,
    }) as unknown as RTCPeerConnection,
  openMicrophone: () => mediaDevices.getUserMedia({ audio: true }).then(toStandardStream),
  releaseStream: (stream) => toNativeStream(stream).release(),
  // The native audio device plays every remote track by itself.
  playRemoteAudio: () => () => undefined,
};
