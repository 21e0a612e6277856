import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { SpamCategory } from "@/lib/api/types";

/** The reports made on this phone. They label calls here whether or not the server has them. */
export const ownReports = sqliteTable("own_reports", {
  number: text("number").primaryKey(),
  /** Null for a guest's report, until the next user to sign in takes it. */
  userId: text("user_id"),
  category: text("category").$type<SpamCategory>().notNull(),
  note: text("note").notNull(),
  createdAt: integer("created_at").notNull(),
});

export type OwnReport = typeof ownReports.$inferSelect;
