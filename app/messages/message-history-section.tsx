import type { Caller } from "@/lib/callers/caller";

export function MessageHistorySection(_props: { caller: Caller }) {
  return null;
}
