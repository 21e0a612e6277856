import { createMapsGateways, type MapsGateways } from "../../src/maps/gateways";
import { createTownRouter } from "./town-router";
import { createTownTileSource } from "./town-tiles";

/** Serves the fictional town, unless ROUTING_GRAPH_DIRECTORY or MAP_TILES_PATH names real data. */
export function createMapsFakes(): MapsGateways {
  const { router = createTownRouter(), tileSource = createTownTileSource() } = createMapsGateways(
    process.env,
  );
  return { router, tileSource };
}
