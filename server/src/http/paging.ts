import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { z } from "zod";

import { decodeCursor, encodeCursor } from "./cursor";
import { timestampInputSchema } from "./schemas";

export const pageQuerySchema = z.object({ cursor: z.string().max(200).optional() });

const cursorSchema = z.tuple([timestampInputSchema, z.uuid()]);

/** Selects the rows after `cursor`: with `>` in a list that is oldest first, with `<` in one that is newest first. */
export function buildCursorCondition(
  table: { createdAt: SQLWrapper; id: SQLWrapper },
  operator: "<" | ">",
  cursor: string | undefined,
): SQL | undefined {
  if (!cursor) return undefined;
  return sql`(${table.createdAt}, ${table.id}) ${sql.raw(operator)} ${decodeCursor(cursorSchema, cursor)}`;
}

/** `rows` is the result of a query with a limit of `pageSize + 1`. */
export function createPage<Row extends { id: string; createdAt: Date | string }>(
  rows: Row[],
  pageSize: number,
) {
  const items = rows.slice(0, pageSize);
  const lastItem = rows.length > pageSize ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? encodeCursor([lastItem.createdAt, lastItem.id]) : null };
}
