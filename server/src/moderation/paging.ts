import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { z } from "zod";

import { decodeCursor, encodeCursor } from "../http/cursor";
import { timestampInputSchema } from "../http/schemas";

export const PAGE_SIZE = 25;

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

/** `rows` is the result of a query with a limit of `PAGE_SIZE + 1`. */
export function createPage<Row extends { id: string; createdAt: Date | string }>(rows: Row[]) {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? encodeCursor([lastItem.createdAt, lastItem.id]) : null };
}
