import { sql } from "drizzle-orm";
import type { JobHelpers } from "graphile-worker";

import type { QueryExecutor } from "../database/connection";
import type { Dependencies } from "../dependencies";

export interface Job {
  /** A graphile-worker task identifier: letters, digits and underscores. */
  name: string;
  /** A five-field cron expression in UTC, for a job that runs on a schedule. */
  schedule?: string;
  /** A job that can take hours. Such jobs have their own workers, so that they delay no other job. */
  isLongRunning?: boolean;
  run(dependencies: Dependencies, payload: unknown, helpers: JobHelpers): Promise<void>;
}

/** Queues `job`. In a transaction, it is queued on commit. */
export async function enqueueJob(executor: QueryExecutor, job: Job, payload: object, maxAttempts: number) {
  await executor.execute(
    sql`select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json, max_attempts => ${maxAttempts}::int)`,
  );
}
