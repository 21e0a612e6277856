import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";

import { readData } from "@/lib/api/client";
import { ACCOUNT_QUERY_KEY } from "@/lib/api/query-client";
import { listRowsOfUser } from "@/lib/outbox/rows";
import { useRuntime } from "@/lib/runtime/context";

import { mergeReports } from "./report-list";

/** The user's reports from this phone, its outbox and, once signed in, the server. */
export function useMyReports() {
  const { api, reports, outbox, session } = useRuntime();
  const userId = useStore(session.store, (state) => state.user?.id);
  const ownReports = useStore(reports.store, (state) => state.reports);
  const rows = useStore(outbox.store, (state) => state.rows);
  const query = useInfiniteQuery({
    queryKey: [ACCOUNT_QUERY_KEY, "reports"],
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam }) => readData(api.GET("/reports", { params: { query: { cursor: pageParam } } })),
    getNextPageParam: (page) => page.nextCursor,
    enabled: userId !== undefined,
  });
  const { refetch } = query;
  useEffect(() => outbox.onRowSettled(() => void refetch()), [outbox, refetch]);

  const serverReports = query.data?.pages.flatMap((page) => page.items) ?? [];
  const outboxRows = userId ? listRowsOfUser(rows, userId) : [];
  return { query, myReports: mergeReports({ ownReports, serverReports, outboxRows }) };
}
