import { sql } from "drizzle-orm";
import { boolean, customType, doublePrecision, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { defineTimestamp } from "../database/columns";
import { buildUnitVector } from "./geography";

/** In byte order, one B-tree serves both `like 'prefix%'` and `order by`. */
const defineByteOrderedText = customType<{ data: string }>({ dataType: () => "text COLLATE ucs_basic" });

export const LISTING_FIELDS = ["name", "number", "category", "address", "lat", "lon"] as const;
export type ListingField = (typeof LISTING_FIELDS)[number];
export type EditableField = ListingField | "verified";

export const businesses = pgTable(
  "businesses",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    name: text("name").notNull(),
    /** `buildSearchName(name)`. */
    searchName: defineByteOrderedText("search_name").notNull(),
    /** `buildT9Name(name)`. */
    t9Name: defineByteOrderedText("t9_name").notNull(),
    /** E.164. Several businesses can share one number. */
    number: text("number").notNull(),
    category: text("category").notNull(),
    address: text("address").notNull(),
    lat: doublePrecision("lat").notNull(),
    lon: doublePrecision("lon").notNull(),
    verified: boolean("verified").notNull().default(false),
    /** Identifies the imported record, such as `osm:node/42`. Null for a listing that users added. */
    sourceKey: text("source_key").unique(),
    /** Fields that users or moderators have set. An import leaves them unchanged. */
    editedFields: text("edited_fields").array().$type<EditableField[]>().notNull().default([]),
    updatedAt: defineTimestamp("updated_at").notNull(),
  },
  (table) => [
    index("businesses_number_index").on(table.number.op("text_pattern_ops")),
    index("businesses_category_index").on(table.category),
    // The last two columns let a search filter rows in name order without reading the table.
    index("businesses_name_index").on(table.searchName, table.id, table.category, table.number),
    index("businesses_name_trigram_index").using("gin", table.searchName.op("gin_trgm_ops")),
    index("businesses_t9_name_index").on(table.t9Name, table.id, table.category, table.number),
    index("businesses_t9_name_trigram_index").using("gin", table.t9Name.op("gin_trgm_ops")),
    index("businesses_number_trigram_index").using("gin", table.number.op("gin_trgm_ops")),
    index("businesses_position_index").using("gist", buildUnitVector(sql`lat`, sql`lon`)),
  ],
);

/** The distinct words of names and categories, against which typos are corrected. */
export const businessWords = pgTable(
  "business_words",
  {
    word: text("word").primaryKey(),
    /** `listDeletions(word)`. */
    deletions: text("deletions").array().notNull(),
  },
  (table) => [index("business_words_deletions_index").using("gin", table.deletions)],
);

export type Business = typeof businesses.$inferSelect;
export type Listing = Pick<Business, ListingField>;
