import { Image } from "expo-image";

import { clampValue, listVisibleTiles } from "@/lib/maps/projection";
import { useRuntime } from "@/lib/runtime/context";
import type { MapSurfaceProps } from "@/lib/services/maps";

/** A bundled tile that is enlarged by more levels than this shows nothing useful. */
const MAX_ENLARGEMENT_LEVELS = 4;
/** Tiles are rather enlarged than reduced, which keeps their labels readable. */
const NEXT_LEVEL_MARGIN = 0.3;

/** Draws the bundled tiles, which need no network, and the server's more detailed ones over them. */
export function TileLayer({
  camera,
  size,
  tileServer,
}: Pick<MapSurfaceProps, "camera" | "size" | "tileServer">) {
  const { tileBundle } = useRuntime().services.maps;
  const z = clampValue(Math.floor(camera.zoom + NEXT_LEVEL_MARGIN), tileServer.minZoom, tileServer.maxZoom);
  const bundledZ = Math.min(z, tileBundle?.maxZoom ?? -Infinity);

  const bundledTiles = (
    z - bundledZ <= MAX_ENLARGEMENT_LEVELS ? listVisibleTiles(camera, size, bundledZ) : []
  ).map(({ frame, ...address }) => {
    const key = `${address.z}/${address.x}/${address.y}`;
    return { key, frame, source: tileBundle?.tiles.get(key) };
  });
  const serverTiles = (z > bundledZ ? listVisibleTiles(camera, size, z) : []).map(({ frame, x, y }) => {
    const url = tileServer.urlTemplate.replace("{z}/{x}/{y}", `${z}/${x}/${y}`);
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
