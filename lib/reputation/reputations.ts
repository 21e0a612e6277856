import { queryOptions, type QueryClient } from "@tanstack/react-query";
import pTimeout from "p-timeout";

import { readData, type ApiClient } from "@/lib/api/client";
import type { EventData, Reputation } from "@/lib/api/types";
import type { CallLog } from "@/lib/call-log/call-log";
import type { KnownReputation } from "@/lib/calls/call";
import { runInBackground } from "@/lib/runtime/background";

import type { OfflineList } from "./offline-list";

export const LOOKUP_TIMEOUT_MS = 800;
export const REPUTATION_QUERY_KEY = "reputation";
/** Screening and the screen that it opens share one lookup. */
const LOOKUP_STALE_TIME_MS = 1_000;

interface ReputationSources {
  api: ApiClient;
  queryClient: QueryClient;
  offlineList: OfflineList;
  callLog: CallLog;
}

/** Looks up E.164 numbers, and copies each answer to the call log. Callers must not pass a contact's number. */
export function createReputations({ api, queryClient, offlineList, callLog }: ReputationSources) {
  function getQueryOptions(number: string) {
    return queryOptions({
      queryKey: [REPUTATION_QUERY_KEY, number],
      async queryFn(): Promise<Reputation> {
        const reputation = await readData(api.GET("/reputation/{number}", { params: { path: { number } } }));
        runInBackground(callLog.saveReputation(reputation));
        return reputation;
      },
      staleTime: LOOKUP_STALE_TIME_MS,
      meta: { isLive: true },
    });
  }

  return {
    getQueryOptions,

    getCached(number: string): KnownReputation | null {
      const lookup = queryClient.getQueryData(getQueryOptions(number).queryKey);
      return lookup ?? offlineList.store.getState().reputationsByNumber.get(number) ?? null;
    },

    /** Resolves when the lookup has ended, or after `LOOKUP_TIMEOUT_MS`. A late answer still reaches the cache. */
    waitForLookup(number: string): Promise<void> {
      const lookup = queryClient.prefetchQuery({ ...getQueryOptions(number), retry: false });
      return pTimeout(lookup, LOOKUP_TIMEOUT_MS, () => undefined);
    },

    applyUpdate(update: EventData<"reputation.updated">): void {
      queryClient.setQueryData(
        getQueryOptions(update.number).queryKey,
        (cached) => cached && { ...cached, ...update },
      );
      runInBackground(callLog.saveReputation(update));
    },
  };
}

export type Reputations = ReturnType<typeof createReputations>;
