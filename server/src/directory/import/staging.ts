import { Readable } from "node:stream";

import type { PoolClient } from "pg";
import type { z } from "zod";

import { copyRows, type CopyValue } from "../../imports/copy";
import { InvalidRowError } from "../../imports/csv-rows";
import { buildT9Name } from "../search/t9";
import { buildSearchName } from "../search/words";

/** A business as a file describes it. Null leaves the stored value unchanged. */
export interface ImportedBusiness {
  sourceKey: string;
  name: string;
  /** E.164. */
  number: string;
  category: string | null;
  address: string | null;
  /** Null until the position of an OpenStreetMap outline is resolved. */
  lat: number | null;
  lon: number | null;
  verified: boolean | null;
}

export async function appendRows(client: PoolClient, tableName: string, rows: CopyValue[][]): Promise<void> {
  if (rows.length > 0) await copyRows(client, tableName, Readable.from([rows]));
}

/** The whole file is staged first, so a file that turns out to be damaged changes nothing. */
export async function stageBusinesses(client: PoolClient, batches: AsyncIterable<ImportedBusiness[]>) {
  await client.query(`
    create temporary table staged_businesses (
      row_index integer not null, source_key text not null, name text, search_name text, t9_name text,
      number text, category text, address text, lat float8, lon float8, verified boolean)`);

  let rowCount = 0;
  for await (const batch of batches) {
    const rows = batch.map(({ sourceKey, name, number, category, address, lat, lon, verified }, index) => {
      return [
        rowCount + index,
        sourceKey,
        name,
        buildSearchName(name),
        buildT9Name(name),
        number,
        category,
        address,
        lat,
        lon,
        verified,
      ];
    });
    await appendRows(client, "staged_businesses", rows);
    rowCount += rows.length;
  }
  await client.query("create index on staged_businesses (row_index); analyze staged_businesses");
  return rowCount;
}

/** Parses one field of a record, or throws InvalidRowError. */
export function parseField<Schema extends z.ZodType>(
  field: string,
  schema: Schema,
  text: string,
): z.output<Schema> {
  const result = schema.safeParse(text);
  if (result.success) return result.data;
  if (text === "") throw new InvalidRowError(`${field} is empty`);
  throw new InvalidRowError(
    `${field} ${JSON.stringify(text.slice(0, 100))}: ${result.error.issues[0]?.message}`,
  );
}
