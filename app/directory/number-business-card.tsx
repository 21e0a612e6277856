import type { Caller } from "@/lib/callers/caller";

export function NumberBusinessCard(_props: { caller: Caller }) {
  return null;
}
