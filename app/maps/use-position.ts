import { useQuery } from "@tanstack/react-query";
import pTimeout from "p-timeout";

import { usePermission } from "@/hooks/use-permission";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { useRuntime } from "@/lib/runtime/context";

const POSITION_QUERY_KEY = "directory-position";
const POSITION_TIMEOUT_MS = 8_000;
const POSITION_STALE_TIME_MS = 15_000;

/** The phone's position. It is absent without the permission, while it is read, and if it cannot be found. */
export function usePosition() {
  const { location } = useRuntime().services;
  const permission = usePermission("location");
  const query = useQuery({
    queryKey: [POSITION_QUERY_KEY],
    queryFn: () => pTimeout(location.getPosition(), POSITION_TIMEOUT_MS),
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
