import { useQuery } from "@tanstack/react-query";

import { useNetworkType } from "@/hooks/use-network-type";
import { usePermission } from "@/hooks/use-permission";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { useRuntime } from "@/lib/runtime/context";

const TODAY_QUERY_KEY = "today";
const STALE_TIME_MS = 5 * 60_000;

/** Refreshes stale cards when the tab is shown, the app resumes, the network returns or location is allowed. */
export function useTodayRefresh() {
  const { today } = useRuntime();
  const isOffline = useNetworkType() === "none";
  const { isGranted: hasLocation } = usePermission("location");
  const refresh = useQuery({
    queryKey: [TODAY_QUERY_KEY, hasLocation],
    queryFn: ({ signal }) => today.cards.refreshCards(signal),
    staleTime: STALE_TIME_MS,
    gcTime: 0,
    enabled: !isOffline,
  });

  useRefetchOnFocus(TODAY_QUERY_KEY, STALE_TIME_MS);

  return { refresh, isOffline };
}
