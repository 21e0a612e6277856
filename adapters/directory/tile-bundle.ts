import { mapInfoSchema } from "@/lib/maps/map-info";
import type { TileBundle } from "@/lib/services/maps";

const INFO_KEY = "./map.json";

/** Metro includes whatever `npm run bundle:tiles` has written, which is nothing in a fresh clone. */
const bundledFiles = require.context("../../assets/map-tiles", true, /\.(png|json)$/);

export function loadTileBundle(): TileBundle | null {
  const keys = bundledFiles.keys();
  if (!keys.includes(INFO_KEY)) return null;

  const tileKeys = keys.filter((key) => key !== INFO_KEY);
  const tiles = new Map(
    tileKeys.map((key) => [key.slice("./".length, -".png".length), bundledFiles<number>(key)]),
  );
  return {
    info: mapInfoSchema.parse(bundledFiles(INFO_KEY)),
    maxZoom: Math.max(...[...tiles.keys()].map((address) => parseInt(address, 10))),
    tiles,
  };
}
