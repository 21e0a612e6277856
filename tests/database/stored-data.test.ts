import { readFileSync } from "node:fs";

import { migrateDatabase } from "@/lib/database/migrate";
import { recordings } from "@/lib/recordings/tables";

import { readLogEntries } from "../support/call-log";
import { openSqlJsConnection } from "../support/sql-js-connection";
import { startTestPhone } from "../support/test-phone";

/** Starts the current app on the database and settings that release 1.0.0 left. */
function startUpgradedPhone() {
  return startTestPhone({
    async prepare({ connection, storage }) {
      await connection.execute(readFileSync(`${__dirname}/release-1.0.0.sql`, "utf8"));
      await storage.setItem("screening-settings", '{"spamThreshold":75,"hiddenAction":"block"}');
    },
  });
}

async function readSchema(connection) {
  return connection.execute("select name, sql from sqlite_master order by name", []);
}

test("opens the call log of release 1.0.0", async () => {
  const { runtime } = await startUpgradedPhone();

  expect(await readLogEntries(runtime)).toMatchObject([
    { number: "+12025550173", durationSec: 42, spamScore: 86, recordingId: "recording-1" },
  ]);
});

test("applies the lists, reports and settings of release 1.0.0", async () => {
  const { runtime } = await startUpgradedPhone();

  expect(runtime.rules.getState()).toMatchObject({
    spamThreshold: 75,
    hiddenAction: "block",
    blockedNumbers: new Set(["+13125550118"]),
    ownReports: new Map([["+12025550173", "scam"]]),
  });
});

test("keeps the unsent reports of release 1.0.0", async () => {
  const { runtime } = await startUpgradedPhone();

  expect(runtime.outbox.store.getState().rows).toMatchObject([
    { request: { kind: "report", note: "Asked for a PIN" } },
  ]);
});

test("upgrades release 1.0.0 to the schema of a new install", async () => {
  const { connection } = await startUpgradedPhone();
  const newConnection = await openSqlJsConnection();

  await migrateDatabase(newConnection);

  expect(await readSchema(connection)).toEqual(await readSchema(newConnection));
});

test("keeps the recordings of release 1.0.0", async () => {
  const { runtime } = await startUpgradedPhone();

  expect(await runtime.database.select().from(recordings)).toMatchObject([
    { callLogId: "call-1", filePath: "recording-1.wav", durationSec: 42 },
  ]);
});
