import { Image } from "expo-image";

import { clampValue, listVisibleTiles } from "@/lib/maps/projection";
import type { MapSurfaceProps, TileAddress } from "@/lib/services/maps";

/** A bundled tile that is enlarged by more levels than this shows nothing useful. */
const MAX_ENLARGEMENT_LEVELS = 4;
/** Tiles are rather enlarged than reduced, which keeps their labels readable. */
const NEXT_LEVEL_MARGIN = 0.3;

function formatAddress({ z, x, y }: TileAddress): string {
  return `${z}/${x}/${y}`;
}

/** Draws the bundled tiles, which need no network, and the server's more detailed ones over them. */
export function TileLayer({
  camera,
  size,
  tileServer,
  tileBundle,
}: Pick<MapSurfaceProps, "camera" | "size" | "tileServer" | "tileBundle">) {
  const z = clampValue(Math.floor(camera.zoom + NEXT_LEVEL_MARGIN), tileServer.minZoom, tileServer.maxZoom);
  const bundledZ = Math.min(z, tileBundle?.maxZoom ?? -Infinity);

  const bundledTiles = (
    z - bundledZ <= MAX_ENLARGEMENT_LEVELS ? listVisibleTiles(camera, size, bundledZ) : []
  ).map(({ frame, ...address }) => {
    const key = formatAddress(address);
    return { key, frame, source: tileBundle?.findTile(key) };
  });
  // The next coarser level stays under the tiles, so that the map is not blank while a zoom loads them.
  const serverLevels = [z - 1, z].filter((level) => level > bundledZ && level >= tileServer.minZoom);
  const serverTiles = serverLevels
    .flatMap((level) => listVisibleTiles(camera, size, level))
    .map(({ frame, ...address }) => {
      const url = tileServer.urlTemplate.replace("{z}/{x}/{y}", formatAddress(address));
      // A new key makes a tile that failed offline load again.
      return { key: `${url} ${tileServer.isOffline}`, frame, source: url };
    });

  return [...bundledTiles, ...serverTiles].map(({ key, frame, source }) => (
    <Image
      key={key}
      source={source}
      alt=""
      cachePolicy="memory-disk"
      contentFit="fill"
      style={{ position: "absolute", ...frame }}
    />
  ));
}
