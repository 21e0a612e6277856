import { useQuery } from "@tanstack/react-query";

import { usePermission } from "@/hooks/use-permission";
import { useRuntime } from "@/lib/runtime/context";
import type { LocationService, Position } from "@/lib/services/location";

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
    queryKey: ["directory-position"],
    queryFn: () => readPosition(location),
    enabled: permission.isGranted,
    staleTime: POSITION_STALE_TIME_MS,
    retry: false,
  });
  return {
    position: permission.isGranted ? query.data : undefined,
    isLocating: permission.isGranted && query.isPending,
    permission,
    refreshPosition: () => void (permission.isGranted && query.refetch()),
  };
}
