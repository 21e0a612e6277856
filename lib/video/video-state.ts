import type { Signal } from "./negotiator";
import type { SendQuality } from "./send-quality";

export type MediaStatus = Omit<Extract<Signal, { kind: "media" }>, "kind">;

/** What the video call screen shows beyond the fields of `Call`. A phone has one video call at a time. */
export interface VideoState {
  isRemoteRinging: boolean;
  remoteStream: MediaStream | null;
  remoteStatus: MediaStatus;
  isCameraOn: boolean;
  /** False once the device has failed to open, or its permission is refused. */
  hasCamera: boolean;
  hasMicrophone: boolean;
  sendQuality: SendQuality;
  /** Why the server refused to start the call. */
  startError: unknown;
}

export const INITIAL_VIDEO_STATE: VideoState = {
  isRemoteRinging: false,
  remoteStream: null,
  remoteStatus: { isMuted: false, isCameraOn: true, isHeld: false },
  isCameraOn: true,
  hasCamera: true,
  hasMicrophone: true,
  sendQuality: "hd",
  startError: null,
};
