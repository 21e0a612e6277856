import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { and, eq, inArray, isNotNull, sql, type SQL } from "drizzle-orm";

import type { Caller } from "@/lib/callers/caller";
import { useRuntime } from "@/lib/runtime/context";

import { CALL_LOG_QUERY_KEY } from "./call-log";
import { createSearchCondition } from "./search";
import { callLogEntries as entries, type CallLogEntry } from "./tables";

const PAGE_SIZE = 60;
const MAX_CALLER_ENTRY_COUNT = 100;

export type RecentsFilter = "all" | "missed" | "recorded";

const FILTER_CONDITIONS: Record<RecentsFilter, SQL | undefined> = {
  all: undefined,
  missed: eq(entries.direction, "missed"),
  recorded: isNotNull(entries.recordingId),
};

type PageCursor = Pick<CallLogEntry, "startedAt" | "id"> | null;

/** Pages of the call log, newest first. `searchText` is matched against the whole log. */
export function useRecents(filter: RecentsFilter, searchText: string) {
  const runtime = useRuntime();
  return useInfiniteQuery({
    queryKey: [CALL_LOG_QUERY_KEY, "recents", filter, searchText],
    initialPageParam: null as PageCursor,
    async queryFn({ pageParam: cursor }) {
      const isOlder = cursor
        ? sql`(${entries.startedAt}, ${entries.id}) < (${cursor.startedAt}, ${cursor.id})`
        : undefined;
      const isMatch = searchText ? await createSearchCondition(runtime, searchText) : undefined;
      return runtime.callLog.readEntries(and(FILTER_CONDITIONS[filter], isMatch, isOlder), PAGE_SIZE);
    },
    getNextPageParam: (page) => (page.length === PAGE_SIZE ? page.at(-1) : null),
    placeholderData: keepPreviousData,
  });
}

/** The latest calls with one caller. Hidden callers cannot be told apart, so they have none. */
export function useCallerEntries({ number, dialString }: Pick<Caller, "number" | "dialString">) {
  const { callLog } = useRuntime();
  return useQuery({
    queryKey: [CALL_LOG_QUERY_KEY, "caller", number ?? dialString],
    queryFn: () =>
      callLog.readEntries(
        number ? eq(entries.number, number) : eq(entries.dialString, dialString),
        MAX_CALLER_ENTRY_COUNT,
      ),
  });
}

/** The latest calls that the user placed or answered, one for each number. */
export function useRecentlyCalled() {
  const { callLog } = useRuntime();
  return useQuery({
    queryKey: [CALL_LOG_QUERY_KEY, "recently-called"],
    async queryFn() {
      const latest = await callLog.readEntries(
        and(inArray(entries.direction, ["in", "out"]), isNotNull(entries.number)),
        PAGE_SIZE,
      );
      return latest.filter(
        (entry, index) => latest.findIndex(({ number }) => number === entry.number) === index,
      );
    },
  });
}
