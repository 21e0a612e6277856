import type { Call } from "@/lib/calls/call";

export function RecordButton(_props: { call: Call }) {
  return null;
}
