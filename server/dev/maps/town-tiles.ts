import sharp from "sharp";

import type { TileSource } from "../../src/maps/tiles/tile-source";
import { createTownRenderer } from "./town-svg";

const TOWN_MAP_INFO = { attribution: "Port Alder is a fictional town", minZoom: 13, maxZoom: 18 };

/** Draws each tile when it is requested. */
export function createTownTileSource(): TileSource {
  let renderTile: ReturnType<typeof createTownRenderer> | undefined;
  return {
    getInfo: async () => TOWN_MAP_INFO,
    async readTile(address) {
      if (address.z < TOWN_MAP_INFO.minZoom || address.z > TOWN_MAP_INFO.maxZoom) return undefined;
      renderTile ??= createTownRenderer();
      return sharp(Buffer.from(renderTile(address)))
        .png({ compressionLevel: 3 })
        .toBuffer();
    },
  };
}
