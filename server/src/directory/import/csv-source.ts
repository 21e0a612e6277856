import type { CountryCode } from "libphonenumber-js/max";
import type { PoolClient } from "pg";
import { z } from "zod";

import { describeCsvLayout, detectCsvLayout } from "../../imports/csv-layout";
import { InvalidRowError, readCsvBatches, type CsvValues } from "../../imports/csv-rows";
import { requireNumberCell } from "../../imports/number-cell";
import type { ImportReporter } from "../../imports/reporter";
import { isNationalNumber } from "../national-number";
import { decimalTextSchema, latSchema, listingInputSchema, lonSchema } from "../schemas";
import { buildSearchName } from "../search/words";
import { parseField, stageBusinesses, type ImportedBusiness } from "./staging";

const HEADER_NAMES = {
  name: ["name", "business name", "business", "company", "company name"],
  number: ["number", "phone", "phone number", "telephone", "tel"],
  category: ["category", "type"],
  address: ["address", "street address"],
  lat: ["lat", "latitude"],
  lon: ["lon", "lng", "long", "longitude"],
  verified: ["verified"],
};
type Field = keyof typeof HEADER_NAMES;

/** A coordinate has no thousands separator, so a comma is a decimal point. */
const coordinateCellSchema = z
  .string()
  .overwrite((text) => text.replace(",", ".").replace("−", "-"))
  .pipe(decimalTextSchema);
const latCellSchema = coordinateCellSchema.pipe(latSchema);
const lonCellSchema = coordinateCellSchema.pipe(lonSchema);
const verifiedCellSchema = z.stringbool();

/** Four decimals are about 11 m. */
const KEY_DECIMAL_COUNT = 4;

function parseRow(values: CsvValues<Field>, homeRegion: CountryCode): ImportedBusiness {
  const { shape } = listingInputSchema;
  const name = parseField("name", shape.name, values.name);
  const number = requireNumberCell(values.number, homeRegion);
  if (!isNationalNumber(number, homeRegion)) {
    throw new InvalidRowError(`number ${number} is not a national number (HOME_REGION is ${homeRegion})`);
  }
  const lat = parseField("lat", latCellSchema, values.lat);
  const lon = parseField("lon", lonCellSchema, values.lon);
  if (lat === 0 && lon === 0) throw new InvalidRowError("lat and lon are both 0");

  const position = [lat, lon].map((degrees) => degrees.toFixed(KEY_DECIMAL_COUNT)).join();
  return {
    sourceKey: `csv:${number};${position};${buildSearchName(name)}`,
    name,
    number,
    category: values.category ? parseField("category", shape.category, values.category) : null,
    address: values.address ? parseField("address", shape.address, values.address) : null,
    lat,
    lon,
    verified: values.verified ? parseField("verified", verifiedCellSchema, values.verified) : null,
  };
}

/**
 * A row has no ID, so its key is its number, position and name. When one of the three changes, the row takes
 * over the nearby listing that has the other two, provided that the file no longer holds that listing and that
 * neither has a second candidate.
 */
async function adoptChangedListings(client: PoolClient): Promise<void> {
  await client.query(`
    with new_rows as (
      select source_key, lat, lon from staged_businesses as staged
      where not exists (select from businesses where source_key = staged.source_key)
    ), absent_listings as (
      select source_key, lat, lon from businesses
      where source_key like 'csv:%' and exists (select from new_rows)
        and not exists (select from staged_businesses where source_key = businesses.source_key)
    ), key_part_pairs (first_part, second_part) as (
      values (1, 2), (1, 3), (2, 3)
    ), candidates as (
      select added.source_key as new_key, absent.source_key as old_key,
        count(*) over (partition by added.source_key) as listing_count,
        count(*) over (partition by absent.source_key) as row_count
      from (select *, (split_part(source_key, ';', first_part) || split_part(source_key, ';', second_part))
        as shared_parts from new_rows, key_part_pairs) as added
      join (select *, (split_part(source_key, ';', first_part) || split_part(source_key, ';', second_part))
        as shared_parts from absent_listings, key_part_pairs) as absent using (shared_parts)
      where abs(added.lat - absent.lat) < 0.05 and abs(added.lon - absent.lon) < 0.05
    )
    update businesses set source_key = new_key from candidates
    where source_key = old_key and listing_count = 1 and row_count = 1`);
}

/** Stages the file's rows, and returns the counts of staged and skipped rows. */
export async function stageCsvFile(
  client: PoolClient,
  path: string,
  homeRegion: CountryCode,
  reporter: ImportReporter,
) {
  const layout = await detectCsvLayout(path, {
    headerNames: HEADER_NAMES,
    requiredFields: ["name", "number", "lat", "lon"],
  });
  reporter.reportMessage(describeCsvLayout(layout));
  const batches = readCsvBatches(layout, (values) => parseRow(values, homeRegion), reporter);
  const rowCount = await stageBusinesses(client, batches);

  const { rows: duplicates } = await client.query<{ name: string }>(`
    delete from staged_businesses where row_index in (
      select unnest((array_agg(row_index order by row_index))[2:]) from staged_businesses
      group by source_key having count(*) > 1)
    returning name`);
  for (const { name } of duplicates) {
    reporter.reportMessage(
      `Skipped ${JSON.stringify(name)}: an earlier row has its name, number and position`,
    );
  }
  await adoptChangedListings(client);
  return { rowCount, skippedCount: reporter.skippedRowCount + duplicates.length };
}
