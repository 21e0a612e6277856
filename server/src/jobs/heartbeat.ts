import { lt, sql } from "drizzle-orm";

import type { Database } from "../database/connection";
import type { Dependencies } from "../dependencies";
import { workerHeartbeats } from "./tables";

const HEARTBEAT_INTERVAL_MS = 10_000;
const HEARTBEAT_TIMEOUT = sql`interval '45 seconds'`;

async function recordHeartbeat(database: Database, poolId: string): Promise<void> {
  const recordedAt = sql`now()`;
  await database
    .insert(workerHeartbeats)
    .values({ poolId, recordedAt })
    .onConflictDoUpdate({ target: workerHeartbeats.poolId, set: { recordedAt } });
}

/** Unlocks the jobs of pools that have no current heartbeat. graphile-worker alone would wait four hours. */
export async function unlockAbandonedJobs(database: Database): Promise<void> {
  const cutoffTime = sql`now() - ${HEARTBEAT_TIMEOUT}`;
  await database.delete(workerHeartbeats).where(lt(workerHeartbeats.recordedAt, cutoffTime));
  // A new pool, and every pool after a restart of PostgreSQL, gets the whole timeout for its first heartbeat.
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs
    where locked_at < ${cutoffTime} and pg_postmaster_start_time() < ${cutoffTime}
      and locked_by not in (select ${workerHeartbeats.poolId} from ${workerHeartbeats})`);
}

/** Keeps the jobs of `poolId` locked, and unlocks those of killed instances. Returns the function that stops it. */
export function startHeartbeat({ database, logger }: Dependencies, poolId: string): () => void {
  async function sendHeartbeat(): Promise<void> {
    try {
      await recordHeartbeat(database, poolId);
      await unlockAbandonedJobs(database);
    } catch (error) {
      logger.warn({ error }, "Worker heartbeat failed");
    }
  }

  void sendHeartbeat();
  const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}
