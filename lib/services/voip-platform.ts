import type { AudioRoute } from "@/lib/calls/call";

import type { Unsubscribe } from "./subscription";

export type CallTone = "silence" | "ringtone" | "callWaiting" | "ringback";

/** A video or SIP call as Android's Telecom and iOS's CallKit see it. */
export interface SystemCall {
  id: string;
  /** Null for a hidden number. */
  number: string | null;
  title: string;
  subtitle: string;
  isIncoming: boolean;
  isVideo: boolean;
  isMuted: boolean;
  state: "ringing" | "dialing" | "active" | "held";
  tone: CallTone;
  connectedAt: number | null;
}

export type SystemEndReason = "local" | "remote" | "declined" | "missed" | "failed";

/** A request from a notification, a headset, a car, the system's call UI, or the system itself. */
export type SystemCallAction = { callId: string } & (
  { type: "answer" | "end" | "hold" | "unhold" | "mute" | "unmute" } | { type: "dtmf"; digits: string }
);

export interface SystemAudioState {
  route: AudioRoute;
  availableRoutes: AudioRoute[];
}

/** The system's side of video and SIP calls: its call UI, notifications, tones, audio routes and background time. */
export interface VoipPlatform {
  /** Adds `call`, or updates the call with its ID. */
  reportCall(call: SystemCall): Promise<void>;
  /** Does nothing for a call that was never reported. */
  endCall(callId: string, reason: SystemEndReason): Promise<void>;
  silenceCall(callId: string): Promise<void>;
  setAudioRoute(route: AudioRoute): Promise<void>;
  subscribeToActions(listener: (action: SystemCallAction) => void): Unsubscribe;
  /** Reports once the system gives a call the audio, and after each change. */
  subscribeToAudioState(listener: (state: SystemAudioState) => void): Unsubscribe;
}
