import { integer, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { defineTimestamp } from "../database/columns";

export const userRole = pgEnum("user_role", ["user", "moderator"]);

export const users = pgTable("users", {
  id: uuid("id").primaryKey().defaultRandom(),
  /** The E.164 number that the user signs in with. */
  authSubject: text("auth_subject").notNull().unique(),
  displayName: text("display_name").notNull().default(""),
  role: userRole("role").notNull().default("user"),
  subscriberVerifiedAt: defineTimestamp("subscriber_verified_at"),
  /** Operators recycle numbers: anything addressed to the number before this time belongs to an earlier holder. */
  numberHeldSince: defineTimestamp("number_held_since").notNull(),
  lastActiveAt: defineTimestamp("last_active_at").notNull(),
  createdAt: defineTimestamp("created_at").notNull(),
});

export type User = typeof users.$inferSelect;

export const oneTimeCodes = pgTable("one_time_codes", {
  /** A keyed hash of the purpose and the number. */
  recipientHash: text("recipient_hash").primaryKey(),
  codeHash: text("code_hash").notNull(),
  attemptCount: integer("attempt_count").notNull(),
  expiresAt: defineTimestamp("expires_at").notNull(),
});
