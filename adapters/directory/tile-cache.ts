import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";

import type { TileBundle } from "@/lib/services/maps";

/** react-native-maps reads and writes `{z}/{x}/{y}` here. The system may empty it when storage runs low. */
export const tileCacheDirectory = new Directory(Paths.cache, "map-tiles");

/** Copies the bundled tiles that the cache lacks into it, since react-native-maps cannot read assets. */
export async function seedTileCache({ tiles }: TileBundle): Promise<void> {
  for (const [address, assetModule] of tiles) {
    const cachedFile = new File(tileCacheDirectory, address);
    if (cachedFile.exists) continue;
    const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
    if (!localUri) continue;
    cachedFile.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(localUri).copy(cachedFile);
  }
}
