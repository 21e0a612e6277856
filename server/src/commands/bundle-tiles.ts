import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";

import { z } from "zod";

import { OperatorError, runCommand } from "../config/operator-error";
import { readSettings } from "../config/settings";
import { resolveArgumentPath } from "../imports/argument-path";
import { mapsSettingsSchema } from "../maps/gateways";
import { bundleTiles } from "../maps/tiles/bundle";
import { openTileSource } from "../maps/tiles/open-tile-source";

const OUTPUT_DIRECTORY = fileURLToPath(new URL("../../../assets/map-tiles", import.meta.url));
const BYTES_PER_MEGABYTE = 1_000_000;

const argumentsSchema = z.object({
  positionals: z.tuple([z.string()]),
  values: z.strictObject({ "max-megabytes": z.coerce.number().positive().default(20) }),
});

await runCommand(async () => {
  const result = argumentsSchema.safeParse(
    parseArgs({ options: { "max-megabytes": { type: "string" } }, strict: false }),
  );
  if (!result.success) {
    throw new OperatorError(
      "Usage: npm run bundle:tiles -- TILE_DIRECTORY|FILE.pmtiles [--max-megabytes 20]",
    );
  }
  const { positionals, values } = result.data;

  const { MAP_ATTRIBUTION } = readSettings(mapsSettingsSchema, process.env);
  const source = openTileSource(resolveArgumentPath(positionals[0]), MAP_ATTRIBUTION);
  const { tileCount, byteCount, minZoom, maxZoom } = await bundleTiles(
    source,
    OUTPUT_DIRECTORY,
    values["max-megabytes"] * BYTES_PER_MEGABYTE,
  );
  const size = `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
  console.log(
    `Bundled ${tileCount} tiles of zoom ${minZoom} to ${maxZoom} (${size}) into ${OUTPUT_DIRECTORY}.`,
  );
});
