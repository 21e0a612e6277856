import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useNetworkType } from "@/hooks/use-network-type";
import { useRuntime } from "@/lib/runtime/context";
import type { MapInfo, TileServer } from "@/lib/services/maps";

const UNKNOWN_MAP_INFO: MapInfo = { attribution: "", minZoom: 0, maxZoom: 18 };

export function useTileServer(): TileServer {
  const { services, directory } = useRuntime();
  const isOffline = useNetworkType() === "none";
  useQuery(directory.mapInfo.refreshOptions);
  const storedInfo = useStore(directory.mapInfo.store, (state) => state.info);
  return {
    ...(storedInfo ?? services.maps.tileBundle?.info ?? UNKNOWN_MAP_INFO),
    urlTemplate: `${services.config.apiUrl}/tiles/{z}/{x}/{y}.png`,
    isOffline,
  };
}
