import { statSync } from "node:fs";

import { OperatorError } from "../../config/operator-error";
import { openTileArchive } from "./archive-source";
import { openTileDirectory } from "./directory-source";
import type { ListableTileSource } from "./tile-source";

export function openTileSource(path: string, attribution: string): ListableTileSource {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (stats?.isDirectory()) return openTileDirectory(path, attribution);
  if (stats && path.endsWith(".pmtiles")) return openTileArchive(path, attribution);
  throw new OperatorError(`${path} is neither a directory of {z}/{x}/{y}.png tiles nor a .pmtiles archive.`);
}
