import type { Call } from "@/lib/calls/call";

export function QuickReplySheet(_props: { call: Call; onClose(): void }) {
  return null;
}
