import { isSameDay } from "date-fns/isSameDay";

import { isHiddenParty } from "@/lib/calls/call";

import { getOutcome } from "./outcome";
import type { CallLogEntry } from "./tables";

/** Consecutive calls with one caller. `entry` is the latest. */
export interface CallGroup {
  type: "calls";
  key: string;
  entry: CallLogEntry;
  entryIds: string[];
}

export type RecentsItem = CallGroup | { type: "day"; key: string; time: number };

/** Connected calls group in either direction; missed, declined and stopped calls only with their own kind. */
function getGroupKind(entry: CallLogEntry): string {
  const outcome = getOutcome(entry);
  return outcome === "in" || outcome === "out" ? "connected" : outcome;
}

function isRepeat(entry: CallLogEntry, previous: CallLogEntry): boolean {
  const isSameCaller =
    !isHiddenParty(entry) && (entry.number ?? entry.dialString) === (previous.number ?? previous.dialString);
  return (
    isSameCaller && entry.transport === previous.transport && getGroupKind(entry) === getGroupKind(previous)
  );
}

/** Turns entries, newest first, into day headings and groups of repeated calls. */
export function groupEntries(entries: CallLogEntry[]): RecentsItem[] {
  const items: RecentsItem[] = [];
  let group: CallGroup | null = null;
  for (const entry of entries) {
    if (!group || !isSameDay(entry.startedAt, group.entry.startedAt)) {
      items.push({ type: "day", key: `day-${entry.id}`, time: entry.startedAt });
    } else if (isRepeat(entry, group.entry)) {
      group.entryIds.push(entry.id);
      continue;
    }
    group = { type: "calls", key: entry.id, entry, entryIds: [entry.id] };
    items.push(group);
  }
  return items;
}
