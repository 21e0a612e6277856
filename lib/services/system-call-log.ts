import type { CallParty } from "@/lib/calls/call";

import type { Unsubscribe } from "./subscription";

/** The system writes a row after its call has ended. */
export interface SystemLogRow extends CallParty {
  /** Changes when the log is restored from a backup. */
  id: number;
  type: "in" | "out" | "missed" | "rejected" | "blocked";
  startedAt: number;
  durationSec: number;
  simId: string | null;
}

/** The phone's own call log, which other apps change too. It requires the `callLog` permission. */
export interface SystemCallLog {
  /** Up to `limit` rows with an ID below `beforeId`, highest first. Rejects if the log cannot be read. */
  readRows(beforeId: number | null, limit: number): Promise<SystemLogRow[]>;
  deleteRows(ids: number[]): Promise<void>;
  /** Marks missed calls as read, and removes their notifications. */
  clearMissedCalls(): Promise<void>;
  subscribe(listener: () => void): Unsubscribe;
}
