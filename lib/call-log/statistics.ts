import { useQuery } from "@tanstack/react-query";
import { millisecondsInWeek } from "date-fns/constants";
import { and, count, gt, inArray, isNull, lte, ne, sql } from "drizzle-orm";

import { useRuntime } from "@/lib/runtime/context";

import { CALL_LOG_QUERY_KEY } from "./call-log";
import { callLogEntries as entries } from "./tables";

const CHART_WEEK_COUNT = 8;

/** Counts the calls that were blocked, or silenced and not answered. Index 0 is the last 7 days. */
export function useStoppedCallCounts() {
  const { database } = useRuntime();
  return useQuery({
    queryKey: [CALL_LOG_QUERY_KEY, "stopped-counts"],
    async queryFn(): Promise<number[]> {
      const now = Date.now();
      const weekIndex =
        sql<number>`cast((${now} - ${entries.startedAt}) / ${millisecondsInWeek} as integer)`.as(
          "week_index",
        );
      const rows = await database
        .select({ weekIndex, callCount: count() })
        .from(entries)
        .where(
          and(
            gt(entries.startedAt, now - CHART_WEEK_COUNT * millisecondsInWeek),
            lte(entries.startedAt, now),
            inArray(entries.screeningAction, ["block", "silence"]),
            ne(entries.direction, "in"),
            isNull(entries.deletedAt),
          ),
        )
        .groupBy(sql`week_index`);
      return Array.from(
        { length: CHART_WEEK_COUNT },
        (_, index) => rows.find((row) => row.weekIndex === index)?.callCount ?? 0,
      );
    },
  });
}
