import { mkdir, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

import { OperatorError } from "../../config/operator-error";
import { MAX_ZOOM, type ListableTileSource } from "./tile-source";

/** Each tile becomes a module of the app's bundle, so their number is limited as well as their size. */
const MAX_TILE_COUNT = 2_000;

interface TileFile {
  path: string;
  data: Buffer;
}

function countBytes(files: TileFile[]): number {
  return files.reduce((total, { data }) => total + data.length, 0);
}

/** Returns the tiles of one zoom level, or `undefined` as soon as they exceed a limit. */
async function readLevel(
  source: ListableTileSource,
  zoom: number,
  maxByteCount: number,
  maxTileCount: number,
) {
  const files: TileFile[] = [];
  let byteCount = 0;
  for await (const address of source.listAddresses(zoom)) {
    const data = await source.readTile(address);
    if (!data) continue;
    files.push({ path: `${address.z}/${address.x}/${address.y}.png`, data });
    byteCount += data.length;
    if (byteCount > maxByteCount || files.length > maxTileCount) return undefined;
  }
  return files;
}

/** Replaces the tiles in `outputDirectory` with as many whole zoom levels of `source` as fit, lowest first. */
export async function bundleTiles(source: ListableTileSource, outputDirectory: string, maxByteCount: number) {
  const info = await source.getInfo();
  const files: TileFile[] = [];
  let maxZoom = info.minZoom - 1;
  while (maxZoom < info.maxZoom) {
    const level = await readLevel(
      source,
      maxZoom + 1,
      maxByteCount - countBytes(files),
      MAX_TILE_COUNT - files.length,
    );
    if (!level) break;
    files.push(...level);
    maxZoom += 1;
  }
  if (files.length === 0) {
    throw new OperatorError(
      `Zoom ${info.minZoom} has no PNG tiles, or more than ${MAX_TILE_COUNT} tiles or ${maxByteCount} bytes.`,
    );
  }

  for (let zoom = 0; zoom <= MAX_ZOOM; zoom += 1) {
    await rm(join(outputDirectory, `${zoom}`), { recursive: true, force: true });
  }
  for (const { path, data } of files) {
    await mkdir(dirname(join(outputDirectory, path)), { recursive: true });
    await writeFile(join(outputDirectory, path), data);
  }
  await writeFile(join(outputDirectory, "map.json"), JSON.stringify(info));
  return { tileCount: files.length, byteCount: countBytes(files), minZoom: info.minZoom, maxZoom };
}
