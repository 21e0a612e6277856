import { jsonb, pgTable, text } from "drizzle-orm/pg-core";

import { defineTimestamp } from "../database/columns";
import type { FeedContent } from "./parse-feed";

/** The last content read from each of the operator's feeds. */
export const todayFeeds = pgTable("today_feeds", {
  url: text("url").primaryKey(),
  content: jsonb("content").$type<FeedContent>().notNull(),
  fetchedAt: defineTimestamp("fetched_at").notNull(),
});
