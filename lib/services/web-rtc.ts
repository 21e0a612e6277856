import type { Unsubscribe } from "./subscription";

/** The parts of WebRTC that differ between the phone and a browser. Video and SIP calls share it. */
export interface WebRtcService {
  createPeerConnection(configuration: RTCConfiguration): RTCPeerConnection;
  openMicrophone(): Promise<MediaStream>;
  /** Stops the tracks of a local stream and frees their device. */
  releaseStream(stream: MediaStream): void;
  playRemoteAudio(track: MediaStreamTrack): Unsubscribe;
}
