import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { startMediaServer } from "../media/support";
import { createCapturedLog } from "../support/captured-log";
import { readAllRows } from "../support/database-rows";
import { createValidInput, SAMPLE_CODE, SAMPLE_COORDINATES, SAMPLE_NUMBER, SAMPLE_TEXT } from "./inputs";
import { operations, sendRequest } from "./openapi";

/** The errors of failing queries quote their parameters. Authentication still works. */
async function dropFeatureTables(database) {
  const { rows } = await database.execute(sql`
    select tablename from pg_tables where schemaname = 'public' and tablename not in ('users', 'rate_limits')`);
  for (const { tablename } of rows)
    await database.execute(sql`drop table ${sql.identifier(tablename)} cascade`);
}

async function startLoggedServer() {
  const { logger, lines } = createCapturedLog();
  const server = await startMediaServer({ logger, generateCode: () => SAMPLE_CODE });
  const user = await server.createUser({ role: "moderator", subscriberVerifiedAt: new Date() });
  return { ...server, user, lines };
}

test.each([
  { state: "works", prepareDatabase: async () => {} },
  { state: "fails", prepareDatabase: dropFeatureTables },
])(
  "the log holds no number, token, code, coordinate or text while the database $state",
  async ({ prepareDatabase }) => {
    const { database, user, lines } = await startLoggedServer();
    await prepareDatabase(database);

    for (const operation of operations)
      await sendRequest(user.client, operation, createValidInput(operation));

    const numbers = [SAMPLE_NUMBER, user.authSubject].map((number) => number.slice("+1".length));
    const secrets = [
      ...numbers,
      user.token,
      SAMPLE_CODE,
      SAMPLE_TEXT,
      SAMPLE_COORDINATES.lat,
      SAMPLE_COORDINATES.lon,
    ];
    expect(lines.length).toBeGreaterThanOrEqual(operations.length - 1);
    expect(
      secrets.filter((secret) => lines.join("").toLowerCase().includes(String(secret).toLowerCase())),
    ).toEqual([]);
  },
);

test("a guest's reads store no number, coordinate or search text", async () => {
  const { database, guest } = await startLoggedServer();

  for (const operation of operations.filter(({ access, method }) => access === "guest" && method === "get")) {
    await sendRequest(guest, operation, createValidInput(operation));
  }

  const storedText = JSON.stringify(await readAllRows(database));
  expect(
    [SAMPLE_NUMBER, SAMPLE_TEXT, SAMPLE_COORDINATES.lat].filter((secret) => storedText.includes(secret)),
  ).toEqual([]);
});
