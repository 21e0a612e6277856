import type { Call, CallState } from "./call";

const FOREGROUND_ORDER: CallState[] = [
  "ringing",
  "selectingSim",
  "dialing",
  "active",
  "reconnecting",
  "held",
];

/** The calls that the user controls, the one in front first. A conference stands for its participants. */
export function listTopLevelCalls(calls: Call[]): Call[] {
  return calls
    .filter((call) => call.parentId === null)
    .sort((first, second) => FOREGROUND_ORDER.indexOf(first.state) - FOREGROUND_ORDER.indexOf(second.state));
}
