import type { Call } from "@/lib/calls/call";

export function RingingVoiceHint(_props: { call: Call }) {
  return null;
}
