import type { Schemas } from "@/lib/api/types";

import type { Unsubscribe } from "./subscription";

export type SipCredentials = Schemas["SipCredentials"];

/** `refused` is the gateway's rejection of the credentials; `disconnected` is any other failure. */
export type SipRegistration = "registered" | "refused" | "disconnected";

export interface SipMedia {
  microphone: MediaStream;
  iceConfiguration: RTCConfiguration;
}

export interface SipTermination {
  endedBy: "local" | "remote" | "timeout" | "error";
  /** The status code of the final response that refused an outgoing call. */
  statusCode?: number;
}

export type SipSessionEvent =
  | { type: "remoteAudio"; track: MediaStreamTrack }
  /** `mediaConnected` also follows each recovery from `mediaInterrupted`. */
  | { type: "accepted" | "mediaConnected" | "mediaInterrupted" }
  | ({ type: "ended" } & SipTermination);

export interface SipSession {
  /** Events start after the current task, so a listener that is added at once misses none. */
  subscribe(listener: (event: SipSessionEvent) => void): Unsubscribe;
  answer(media: SipMedia): void;
  /** Cancels, refuses or hangs up, as the session's state requires. A refusal is sent as `refusal`. */
  end(refusal?: "busy" | "declined"): void;
  /** Takes effect after any renegotiation that is in progress. */
  setHeld(isHeld: boolean): void;
  setMuted(isMuted: boolean): void;
  /** `digits` holds only 0 to 9, `*`, `#`, and commas as pauses. */
  sendDtmf(digits: string): void;
  getPeerConnection(): RTCPeerConnection | undefined;
}

export interface SipInvite {
  session: SipSession;
  /** The user part of the From address. */
  fromUser: string;
  /** The value of the P-Asserted-Identity header, or an empty string. */
  assertedIdentity: string;
}

export interface SipUserAgentListener {
  onRegistration(registration: SipRegistration): void;
  onInvite(invite: SipInvite): void;
}

export interface SipUserAgent {
  /** Registers again, with `credentials` from now on. */
  register(credentials: SipCredentials): void;
  /** `number` is in E.164 form. */
  placeCall(number: string, media: SipMedia): SipSession;
  /** Ends the sessions, unregisters and disconnects. The listener is not called again. */
  stop(): void;
}

/** SIP over WebSocket. */
export interface SipService {
  /** Connects and registers. The user agent reconnects by itself. */
  startUserAgent(credentials: SipCredentials, listener: SipUserAgentListener): SipUserAgent;
}
