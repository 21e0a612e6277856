import type { QueryClient } from "@tanstack/react-query";
import { and, desc, eq, isNull, ne, type SQL } from "drizzle-orm";
import type { CountryCode } from "libphonenumber-js";

import { isHiddenParty, type Call, type KnownReputation } from "@/lib/calls/call";
import type { Database } from "@/lib/database/database";
import { toE164 } from "@/lib/numbers/phone-number";

import { getProgressColumns, getReputationColumns, getStoredReputation } from "./entry";
import { callLogEntries as entries, type CallLogEntry } from "./tables";

/** Starts the key of every query on the call log. Each write invalidates them. */
export const CALL_LOG_QUERY_KEY = "call-log";

export function createCallLog(database: Database, queryClient: QueryClient, homeRegion: CountryCode) {
  function invalidateQueries(): void {
    void queryClient.invalidateQueries({ queryKey: [CALL_LOG_QUERY_KEY] });
  }

  /** The newest entries that match `condition`, without deleted ones. */
  function readEntries(condition: SQL | undefined, limit: number): Promise<CallLogEntry[]> {
    return database
      .select()
      .from(entries)
      .where(and(isNull(entries.deletedAt), condition))
      .orderBy(desc(entries.startedAt), desc(entries.id))
      .limit(limit);
  }

  return {
    invalidateQueries,
    readEntries,

    /** Inserts the call's entry, or updates its progress. */
    async saveCall(call: Call, known: { contactId: string | null; reputation: KnownReputation | null }) {
      const progressColumns = getProgressColumns(call);
      await database
        .insert(entries)
        .values({
          ...progressColumns,
          ...(known.reputation && getReputationColumns(known.reputation)),
          id: call.id,
          transport: call.transport,
          dialString: call.dialString,
          number: isHiddenParty(call) ? null : toE164(call.dialString, homeRegion),
          presentation: call.presentation,
          startedAt: call.startedAt,
          contactId: known.contactId,
          screeningAction: call.screening?.decision.action,
          screeningReason: call.screening?.decision.reason,
        })
        .onConflictDoUpdate({ target: entries.id, set: progressColumns });
      invalidateQueries();
    },

    async saveReputation(reputation: KnownReputation): Promise<void> {
      await database
        .update(entries)
        .set(getReputationColumns(reputation))
        .where(eq(entries.number, reputation.number));
      invalidateQueries();
    },

    async setRecordingId(entryId: string, recordingId: string | null): Promise<void> {
      await database.update(entries).set({ recordingId }).where(eq(entries.id, entryId));
      invalidateQueries();
    },

    async readLastDialedString(): Promise<string | undefined> {
      const [entry] = await readEntries(and(eq(entries.direction, "out"), ne(entries.dialString, "")), 1);
      return entry?.dialString;
    },

    /** What screening needs to know about earlier calls with the E.164 `number`. */
    async readHistory(number: string) {
      const hasNumber = eq(entries.number, number);
      const [outgoing] = await readEntries(and(hasNumber, eq(entries.direction, "out")), 1);
      const [incoming] = await readEntries(and(hasNumber, ne(entries.direction, "out")), 1);
      const storedReputation =
        (incoming && getStoredReputation(incoming)) ?? (outgoing && getStoredReputation(outgoing));
      return {
        lastOutgoingCallAt: outgoing?.startedAt ?? null,
        lastIncomingCallAt: incoming?.startedAt ?? null,
        storedReputation: storedReputation ?? null,
      };
    },
  };
}

export type CallLog = ReturnType<typeof createCallLog>;
