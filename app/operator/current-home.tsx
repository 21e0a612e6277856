import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { CardRow } from "@/components/ui/card-row";
import { Icon } from "@/components/ui/icon";
import { useNetworkType } from "@/hooks/use-network-type";
import { HOME_RADIUS_M } from "@/lib/operator/select-transport";
import { useRuntime } from "@/lib/runtime/context";
import type { Position } from "@/lib/services/location";

import { RetryRow } from "./retry-row";

/** The Wi-Fi network and position of this moment. Nothing is cached, since an older answer would save a wrong home. */
export function useCurrentHome(hasLocationAccess: boolean) {
  const { networkIdentity, location, network } = useRuntime().services;
  const options = { enabled: hasLocationAccess, gcTime: 0, retry: false };
  const wifiQuery = useQuery({
    ...options,
    queryKey: ["current-wifi-name"],
    queryFn: networkIdentity.getWifiName,
  });
  const positionQuery = useQuery({
    ...options,
    queryKey: ["current-position"],
    queryFn: location.getPosition,
  });
  const { refetch: refetchWifiName } = wifiQuery;
  useEffect(() => network.subscribe(() => void refetchWifiName()), [network, refetchWifiName]);

  const wifiName = useNetworkType() === "wifi" ? wifiQuery.data : null;
  const currentHome = wifiName && positionQuery.data ? { wifiName, position: positionQuery.data } : null;
  return { wifiQuery, positionQuery, currentHome };
}

const checkMark = <Icon name="check-circle" color="success" />;

export function NetworkRow({ query }: { query: UseQueryResult<string | null> }) {
  if (useNetworkType() !== "wifi") {
    return (
      <CardRow
        icon="wifi-off"
        tone="warning"
        title="Not on Wi-Fi"
        subtitle="Join your home network in system settings"
      />
    );
  }
  if (query.isPending) return <CardRow icon="wifi-find" title="Finding your network…" />;
  if (query.data)
    return <CardRow icon="wifi" title={query.data} subtitle="Connected now" trailing={checkMark} />;
  return (
    <RetryRow
      icon="wifi-find"
      title="Can’t see the network’s name"
      subtitle="Turn on precise location for Ringwell"
      onRetry={query.refetch}
    />
  );
}

export function PositionRow({ query }: { query: UseQueryResult<Position> }) {
  if (query.isPending) return <CardRow icon="location-searching" title="Finding your location…" />;
  if (query.data) {
    return (
      <CardRow
        icon="my-location"
        title="Your current location"
        subtitle={`And ${HOME_RADIUS_M} m around it`}
        trailing={checkMark}
      />
    );
  }
  return (
    <RetryRow
      icon="location-disabled"
      title="Can’t find your location"
      subtitle="Check that location is turned on"
      onRetry={query.refetch}
    />
  );
}
