import type { CallLogEntry } from "@/lib/call-log/tables";

export interface CallToReturn {
  /** The newest missed call from the number. */
  entry: CallLogEntry;
  missedCount: number;
}

/** The numbers with a missed call and no answered or outgoing call since. `entries` are newest first. */
export function listCallsToReturn(entries: CallLogEntry[]): CallToReturn[] {
  const handledNumbers = new Set<string>();
  const callsByNumber = new Map<string, CallToReturn>();
  for (const entry of entries) {
    const { number, direction } = entry;
    if (number === null || direction === "rejected" || handledNumbers.has(number)) continue;
    if (direction === "missed") {
      const { entry: newestEntry = entry, missedCount = 0 } = callsByNumber.get(number) ?? {};
      callsByNumber.set(number, { entry: newestEntry, missedCount: missedCount + 1 });
    } else {
      handledNumbers.add(number);
    }
  }
  return [...callsByNumber.values()];
}
