import { formatTimer, joinDetails } from "@/lib/text/format";

import { getDurationSec, type Call, type CallState, type EndReason, type TransportName } from "./call";

export const TRANSPORT_LABELS: Record<TransportName, string | null> = {
  cellular: null,
  video: "Video call",
  sip: "Wi-Fi call",
};

const STATE_LABELS: Record<Exclude<CallState, "active" | "ended">, string> = {
  selectingSim: "Choose a SIM",
  dialing: "Calling…",
  ringing: "Incoming call",
  held: "On hold",
  reconnecting: "Reconnecting…",
};

const END_LABELS: Record<EndReason, string> = {
  completed: "Call ended",
  cancelled: "Call cancelled",
  missed: "Missed call",
  declined: "Call declined",
  busy: "Line busy",
  noAnswer: "No answer",
  failed: "Call failed",
};

/** "Calling…", "02:14" or "Call ended · 02:14" */
export function getCallStatus(call: Call, now: number): string {
  if (call.state === "active") return formatTimer((now - (call.connectedAt ?? now)) / 1000);
  if (call.state !== "ended") return STATE_LABELS[call.state];
  return joinDetails(
    END_LABELS[call.endReason ?? "completed"],
    call.connectedAt !== null && formatTimer(getDurationSec(call)),
  );
}
