import type { AudioRoute, Call } from "@/lib/calls/call";

import type { Unsubscribe } from "./subscription";

/** The commands of one kind of call. A transport reports every result, an ended call included, through `subscribe`. */
export interface CallTransport {
  /** The calls that are in progress, which can have started before JavaScript did. */
  getCalls(): Promise<Call[]>;
  subscribe(listener: (call: Call) => void): Unsubscribe;
  placeCall(dialString: string): Promise<void>;
  answerCall(callId: string): Promise<void>;
  /** `replyText` requires `capabilities.canDeclineWithText`. */
  declineCall(callId: string, replyText?: string): Promise<void>;
  silenceCall(callId: string): Promise<void>;
  hangUpCall(callId: string): Promise<void>;
  holdCall(callId: string): Promise<void>;
  /** Resumes a held call, and holds this transport's active call. */
  resumeCall(callId: string): Promise<void>;
  /** Joins the call and this transport's other call in a conference. */
  mergeCall(callId: string): Promise<void>;
  sendDtmf(callId: string, digit: string): Promise<void>;
  setMuted(callId: string, isMuted: boolean): Promise<void>;
  setAudioRoute(callId: string, route: AudioRoute): Promise<void>;
}
