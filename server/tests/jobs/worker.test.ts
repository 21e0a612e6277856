import { expect, onTestFinished, test, vi } from "vitest";

import { enqueueJob } from "../../src/jobs/job";
import { startWorker, WORKER_CONCURRENCY } from "../../src/jobs/worker";
import { startTestServer } from "../support/test-server";

test("runs a short job while every worker for long jobs is busy", async () => {
  const { dependencies, database } = await startTestServer();
  let finishLongRuns;
  const longRun = new Promise((resolve) => (finishLongRuns = resolve));
  const longJob = { name: "long", isLongRunning: true, run: vi.fn(() => longRun) };
  const shortJob = { name: "short", run: vi.fn() };
  const worker = await startWorker(dependencies, [longJob, shortJob]);
  onTestFinished(() => {
    finishLongRuns();
    return worker.stop();
  });
  for (let index = 0; index < WORKER_CONCURRENCY; index += 1) await enqueueJob(database, longJob, {}, 1);
  await expect.poll(() => longJob.run).toHaveBeenCalledTimes(WORKER_CONCURRENCY);

  await enqueueJob(database, shortJob, {}, 1);

  await expect.poll(() => shortJob.run).toHaveBeenCalledOnce();
});
