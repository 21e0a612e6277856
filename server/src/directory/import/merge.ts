import { drizzle } from "drizzle-orm/node-postgres";
import type { PoolClient } from "pg";

import type { ImportReporter } from "../../imports/reporter";
import { FALLBACK_CATEGORY } from "../categories";
import { addVocabulary } from "../search/spelling";
import { splitWords } from "../search/words";
import type { EditableField } from "../tables";

const BATCH_SIZE = 1_000;

function mergeColumn(field: EditableField, column: string = field): string {
  return `case when '${field}' = any(stored.edited_fields) then stored.${column}
    else coalesce(staged.${column}, stored.${column}) end`;
}

/** Unless the file says otherwise, a listing stays verified only while it keeps its name and number. */
const KEEPS_VERIFICATION = `stored.verified and stored.search_name = ${mergeColumn("name", "search_name")}
  and stored.number = ${mergeColumn("number")}`;

const MERGED_COLUMNS = {
  name: mergeColumn("name"),
  search_name: mergeColumn("name", "search_name"),
  t9_name: mergeColumn("name", "t9_name"),
  number: mergeColumn("number"),
  category: mergeColumn("category"),
  address: mergeColumn("address"),
  lat: mergeColumn("lat"),
  lon: mergeColumn("lon"),
  verified: `case when 'verified' = any(stored.edited_fields) or staged.verified is null
    then ${KEEPS_VERIFICATION} else staged.verified end`,
};
const COLUMN_NAMES = Object.keys(MERGED_COLUMNS);
const MERGED_VALUES = Object.values(MERGED_COLUMNS).join(", ");

const UPDATE_STATEMENT = `
  update businesses as stored set (${COLUMN_NAMES.join(", ")}, updated_at) = (${MERGED_VALUES}, $3)
  from staged_businesses as staged
  where staged.row_index between $1 and $2 and stored.source_key = staged.source_key
    and (${COLUMN_NAMES.map((name) => `stored.${name}`).join(", ")}) is distinct from (${MERGED_VALUES})
  returning stored.search_name || ' ' || stored.category as text`;

/** Rows are shuffled, because positions that arrive in order make the GiST index split badly. */
const INSERT_STATEMENT = `
  insert into businesses (source_key, ${COLUMN_NAMES.join(", ")}, updated_at)
  select source_key, name, search_name, t9_name, number, coalesce(category, '${FALLBACK_CATEGORY}'),
    coalesce(address, ''), lat, lon, coalesce(verified, false), $3
  from staged_businesses where row_index between $1 and $2 order by md5(source_key)
  on conflict (source_key) do nothing
  returning search_name || ' ' || category as text`;

/** Merges the staged rows into `businesses` in short transactions, so that edits can go on meanwhile. */
export async function mergeStagedBusinesses(
  client: PoolClient,
  rowCount: number,
  now: Date,
  reporter: ImportReporter,
) {
  const counts = { addedCount: 0, updatedCount: 0 };
  for (let firstIndex = 0; firstIndex < rowCount; firstIndex += BATCH_SIZE) {
    const values = [firstIndex, firstIndex + BATCH_SIZE - 1, now];
    await drizzle(client).transaction(async (transaction) => {
      const updated = await client.query<{ text: string }>(UPDATE_STATEMENT, values);
      const added = await client.query<{ text: string }>(INSERT_STATEMENT, values);
      await addVocabulary(
        transaction,
        [...updated.rows, ...added.rows].flatMap((row) => splitWords(row.text)),
      );
      counts.updatedCount += updated.rows.length;
      counts.addedCount += added.rows.length;
    });
    reporter.reportProgress("Businesses stored", Math.min(firstIndex + BATCH_SIZE, rowCount));
  }
  return counts;
}
