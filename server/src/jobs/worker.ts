import { EventEmitter } from "node:events";
import { setTimeout } from "node:timers/promises";

import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type Task,
  type WorkerPool,
} from "graphile-worker";

import { isDatabaseAvailable, type Database } from "../database/connection";
import type { Dependencies } from "../dependencies";
import { startHeartbeat } from "./heartbeat";
import type { Job } from "./job";

export const WORKER_CONCURRENCY = 3;
const DATABASE_RETRY_DELAY_MS = 1_000;

async function waitForDatabase(database: Database, signal: AbortSignal): Promise<void> {
  while (!signal.aborted && !(await isDatabaseAvailable(database))) await setTimeout(DATABASE_RETRY_DELAY_MS);
}

export function createWorkerOptions(dependencies: Dependencies, jobs: Job[]): RunnerOptions {
  function createTask(job: Job): Task {
    return async (payload, helpers) => {
      try {
        await job.run(dependencies, payload, helpers);
      } catch (error) {
        dependencies.logger.error({ error, job: job.name }, "Job failed");
        // graphile-worker stores the message, and the original one can quote phone numbers.
        throw new Error(`Job ${job.name} failed; see the server log`);
      } finally {
        // graphile-worker records the result next, and does not retry if the database is down.
        await waitForDatabase(dependencies.database, helpers.abortSignal);
      }
    };
  }

  return {
    pgPool: dependencies.database.$client,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => level === "error" && dependencies.logger.error(message)),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(job)])),
  };
}

/** A runner keeps one connection of the pool, to listen for new jobs. */
async function startRunner(dependencies: Dependencies, jobs: Job[]): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []));
  const events = new EventEmitter();
  events.once("pool:create", ({ workerPool }: { workerPool: WorkerPool }) => {
    const stopHeartbeat = startHeartbeat(dependencies, workerPool.id);
    workerPool.promise.then(stopHeartbeat, stopHeartbeat);
  });
  // graphile-worker never recovers from a failure of its first poll, so the start fails with it.
  const firstPoll = new Promise((resolve, reject) => {
    events.once("worker:getJob:empty", resolve).once("job:start", resolve);
    events.once("worker:getJob:error", ({ error }) => reject(error));
  });
  const startingRunner = run({
    ...createWorkerOptions(dependencies, jobs),
    events,
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
    // With batching, a failure to record a result stops the worker. Without, it is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  const [runner] = await Promise.all([startingRunner, firstPoll]);
  return runner;
}

/** Runs queued and scheduled jobs. With several instances, each job runs on one of them. */
export async function startWorker(
  dependencies: Dependencies,
  jobs: Job[],
): Promise<Pick<Runner, "promise" | "stop">> {
  const jobGroups = [jobs.filter((job) => !job.isLongRunning), jobs.filter((job) => job.isLongRunning)];
  const runners = await Promise.all(
    jobGroups.filter((group) => group.length > 0).map((group) => startRunner(dependencies, group)),
  );
  return {
    promise: Promise.race(runners.map(({ promise }) => promise)),
    stop: async () => void (await Promise.allSettled(runners.map((runner) => runner.stop()))),
  };
}
