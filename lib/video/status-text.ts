import { getErrorMessage } from "@/lib/api/error-message";
import { getDurationSec, type Call, type EndReason } from "@/lib/calls/call";
import { formatTimer, joinDetails } from "@/lib/text/format";

import type { VideoState } from "./video-state";

const END_TEXTS: Record<EndReason, string> = {
  completed: "Call ended",
  cancelled: "Call ended",
  missed: "Missed video call",
  declined: "Declined",
  busy: "On another call",
  noAnswer: "No answer",
  failed: "Couldn’t connect",
};

const START_ERROR_TEXTS = { not_registered: "This number isn’t signed in to Ringwell." };

export function describeEnd(call: Call, { startError }: VideoState): string {
  if (startError) return getErrorMessage(startError, START_ERROR_TEXTS);
  if (call.connectedAt === null) return END_TEXTS[call.endReason ?? "completed"];
  return joinDetails(
    call.endReason === "failed" ? "Connection lost" : "Call ended",
    formatTimer(getDurationSec(call)),
  );
}

export function describeProgress(call: Call, state: VideoState, now: number): string {
  if (call.state === "held") return "Paused";
  if (call.state === "dialing") return state.isRemoteRinging ? "Ringing…" : "Calling…";
  if (call.connectedAt === null) return "Connecting…";
  if (call.state === "reconnecting") return "Reconnecting…";
  const isHd = state.sendQuality === "hd" && state.isCameraOn && state.hasCamera;
  return joinDetails(formatTimer((now - call.connectedAt) / 1000), isHd && "HD");
}
