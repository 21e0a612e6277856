import type { Call } from "@/lib/calls/call";

export function RecordingIndicator(_props: { call: Call }) {
  return null;
}
