import type { Caller } from "@/lib/callers/caller";
import type { Call, CallState, EndReason } from "@/lib/calls/call";
import { SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";
import type { CallTone, SystemCall, SystemEndReason } from "@/lib/services/voip-platform";
import { joinDetails } from "@/lib/text/format";

const SYSTEM_STATES: Partial<Record<CallState, SystemCall["state"]>> = {
  ringing: "ringing",
  dialing: "dialing",
  held: "held",
};

const SYSTEM_END_REASONS: Record<EndReason, SystemEndReason> = {
  completed: "remote",
  cancelled: "local",
  missed: "missed",
  declined: "remote",
  busy: "remote",
  noAnswer: "remote",
  failed: "failed",
};

interface CallContext {
  hasOtherCall: boolean;
  /** The remote side plays its own ringback or an announcement. */
  hasEarlyMedia: boolean;
}

function selectTone(call: Call, { hasOtherCall, hasEarlyMedia }: CallContext): CallTone {
  if (call.state === "dialing") return hasEarlyMedia ? "silence" : "ringback";
  if (call.state !== "ringing" || call.screening?.decision.action === "silence") return "silence";
  return hasOtherCall ? "callWaiting" : "ringtone";
}

export function createSystemCall(call: Call, caller: Caller, context: CallContext): SystemCall {
  const isVideo = call.transport === "video";
  const warning =
    call.direction === "in" && caller.spam && SPAM_CATEGORY_DETAILS[caller.spam.category].warning;
  return {
    id: call.id,
    number: caller.number,
    // CallKit shows only the title, so a warning belongs there.
    title: joinDetails(warning, caller.title),
    subtitle: isVideo ? "Video call" : "Wi-Fi call",
    isIncoming: call.direction === "in",
    isVideo,
    isMuted: call.isMuted,
    state: SYSTEM_STATES[call.state] ?? "active",
    tone: selectTone(call, context),
    connectedAt: call.connectedAt,
  };
}

export function getSystemEndReason({ direction, endReason }: Call): SystemEndReason {
  if (direction === "in" && endReason === "declined") return "declined";
  return SYSTEM_END_REASONS[endReason ?? "completed"];
}
