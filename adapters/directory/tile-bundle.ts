import { mapInfoSchema } from "@/lib/maps/map-info";
import type { TileBundle } from "@/lib/services/maps";

const INFO_KEY = "./map.json";

/** Metro includes whatever `npm run bundle:tiles` has written, which is nothing in a fresh clone. */
const bundledFiles = require.context("../../assets/map-tiles", true, /\.(png|json)$/);

/** It runs at every start, also for a ringing call, so a tile's module is evaluated only when it is drawn. */
export function loadTileBundle(): TileBundle | null {
  const keys = new Set(bundledFiles.keys());
  if (!keys.delete(INFO_KEY)) return null;

  const addresses = [...keys].map((key) => key.slice("./".length, -".png".length));
  return {
    info: mapInfoSchema.parse(bundledFiles(INFO_KEY)),
    maxZoom: Math.max(...addresses.map((address) => parseInt(address, 10))),
    addresses,
    findTile(address) {
      const key = `./${address}.png`;
      return keys.has(key) ? bundledFiles<number>(key) : undefined;
    },
  };
}
