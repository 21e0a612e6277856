import type { Config } from "../../src/config/config";
import { createMapsGateways, type MapsGateways } from "../../src/maps/gateways";
import { createTownRouter } from "./town-router";
import { createTownTileSource } from "./town-tiles";

/** Serves the fictional town, unless ROUTING_GRAPH_DIRECTORY or MAP_TILES_PATH names real data. */
export async function createMapsFakes(_config: Config): Promise<MapsGateways> {
  const { router = createTownRouter(), tileSource = createTownTileSource() } = createMapsGateways(
    process.env,
  );
  return { router, tileSource };
}
