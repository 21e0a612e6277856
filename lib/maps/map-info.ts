import { queryOptions } from "@tanstack/react-query";
import { z } from "zod/v3";

import { readData } from "@/lib/api/client";
import type { Core } from "@/lib/runtime/core";
import { loadPersistedStore } from "@/lib/storage/persisted-store";

const MAP_INFO_STALE_TIME_MS = 3_600_000;

export const mapInfoSchema = z.object({ attribution: z.string(), minZoom: z.number(), maxZoom: z.number() });

/** Keeps the server's last description of its map, so that cached tiles have their credit offline. */
export async function loadMapInfo({ api, services }: Core) {
  const storedSchema = z.object({ info: mapInfoSchema.nullable().catch(null) });
  const store = await loadPersistedStore(services.storage, "map-info", storedSchema);
  const refreshOptions = queryOptions({
    queryKey: ["map-info"],
    async queryFn() {
      const info = await readData(api.GET("/map"));
      await store.save({ info });
      return info;
    },
    staleTime: MAP_INFO_STALE_TIME_MS,
  });
  return { store, refreshOptions };
}
