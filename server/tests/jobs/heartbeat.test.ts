import { fileURLToPath } from "node:url";

import { sql } from "drizzle-orm";
import { expect, onTestFinished, test, vi } from "vitest";

import { startServerProcess } from "../../dev/server-process";
import { unlockAbandonedJobs } from "../../src/jobs/heartbeat";
import { enqueueJob } from "../../src/jobs/job";
import { workerHeartbeats } from "../../src/jobs/tables";
import { startWorker } from "../../src/jobs/worker";
import { startTestServer } from "../support/test-server";

const INSTANCE_PATH = fileURLToPath(new URL("./endless-job-instance.ts", import.meta.url));
/** No job is unlocked in PostgreSQL's first 45 seconds, which a test can fall into. */
const RESUME_TIMEOUT_MS = 90_000;

async function countLockedJobs(database) {
  return (await database.execute(sql`select from graphile_worker.jobs where locked_by is not null`)).rowCount;
}

/** Starts another process, waits until it runs a job, and backdates the job's lock by a minute. */
async function startInstanceWithRunningJob() {
  const server = await startTestServer();
  const { database, dependencies } = server;
  const instance = await startServerProcess(["--import", "tsx", INSTANCE_PATH], {
    DATABASE_URL: dependencies.config.databaseUrl,
  });
  onTestFinished(() => instance.stopProcess("SIGKILL"));
  await enqueueJob(database, { name: "sample" }, {}, 2);
  await expect.poll(() => countLockedJobs(database)).toBe(1);
  await expect.poll(() => database.$count(workerHeartbeats)).toBe(1);
  await database.execute(
    sql`update graphile_worker._private_jobs set locked_at = now() - interval '1 minute'`,
  );
  return { ...server, instance };
}

test(
  "resumes a killed instance's job a minute after its last heartbeat",
  async () => {
    const { database, dependencies, instance } = await startInstanceWithRunningJob();
    await instance.stopProcess("SIGKILL");
    await database.update(workerHeartbeats).set({ recordedAt: sql`now() - interval '1 minute'` });
    const job = { name: "sample", run: vi.fn() };

    const worker = await startWorker(dependencies, [job]);
    onTestFinished(worker.stop);

    await expect.poll(() => job.run, { timeout: RESUME_TIMEOUT_MS }).toHaveBeenCalledOnce();
  },
  2 * RESUME_TIMEOUT_MS,
);

test("keeps a long job locked while its instance sends heartbeats", async () => {
  const { database } = await startInstanceWithRunningJob();

  await unlockAbandonedJobs(database);

  expect(await countLockedJobs(database)).toBe(1);
});
