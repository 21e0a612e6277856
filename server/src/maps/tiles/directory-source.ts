import { readdirSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";

import { OperatorError } from "../../config/operator-error";
import type { ListableTileSource } from "./tile-source";

function listIndexes(directory: string, namePattern = /^\d+$/): number[] {
  return readdirSync(directory)
    .filter((name) => namePattern.test(name))
    .map((name) => parseInt(name, 10));
}

/** Reads `{z}/{x}/{y}.png` under `directory`. */
export function openTileDirectory(directory: string, attribution: string): ListableTileSource {
  const zooms = listIndexes(directory);
  if (zooms.length === 0) throw new OperatorError(`${directory} holds no tiles named {z}/{x}/{y}.png.`);

  return {
    getInfo: async () => ({ attribution, minZoom: Math.min(...zooms), maxZoom: Math.max(...zooms) }),
    readTile: ({ z, x, y }) =>
      readFile(join(directory, `${z}/${x}/${y}.png`)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === "ENOENT") return undefined;
        throw error;
      }),
    async *listAddresses(z) {
      if (!zooms.includes(z)) return;
      for (const x of listIndexes(join(directory, `${z}`))) {
        for (const y of listIndexes(join(directory, `${z}/${x}`), /^\d+\.png$/)) yield { z, x, y };
      }
    },
  };
}
