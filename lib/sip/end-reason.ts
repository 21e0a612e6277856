import type { Call, EndReason } from "@/lib/calls/call";
import type { SipTermination } from "@/lib/services/sip";

/** The responses that come from the called party. Any other is the gateway's failure to place the call. */
const REASONS_BY_STATUS_CODE: Record<number, EndReason> = {
  408: "noAnswer",
  480: "noAnswer",
  486: "busy",
  600: "busy",
  603: "declined",
};

export function getEndReason(
  { direction, connectedAt }: Pick<Call, "direction" | "connectedAt">,
  { endedBy, statusCode = 0 }: SipTermination,
): EndReason {
  if (connectedAt !== null) return endedBy === "error" || statusCode ? "failed" : "completed";
  if (direction === "in") return endedBy === "local" ? "declined" : "missed";
  if (endedBy === "error") return "failed";
  if (endedBy === "remote") return REASONS_BY_STATUS_CODE[statusCode] ?? "failed";
  return endedBy === "local" ? "cancelled" : "noAnswer";
}
