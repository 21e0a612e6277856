import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { SpamCategory } from "@/lib/api/types";

export type OutboxRequest =
  { kind: "report"; category: SpamCategory; note: string } | { kind: "withdrawal" } | { kind: "dispute" };

export const outboxRows = sqliteTable("outbox_rows", {
  sequence: integer("sequence").primaryKey({ autoIncrement: true }),
  idempotencyKey: text("idempotency_key").notNull(),
  /** Null for a guest's row, until the next user to sign in takes it. */
  userId: text("user_id"),
  number: text("number").notNull(),
  request: text("request", { mode: "json" }).$type<OutboxRequest>().notNull(),
  createdAt: integer("created_at").notNull(),
});

export type OutboxRow = typeof outboxRows.$inferSelect;
