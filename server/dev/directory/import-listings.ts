import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import type { Dependencies } from "../../src/dependencies";
import { importBusinesses } from "../../src/directory/import/import-businesses";
import { LISTING_FIELDS } from "../../src/directory/tables";
import { createImportReporter } from "../../src/imports/reporter";
import { runInTemporaryDirectory } from "../../src/media/temporary-directory";
import type { TownBusiness } from "./town-businesses";

const COLUMNS = [...LISTING_FIELDS, "verified"] as const;

export function formatListingsAsCsv(listings: TownBusiness[]): string {
  const rows = listings.map((listing) =>
    COLUMNS.map((column) => `"${String(listing[column]).replaceAll('"', '""')}"`),
  );
  return [COLUMNS, ...rows].map((cells) => `${cells.join()}\n`).join("");
}

/** Sends `listings` through the CSV importer, as North American numbers whatever HOME_REGION is. */
export async function importListings({ database, getCurrentTime }: Dependencies, listings: TownBusiness[]) {
  const reporter = createImportReporter({ log() {}, error() {} });
  return runInTemporaryDirectory(async (directory) => {
    const path = join(directory, "businesses.csv");
    await writeFile(path, formatListingsAsCsv(listings));
    return importBusinesses(database, { path, homeRegion: "US", now: getCurrentTime(), reporter });
  });
}
