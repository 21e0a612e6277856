import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useRuntime } from "@/lib/runtime/context";

/** Refetches the stale queries whose key starts with `keyPrefix` when the screen is shown or the app resumes. */
export function useRefetchOnFocus(keyPrefix: string, staleTimeMs: number): void {
  const { services, queryClient } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      function refetchIfStale() {
        // The `stale` filter depends on a timer, which does not run while the app is in the background.
        void queryClient.refetchQueries(
          { queryKey: [keyPrefix], predicate: (query) => query.isStaleByTime(staleTimeMs) },
          { cancelRefetch: false },
        );
      }
      refetchIfStale();
      return services.device.subscribeToResume(refetchIfStale);
    }, [queryClient, services, keyPrefix, staleTimeMs]),
  );
}
