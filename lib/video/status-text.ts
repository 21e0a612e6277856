import { getErrorMessage } from "@/lib/api/error-message";
import type { Call, EndReason } from "@/lib/calls/call";
import { getCallStatus } from "@/lib/calls/status";
import { joinDetails } from "@/lib/text/format";

import type { VideoState } from "./video-state";

const UNANSWERED_TEXTS: Partial<Record<EndReason, string>> = {
  declined: "They can’t talk right now.",
  busy: "They’re on another call, and will see that you called.",
  noAnswer: "They’ll see that you called.",
};

const START_ERROR_TEXTS = { not_registered: "This number isn’t signed in to Ringwell." };

/** `startError` is the server's refusal of `call`, if there was one. */
export function describeFailure({ endReason }: Call, startError: unknown): string {
  if (startError) return getErrorMessage(startError, START_ERROR_TEXTS);
  return (endReason && UNANSWERED_TEXTS[endReason]) ?? "The connection was too weak for video.";
}

export function describeProgress(call: Call, state: VideoState, now: number): string {
  if (call.state === "dialing" && state.isRemoteRinging) return "Ringing…";
  if (call.state === "reconnecting" && call.connectedAt === null) return "Connecting…";
  const isHd = call.state === "active" && state.sendQuality === "hd" && state.isCameraOn && state.hasCamera;
  return joinDetails(getCallStatus(call, now), isHd && "HD");
}
