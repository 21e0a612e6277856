import type { Caller } from "@/lib/callers/caller";
import type { Call } from "@/lib/calls/call";

export function VideoCallScreen(_props: { call: Call; caller: Caller }) {
  return null;
}
