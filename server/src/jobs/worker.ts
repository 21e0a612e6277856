import { Logger, parseCronItems, run, type Runner, type RunnerOptions, type Task } from "graphile-worker";

import type { Dependencies } from "../dependencies";
import type { Job } from "./job";

const WORKER_CONCURRENCY = 3;

export function createWorkerOptions(dependencies: Dependencies, jobs: Job[]): RunnerOptions {
  function createTask(job: Job): Task {
    return async (payload, helpers) => {
      try {
        await job.run(dependencies, payload, helpers);
      } catch (error) {
        dependencies.logger.error({ error, job: job.name }, "Job failed");
        // graphile-worker stores the message, and the original one can quote phone numbers.
        throw new Error(`Job ${job.name} failed; see the server log`);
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

/** Runs queued and scheduled jobs. With several instances, each job runs on one of them. */
export function startWorker(dependencies: Dependencies, jobs: Job[]): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []));
  return run({
    ...createWorkerOptions(dependencies, jobs),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}
