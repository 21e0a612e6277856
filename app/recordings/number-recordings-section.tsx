import type { Caller } from "@/lib/callers/caller";

export function NumberRecordingsSection(_props: { caller: Caller }) {
  return null;
}
