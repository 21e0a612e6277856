import { useFocusEffect } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";

import { useNetworkType } from "@/hooks/use-network-type";
import { usePermission } from "@/hooks/use-permission";
import { useRuntime } from "@/lib/runtime/context";

const TODAY_QUERY_KEY = "today";
const STALE_TIME_MS = 5 * 60_000;

/** Refreshes stale cards when the tab is shown, the app resumes, the network returns or location is allowed. */
export function useTodayRefresh() {
  const { services, queryClient, today } = useRuntime();
  const isOffline = useNetworkType() === "none";
  const { isGranted: hasLocation } = usePermission("location");
  const refresh = useQuery({
    queryKey: [TODAY_QUERY_KEY, hasLocation],
    queryFn: ({ signal }) => today.cards.refreshCards(signal),
    staleTime: STALE_TIME_MS,
    gcTime: 0,
    enabled: !isOffline,
  });

  useFocusEffect(
    useCallback(() => {
      function refreshIfStale() {
        void queryClient.refetchQueries(
          { queryKey: [TODAY_QUERY_KEY], stale: true },
          { cancelRefetch: false },
        );
      }
      refreshIfStale();
      return services.device.subscribeToResume(refreshIfStale);
    }, [queryClient, services]),
  );

  return { refresh, isOffline };
}
