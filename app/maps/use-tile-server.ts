import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useNetworkType } from "@/hooks/use-network-type";
import { useRuntime } from "@/lib/runtime/context";
import type { TileServer } from "@/lib/services/maps";
import { joinDetails } from "@/lib/text/format";

const DEFAULT_ZOOM_RANGE = { minZoom: 0, maxZoom: 18 };

export function useTileServer(): TileServer {
  const { services, directory } = useRuntime();
  const isOffline = useNetworkType() === "none";
  useQuery(directory.mapInfo.refreshOptions);
  const storedInfo = useStore(directory.mapInfo.store, (state) => state.info);
  const bundledInfo = services.maps.tileBundle?.info;
  return {
    ...(storedInfo ?? bundledInfo ?? DEFAULT_ZOOM_RANGE),
    // An older app can hold tiles from another source than the server's.
    attribution: joinDetails(...new Set([storedInfo?.attribution, bundledInfo?.attribution])),
    urlTemplate: `${services.config.apiUrl}/tiles/{z}/{x}/{y}.png`,
    isOffline,
  };
}
