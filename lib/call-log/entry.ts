import { getDurationSec, type Call, type KnownReputation } from "@/lib/calls/call";

import type { CallLogEntry, LogDirection } from "./tables";

function getLogDirection(call: Call): LogDirection {
  if (call.direction === "out") return "out";
  if (call.connectedAt !== null) return "in";
  return call.endReason === "declined" || call.screening?.decision.action === "block" ? "rejected" : "missed";
}

/** The columns that change while a call is in progress. */
export function getProgressColumns(call: Call) {
  return { direction: getLogDirection(call), durationSec: getDurationSec(call), simId: call.simId };
}

/** An undefined `business` leaves the stored one unchanged. */
export function getReputationColumns({ score, topCategory, reportCount, business }: KnownReputation) {
  return { spamScore: score, spamCategory: topCategory, reportCount, business };
}

export function getStoredReputation(entry: CallLogEntry): KnownReputation | null {
  const { number, spamScore, spamCategory, reportCount, business } = entry;
  if (number === null || spamScore === null) return null;
  return { number, score: spamScore, topCategory: spamCategory, reportCount: reportCount ?? 0, business };
}
