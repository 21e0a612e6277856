import { randomUUID } from "node:crypto";
import { cp, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { expect, onTestFinished, test } from "vitest";

import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from "../../dev/databases";
import { devEnvironment } from "../../dev/environment";
import { DEV_CODE } from "../../dev/logins";
import { connectDatabase } from "../../src/database/connection";
import { migrateDatabase } from "../../src/database/migrate";
import { createTemporaryDirectory } from "../support/temporary-directory";
import { startTestServer } from "../support/test-server";

const RELEASE = { rowsPath: "tests/releases/release-1.0.0.sql", migrationCount: 2 };

/** Copies the migrations, with a journal that ends at the release. */
async function copyReleasedMigrations() {
  const directory = await createTemporaryDirectory();
  await cp("drizzle", directory, { recursive: true });
  const journalPath = join(directory, "meta/_journal.json");
  const journal = JSON.parse(await readFile(journalPath, "utf8"));
  await writeFile(
    journalPath,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, RELEASE.migrationCount) }),
  );
  return directory;
}

/** Starts the current server on a database that release 1.0.0 created and filled. */
async function startUpgradedServer() {
  const databaseUrl = replaceDatabaseName(devEnvironment.DATABASE_URL, `ringwell_test_${randomUUID()}`);
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));

  const database = await connectDatabase(databaseUrl);
  await migrateDatabase(database, await copyReleasedMigrations());
  await database.$client.query(await readFile(RELEASE.rowsPath, "utf8"));
  await migrateDatabase(database);
  await database.$client.end();
  return startTestServer({ environment: { DATABASE_URL: databaseUrl }, startTime: new Date("2027-01-20") });
}

test("scores a number from the reports and complaints of release 1.0.0", async () => {
  const { guest } = await startUpgradedServer();

  const { body } = await guest.get("/reputation/+12025550173");

  expect(body).toMatchObject({ score: 60, categoryCounts: { scam: 1, ads: 6 } });
});

test("signs in to an account of release 1.0.0", async () => {
  const { guest } = await startUpgradedServer();
  await guest.post("/auth/code").send({ number: "+14155550188" });

  const { body } = await guest.post("/auth/verify").send({ number: "+14155550188", code: DEV_CODE });

  expect(body.user).toMatchObject({ displayName: "Rosa" });
});

test("finds a listing of release 1.0.0", async () => {
  const { guest } = await startUpgradedServer();

  const { body } = await guest.get("/businesses").query({ q: "harbor" });

  expect(body.items).toMatchObject([{ name: "Harbor Dental", verified: true }]);
});
