import { pgTable, text } from "drizzle-orm/pg-core";

import { defineTimestamp } from "../database/columns";

/** The worker pools that are running. */
export const workerHeartbeats = pgTable("worker_heartbeats", {
  /** graphile-worker's pool ID, which it stores in `locked_by` of each job that the pool runs. */
  poolId: text("pool_id").primaryKey(),
  /** On the database's clock, since the clocks of instances can differ. */
  recordedAt: defineTimestamp("recorded_at").notNull(),
});
