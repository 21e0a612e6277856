import type { BusinessSummary, ReputationSummary } from "@/lib/api/types";
import type { CallDecision } from "@/lib/screening/evaluate-call";

export type TransportName = "cellular" | "video" | "sip";

/** `dialing` is an outgoing call that has not connected, and `ringing` an incoming one. */
export type CallState = "selectingSim" | "dialing" | "ringing" | "active" | "held" | "reconnecting" | "ended";

/** `declined` is the local user's action on an incoming call, and the remote party's on an outgoing one. */
export type EndReason = "completed" | "cancelled" | "missed" | "declined" | "busy" | "noAnswer" | "failed";

export type NumberPresentation = "allowed" | "restricted" | "unknown" | "payphone";

export type AudioRoute = "earpiece" | "speaker" | "bluetooth" | "headset";

export interface CallParty {
  /** As dialed or received, with any pause and wait. Empty for a hidden number. */
  dialString: string;
  presentation: NumberPresentation;
}

/** What is known about a number. The offline list has no `business`. */
export type KnownReputation = ReputationSummary & { business?: BusinessSummary | null };

/** The result of screening an incoming call, with the facts that label its first frame. */
export interface CallScreening {
  decision: CallDecision;
  contactName: string | null;
  reputation: KnownReputation | null;
}

export interface CallCapabilities {
  canHold: boolean;
  canMerge: boolean;
  canSendDtmf: boolean;
  canDeclineWithText: boolean;
}

/** A cellular, video or SIP call. Times are epoch milliseconds. */
export interface Call extends CallParty {
  /** A UUID, which is also the ID of the call's log entry. */
  id: string;
  transport: TransportName;
  direction: "in" | "out";
  state: CallState;
  capabilities: CallCapabilities;
  startedAt: number;
  connectedAt: number | null;
  endedAt: number | null;
  endReason: EndReason | null;
  isMuted: boolean;
  audioRoute: AudioRoute;
  availableAudioRoutes: AudioRoute[];
  simId: string | null;
  /** The carrier's check of the caller ID (STIR/SHAKEN). */
  carrierVerification: "passed" | "failed" | "none";
  isConference: boolean;
  /** The ID of the conference that this call is part of. */
  parentId: string | null;
  /** Digits after a wait (`;`) that the user has yet to confirm. */
  postDialDigits: string | null;
  /** The last time that the system asked to show the in-call keypad. */
  dialpadRequestedAt: number | null;
  /** Set by a transport that screens natively, and by the call manager otherwise. */
  screening: CallScreening | null;
}

/** A call that has just started, with defaults for the fields that `fields` omits. */
export function createCall(
  fields: Pick<Call, "id" | "transport" | "direction" | "dialString"> & Partial<Call>,
): Call {
  return {
    presentation: "allowed",
    state: fields.direction === "in" ? "ringing" : "dialing",
    capabilities: { canHold: false, canMerge: false, canSendDtmf: false, canDeclineWithText: false },
    startedAt: Date.now(),
    connectedAt: null,
    endedAt: null,
    endReason: null,
    isMuted: false,
    audioRoute: "earpiece",
    availableAudioRoutes: ["earpiece", "speaker"],
    simId: null,
    carrierVerification: "none",
    isConference: false,
    parentId: null,
    postDialDigits: null,
    dialpadRequestedAt: null,
    screening: null,
    ...fields,
  };
}

/** Some phones store a hidden number as an empty string or a negative number. */
export function isHiddenParty({ dialString, presentation }: CallParty): boolean {
  return presentation !== "allowed" || /^(-\d)?$/.test(dialString);
}

export function getDurationSec({ connectedAt, endedAt }: Call): number {
  return connectedAt !== null && endedAt !== null
    ? Math.max(0, Math.round((endedAt - connectedAt) / 1000))
    : 0;
}
