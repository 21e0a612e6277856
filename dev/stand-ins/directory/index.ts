import { loadTileBundle } from "@/adapters/directory/tile-bundle";
import type { Fakes } from "@/dev/fakes/fakes";
import type { DirectoryServices } from "@/lib/services/directory-services";

export function createDirectoryStandIns(fakes: Fakes): Partial<DirectoryServices> {
  return { maps: { ...fakes.maps, tileBundle: loadTileBundle() } };
}
