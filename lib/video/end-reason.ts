import type { Schemas } from "@/lib/api/types";
import type { Call, EndReason } from "@/lib/calls/call";

export type VideoEndReason = Schemas["VideoEndReason"];

const OUTGOING_END_REASONS: Record<VideoEndReason, EndReason> = {
  hung_up: "cancelled",
  declined: "declined",
  busy: "busy",
  no_answer: "noAnswer",
  failed: "failed",
};

/** Translates the server's reason, which is the same for both participants, to this phone's view of `call`. */
export function toEndReason(reason: VideoEndReason, call: Call): EndReason {
  if (call.state === "dialing") return OUTGOING_END_REASONS[reason];
  if (call.state === "ringing") return reason === "declined" ? "declined" : "missed";
  return reason === "failed" ? "failed" : "completed";
}
