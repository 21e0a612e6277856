import { expect, test, vi } from "vitest";

import { enqueueJob } from "../../src/jobs/job";
import { startWorker, WORKER_CONCURRENCY } from "../../src/jobs/worker";
import { startTestServer } from "../support/test-server";

const WAIT_OPTIONS = { timeout: 10_000 };

test("runs a short job while every worker for long jobs is busy", async () => {
  const { dependencies, database } = await startTestServer();
  let finishLongRuns;
  const longRun = new Promise((resolve) => (finishLongRuns = resolve));
  const longJob = { name: "long", isLongRunning: true, run: vi.fn(() => longRun) };
  const shortJob = { name: "short", run: vi.fn() };
  const worker = await startWorker(dependencies, [longJob, shortJob]);
  for (let index = 0; index < WORKER_CONCURRENCY; index += 1) await enqueueJob(database, longJob, {}, 1);
  await vi.waitFor(() => expect(longJob.run).toHaveBeenCalledTimes(WORKER_CONCURRENCY), WAIT_OPTIONS);

  await enqueueJob(database, shortJob, {}, 1);

  await vi
    .waitFor(() => expect(shortJob.run).toHaveBeenCalledOnce(), WAIT_OPTIONS)
    .finally(() => {
      finishLongRuns();
      return worker.stop();
    });
});
