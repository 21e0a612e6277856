import { sql, type SQL } from "drizzle-orm";

import type { QueryExecutor } from "../../database/connection";
import { buildUnitVector, type Coordinates } from "../geography";
import { businesses } from "../tables";

export interface SortPosition {
  sortKey: string | number;
  id: string;
}

/** An order in which an index returns businesses. Ties are ordered by ID. */
export interface SortOrder {
  sortKey: SQL;
  /** How many index entries can be filtered in about the time of a trigram lookup. */
  windowSize: number;
}

export const NAME_ORDER: SortOrder = { sortKey: sql`search_name`, windowSize: 6_000 };
export const T9_NAME_ORDER: SortOrder = { sortKey: sql`t9_name`, windowSize: 6_000 };

export function createDistanceOrder({ lat, lon }: Coordinates): SortOrder {
  const origin = buildUnitVector(sql`${lat}::float8`, sql`${lon}::float8`);
  return { sortKey: sql`(${buildUnitVector(sql`lat`, sql`lon`)} <-> ${origin})`, windowSize: 1_000 };
}

interface ScanOptions {
  order: SortOrder;
  /** Narrows the window itself. It must be a range of the order's index. */
  range?: SQL;
  condition: SQL;
  after?: SortPosition;
  limit: number;
}

/**
 * Returns the first `limit` matches in `order`. Each of the two possible plans is slow for some terms, and
 * PostgreSQL's estimates cannot tell which. So this first filters a bounded window of the ordered index, which
 * finds a common term at once. A term that fails there is rare enough to find every match and sort.
 */
export async function scanInOrder(
  executor: QueryExecutor,
  { order: { sortKey, windowSize }, range = sql`true`, condition, after, limit }: ScanOptions,
): Promise<SortPosition[]> {
  const isAfterCursor = after ? sql`(${sortKey}, id) > (${after.sortKey}, ${after.id})` : sql`true`;
  const selectFirstRows = async (source: SQL) => {
    const statement = sql`select sort_key as "sortKey", id from ${source} order by sort_key, id limit ${limit}`;
    return (await executor.execute<Pick<SortPosition, "sortKey" | "id">>(statement)).rows;
  };

  // The index does not order ties by ID, so both limits include them.
  const windowMatches = await selectFirstRows(sql`(
    select sort_key, id from (
      select ${sortKey} as sort_key, id, search_name, t9_name, category, number from ${businesses}
      where ${range} and ${isAfterCursor}
      order by sort_key fetch first (${windowSize}::int) rows with ties
    ) as ordered_window
    where ${condition} order by sort_key fetch first (${limit}::int) rows with ties
  ) as window_matches`);
  if (windowMatches.length === limit) return windowMatches;

  // `offset 0` keeps the planner from walking the whole ordered index.
  return selectFirstRows(sql`(
    select ${sortKey} as sort_key, id from ${businesses}
    where ${range} and ${condition} and ${isAfterCursor} offset 0
  ) as all_matches`);
}
