import { fileURLToPath } from "node:url";

import type { Config } from "../../src/config/config";
import { createDirectoryStore } from "../../src/media/directory-store";
import type { MediaGateways } from "../../src/media/gateways";

/** Each database has its own directory, since the files belong to its rows. */
function getDevMediaDirectory({ databaseUrl }: Pick<Config, "databaseUrl">): string {
  return fileURLToPath(new URL(`../../.cache/media${new URL(databaseUrl).pathname}`, import.meta.url));
}

export function createMediaFakes(config: Config): MediaGateways {
  return { mediaStore: createDirectoryStore(getDevMediaDirectory(config)) };
}
