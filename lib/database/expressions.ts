import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

/** `column in (values)` with one bound parameter, whatever the number of values. */
export function isAnyOf(column: SQLWrapper, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Matches `text` literally, ignoring ASCII case. */
export function containsText(column: SQLWrapper, text: string): SQL {
  return sql`instr(lower(${column}), lower(${text})) > 0`;
}
