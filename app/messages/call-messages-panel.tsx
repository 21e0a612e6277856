import type { Caller } from "@/lib/callers/caller";

export function CallMessagesPanel(_props: { caller: Caller; onClose(): void }) {
  return null;
}
