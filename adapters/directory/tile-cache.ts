import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";

import type { TileBundle } from "@/lib/services/maps";

/** react-native-maps reads and writes `{z}/{x}/{y}` here. The system may empty it when storage runs low. */
export const tileCacheDirectory = new Directory(Paths.cache, "map-tiles");

/**
 * In an Android release build, `Asset.fromModule` marks an image as downloaded, with a resource name for its
 * `localUri`. A new `Asset` is copied to a file instead.
 */
function extractAsset(assetModule: number): Promise<Asset> {
  const { name, type, hash, uri } = Asset.fromModule(assetModule);
  return new Asset({ name, type, hash, uri }).downloadAsync();
}

/** Copies the bundled tiles that the cache lacks into it, since react-native-maps cannot read assets. */
export async function seedTileCache({ addresses, findTile }: TileBundle): Promise<void> {
  for (const address of addresses) {
    const cachedFile = new File(tileCacheDirectory, address);
    const assetModule = cachedFile.exists ? undefined : findTile(address);
    if (assetModule === undefined) continue;
    const { localUri } = await extractAsset(assetModule);
    if (!localUri) continue;
    cachedFile.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(localUri).copy(cachedFile);
  }
}
