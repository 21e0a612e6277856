import type { Caller } from "@/lib/callers/caller";

import { getDurationSec, type Call } from "./call";

const MAX_SUSPICIOUS_DURATION_SEC = 30;

export type FollowUp = "retryOnCellular" | "retryVideo" | "askIfSpam" | "showStatus" | "none";

/** What the call screen does once `call` has ended. */
export function getFollowUp(call: Call, caller: Caller): FollowUp {
  if (call.direction === "out") {
    if (call.transport === "sip" && call.endReason === "failed") return "retryOnCellular";
    if (call.endReason === "cancelled") return "none";
    return call.transport === "video" && call.endReason !== "completed" ? "retryVideo" : "showStatus";
  }
  if (call.connectedAt === null) return "none";
  const isUnknownNumber = caller.number !== null && !caller.isTrusted && !caller.business?.verified;
  const isShortCall = getDurationSec(call) <= MAX_SUSPICIOUS_DURATION_SEC;
  return isUnknownNumber && isShortCall && !caller.spam?.isOwnReport ? "askIfSpam" : "showStatus";
}
