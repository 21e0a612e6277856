import type { CountryCode } from "libphonenumber-js/max";

import type { Database } from "../../database/connection";
import { getOnlyRow } from "../../database/rows";
import type { ImportReporter } from "../../imports/reporter";
import { stageCsvFile } from "./csv-source";
import { mergeStagedBusinesses } from "./merge";
import { stageOsmFile } from "./osm-source";

interface ImportOptions {
  /** An OpenStreetMap extract if it ends in `.pbf`, otherwise a CSV file. */
  path: string;
  homeRegion: CountryCode;
  now: Date;
  reporter: ImportReporter;
}

export async function importBusinesses(
  database: Database,
  { path, homeRegion, now, reporter }: ImportOptions,
) {
  const stageFile = path.toLowerCase().endsWith(".pbf") ? stageOsmFile : stageCsvFile;
  const client = await database.$client.connect();
  try {
    const { rowCount, skippedCount } = await stageFile(client, path, homeRegion, reporter);
    const { addedCount, updatedCount } = await mergeStagedBusinesses(client, rowCount, now, reporter);
    // Searches read the name index without the table only once the visibility map is current.
    if (addedCount + updatedCount > 0) await client.query("vacuum analyze businesses, business_words");

    const staged = await client.query<{ count: number }>("select count(*)::int from staged_businesses");
    const unchangedCount = getOnlyRow(staged.rows).count - addedCount - updatedCount;
    return { addedCount, updatedCount, unchangedCount, skippedCount };
  } finally {
    // Destroying the connection drops its temporary tables.
    client.release(true);
  }
}
