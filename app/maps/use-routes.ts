import { useQuery } from "@tanstack/react-query";

import { getRouteQueryOptions } from "@/lib/maps/route";
import { useRuntime } from "@/lib/runtime/context";
import type { Position } from "@/lib/services/location";

/** Requests both travel modes, so that each one's time shows before it is chosen. */
export function useRoutes(origin: Position | undefined, destination: Position) {
  const { api } = useRuntime();
  const enabled = origin !== undefined;
  return {
    walking: useQuery({
      ...getRouteQueryOptions(api, origin ?? destination, destination, "walking"),
      enabled,
    }),
    driving: useQuery({
      ...getRouteQueryOptions(api, origin ?? destination, destination, "driving"),
      enabled,
    }),
  };
}
