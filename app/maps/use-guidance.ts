import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { createGuidance, REROUTE_INTERVAL_MS } from "@/lib/maps/guidance";
import { getRouteQueryOptions, type Route, type TravelMode } from "@/lib/maps/route";
import { useRuntime } from "@/lib/runtime/context";
import type { Position } from "@/lib/services/location";

/** Follows the phone's position along `initialRoute`, with the screen kept on, while the component is mounted. */
export function useGuidance(initialRoute: Route, destination: Position, mode: TravelMode) {
  const { api, queryClient, services } = useRuntime();
  const [hasLostPosition, setHasLostPosition] = useState(false);
  const [guidance] = useState(() =>
    createGuidance(initialRoute, (origin) =>
      queryClient.fetchQuery(getRouteQueryOptions(api, origin, destination, mode)),
    ),
  );

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    const handleError = () => setHasLostPosition(true);
    const subscription = services.location
      .watchPosition(guidance.updatePosition, handleError)
      .catch(handleError);
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [services, guidance]);
  // A phone that stands still reports no position, so a postponed or failed route request needs a timer.
  useEffect(() => {
    const timer = setInterval(guidance.rerouteIfNeeded, REROUTE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [guidance]);

  return { ...useStore(guidance.store), hasLostPosition };
}
