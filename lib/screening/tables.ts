import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

export type ListName = "blockedNumbers" | "blockedPrefixes" | "allowedNumbers";

export const listEntries = sqliteTable(
  "list_entries",
  {
    list: text("list").$type<ListName>().notNull(),
    number: text("number").notNull(),
    addedAt: integer("added_at").notNull(),
  },
  (table) => [primaryKey({ columns: [table.list, table.number] })],
);
