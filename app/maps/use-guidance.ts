import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { createGuidance } from "@/lib/maps/guidance";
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
    const subscription = services.location
      .watchPosition(guidance.updatePosition)
      .catch(() => setHasLostPosition(true));
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [services, guidance]);

  return { ...useStore(guidance.store), hasLostPosition };
}
