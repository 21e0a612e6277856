import { useQuery } from "@tanstack/react-query";

import { usePermission } from "@/hooks/use-permission";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { useRuntime } from "@/lib/runtime/context";
import type { LocationService, Position } from "@/lib/services/location";

const POSITION_QUERY_KEY = "directory-position";
const POSITION_TIMEOUT_MS = 8_000;
const POSITION_STALE_TIME_MS = 15_000;

function readPosition(location: LocationService): Promise<Position> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    location
      .getPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** The phone's position. It is absent without the permission, while it is read, and if it cannot be found. */
export function usePosition() {
  const { location } = useRuntime().services;
  const permission = usePermission("location");
  const query = useQuery({
    queryKey: [POSITION_QUERY_KEY],
    queryFn: () => readPosition(location),
    enabled: permission.isGranted,
    staleTime: POSITION_STALE_TIME_MS,
    retry: false,
  });
  useRefetchOnFocus(POSITION_QUERY_KEY, POSITION_STALE_TIME_MS);
  return {
    // After a failed read, `query.data` is an earlier position, which can be far away.
    position: permission.isGranted && !query.isError ? query.data : undefined,
    isLocating: permission.isGranted && query.isPending,
    permission,
    refreshPosition: () => void (permission.isGranted && query.refetch()),
  };
}
