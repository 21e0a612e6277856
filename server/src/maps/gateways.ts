import { z } from "zod";

import { readSettings, type Environment } from "../config/settings";
import { isRoutingGraph } from "./routing/graph";
import type { Router } from "./routing/router";
import { createValhallaRouter } from "./routing/valhalla-router";
import { openTileSource } from "./tiles/open-tile-source";
import type { TileSource } from "./tiles/tile-source";

export const mapsSettingsSchema = z.object({
  ROUTING_GRAPH_DIRECTORY: z
    .string()
    .refine(isRoutingGraph)
    .optional()
    .describe("a directory that npm run build:routing-graph wrote"),
  MAP_TILES_PATH: z
    .string()
    .optional()
    .describe("a directory of {z}/{x}/{y}.png tiles, or a .pmtiles archive"),
  MAP_ATTRIBUTION: z.string().default("© OpenStreetMap contributors").describe("the map data's credit"),
});

/** Each is absent unless it is configured. */
export interface MapsGateways {
  router: Router | undefined;
  tileSource: TileSource | undefined;
}

export function createMapsGateways(environment: Environment): MapsGateways {
  const { ROUTING_GRAPH_DIRECTORY, MAP_TILES_PATH, MAP_ATTRIBUTION } = readSettings(
    mapsSettingsSchema,
    environment,
  );
  return {
    router: ROUTING_GRAPH_DIRECTORY ? createValhallaRouter(ROUTING_GRAPH_DIRECTORY) : undefined,
    tileSource: MAP_TILES_PATH ? openTileSource(MAP_TILES_PATH, MAP_ATTRIBUTION) : undefined,
  };
}
