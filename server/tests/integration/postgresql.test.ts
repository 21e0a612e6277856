import { execFile } from "node:child_process";
import { once } from "node:events";
import { promisify } from "node:util";

import { sql } from "drizzle-orm";
import { expect, onTestFinished, test, vi } from "vitest";

import { createDatabaseIfMissing } from "../../dev/databases";
import { createMigratedDatabase } from "../../dev/dependencies";
import { seedDatabase } from "../../dev/seed";
import { enqueueJob } from "../../src/jobs/job";
import { startWorker } from "../../src/jobs/worker";
import { reportSubmissions } from "../../src/reputation/tables";
import { startServerWithActiveUser } from "../account/support";
import { createValidInput } from "../security/inputs";
import { operations, sendRequest } from "../security/openapi";
import { importText } from "../support/complaints";
import { readAllRows } from "../support/database-rows";
import { expectProblem } from "../support/problems";
import { reportThroughFault } from "../support/report-writer";
import { getReputation, reportAsNewUsers, SPAM_NUMBER } from "../support/reports";
import { startTestCluster } from "../support/test-cluster";
import { startTestServer } from "../support/test-server";

async function startServerOnOwnCluster() {
  const cluster = await startTestCluster();
  const databaseUrl = cluster.getDatabaseUrl("ringwell");
  await createMigratedDatabase(databaseUrl);
  const server = await startTestServer({ environment: { DATABASE_URL: databaseUrl, LOG_LEVEL: "silent" } });

  async function restartCluster() {
    await cluster.crashCluster();
    await cluster.startCluster();
  }
  return { cluster, server, restartCluster };
}

test("keeps every acknowledged report, once, through a crash of PostgreSQL", async () => {
  const { server, restartCluster } = await startServerOnOwnCluster();
  const users = await Promise.all(Array.from({ length: 200 }, () => server.createUser()));

  const failures = await reportThroughFault(users, () => server.url, restartCluster);

  expect(new Set(failures)).toEqual(new Set([503]));
  expect((await getReputation(server)).reportCount).toBe(users.length);
  expect(await server.database.$count(reportSubmissions)).toBe(users.length);
  expect(server.database.$client.idleCount).toBe(server.database.$client.totalCount);
});

test("is live and not ready while PostgreSQL is down", async () => {
  const { cluster, server } = await startServerOnOwnCluster();

  await cluster.crashCluster();
  const [liveness, readiness] = [await server.guest.get("/health/live"), await server.guest.get("/health")];
  await cluster.startCluster();

  expect(liveness.status).toBe(200);
  expectProblem(readiness, 503, "database_unavailable");
  expect((await server.guest.get("/health")).status).toBe(200);
});

test("resumes events after PostgreSQL restarts", async () => {
  const { server, restartCluster } = await startServerOnOwnCluster();
  await Promise.all([once((await server.openSocket()).socket, "close"), restartCluster()]);
  const { subscribeTo, takeEvent } = await server.openSocket();
  await subscribeTo({ numbers: [SPAM_NUMBER] });

  await reportAsNewUsers(server, 1);

  expect(await takeEvent("reputation.updated")).toMatchObject({ score: 30 });
});

test("resumes jobs after PostgreSQL restarts", async () => {
  const { server, restartCluster } = await startServerOnOwnCluster();
  const job = { name: "sample", run: vi.fn() };
  const worker = await startWorker(server.dependencies, [job]);
  onTestFinished(worker.stop);
  await restartCluster();

  await enqueueJob(server.database, job, {}, 1);

  await expect.poll(() => job.run).toHaveBeenCalledOnce();
});

test("completes a job that ends while PostgreSQL is down", async () => {
  const { cluster, server } = await startServerOnOwnCluster();
  const job = { name: "sample", run: vi.fn(cluster.crashCluster) };
  const worker = await startWorker(server.dependencies, [job]);
  onTestFinished(worker.stop);
  await enqueueJob(server.database, job, {}, 1);
  await expect.poll(() => job.run).toHaveResolved();

  await cluster.startCluster();

  const countJobs = async () =>
    (await server.database.execute(sql`select from graphile_worker.jobs`)).rowCount;
  await expect.poll(countJobs, { timeout: 40_000 }).toBe(0);
});

test("gives the same rows and answers after pg_dump, restore and migration", async () => {
  const server = await startServerWithActiveUser();
  await seedDatabase(server.dependencies);
  await importText(server, `${SPAM_NUMBER},scam,7`);
  const restoredUrl = (await startTestCluster()).getDatabaseUrl("restored");
  await createDatabaseIfMissing(restoredUrl);

  const script =
    'set -o pipefail; pg_dump --format=custom "$1" | pg_restore --exit-on-error --no-owner --dbname="$2"';
  await promisify(execFile)("bash", [
    "-c",
    script,
    "bash",
    server.dependencies.config.databaseUrl,
    restoredUrl,
  ]);
  await createMigratedDatabase(restoredUrl);

  const startTime = server.dependencies.getCurrentTime();
  const restoredServer = await startTestServer({ environment: { DATABASE_URL: restoredUrl }, startTime });
  expect(await readAllRows(restoredServer.database)).toEqual(await readAllRows(server.database));

  // Today's cards come from other programs, and the export holds media files.
  const reads = operations.filter(
    ({ method, path }) => method === "get" && !["/today", "/me/export"].includes(path),
  );
  for (const operation of reads) {
    const input =
      operation.path === "/businesses"
        ? { parameters: { q: "cafe", lat: 37.8, lon: -122.4, sort: "distance" } }
        : createValidInput(operation);
    const readBody = async ({ guest }) =>
      (await sendRequest(guest, operation, input).auth(server.user.token, { type: "bearer" })).body;
    expect(await readBody(restoredServer), operation.name).toEqual(await readBody(server));
  }
});
