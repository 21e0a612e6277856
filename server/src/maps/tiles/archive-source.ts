import { createReadStream } from "node:fs";
import { arrayBuffer } from "node:stream/consumers";

import { PMTiles, TileType } from "pmtiles";

import { OperatorError } from "../../config/operator-error";
import type { ListableTileSource } from "./tile-source";

/** Returns the column and row of the Web Mercator tile that holds a point. */
function locateTile(lat: number, lon: number, zoom: number) {
  const tileCount = 2 ** zoom;
  const convertToIndex = (fraction: number) =>
    Math.min(tileCount - 1, Math.max(0, Math.floor(fraction * tileCount)));
  return {
    x: convertToIndex((lon + 180) / 360),
    y: convertToIndex((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2),
  };
}

/** Reads a PMTiles archive of PNG tiles. */
export function openTileArchive(path: string, attribution: string): ListableTileSource {
  const archive = new PMTiles({
    getKey: () => path,
    getBytes: async (start, length) => ({
      data: await arrayBuffer(createReadStream(path, { start, end: start + length - 1 })),
    }),
  });

  async function readHeader() {
    const header = await archive.getHeader().catch(() => undefined);
    if (header?.tileType === TileType.Png) return header;
    throw new OperatorError(`${path} is not a PMTiles archive of PNG tiles.`);
  }

  return {
    async getInfo() {
      const { minZoom, maxZoom } = await readHeader();
      return { attribution, minZoom, maxZoom };
    },
    async readTile({ z, x, y }) {
      await readHeader();
      const tile = await archive.getZxy(z, x, y);
      return tile && Buffer.from(tile.data);
    },
    async *listAddresses(z) {
      const { minLat, minLon, maxLat, maxLon } = await readHeader();
      const first = locateTile(maxLat, minLon, z);
      const last = locateTile(minLat, maxLon, z);
      for (let x = first.x; x <= last.x; x += 1) {
        for (let y = first.y; y <= last.y; y += 1) yield { z, x, y };
      }
    },
  };
}
