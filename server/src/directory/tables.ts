import { boolean, doublePrecision, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { defineTimestamp } from "../database/columns";

export const businesses = pgTable(
  "businesses",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    name: text("name").notNull(),
    /** E.164. Several businesses can share one number. */
    number: text("number").notNull(),
    category: text("category").notNull(),
    address: text("address").notNull(),
    lat: doublePrecision("lat").notNull(),
    lon: doublePrecision("lon").notNull(),
    verified: boolean("verified").notNull().default(false),
    updatedAt: defineTimestamp("updated_at").notNull(),
  },
  (table) => [index("businesses_number_index").on(table.number)],
);
