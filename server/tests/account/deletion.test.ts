import { once } from "node:events";

import { expect, test } from "vitest";

import { startTestServer } from "../support/test-server";
import { SPAM_NUMBER, startServerWithActiveUser, USER_TEXT } from "./support";

/** Returns the tables, of any schema, with a row whose text contains one of `values`. */
async function listTablesContaining({ $client: pool }, values) {
  const { rows: tables } = await pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const names = [];
  for (const { name } of tables) {
    const patterns = values.map((value) => `%${value}%`);
    const { rowCount } = await pool.query(`select from ${name} as row where row::text ilike any ($1)`, [
      patterns,
    ]);
    if (rowCount) names.push(name);
  }
  return names;
}

async function startServerAfterDeletion() {
  const server = await startServerWithActiveUser();
  await server.user.client.delete("/me").expect(204);
  await server.runQueuedJobs();
  return server;
}

test("the active user has a row in every table that refers to users", async () => {
  const { database, user } = await startServerWithActiveUser();
  const { rows } = await database.$client.query(
    "select 'public.' || conrelid::regclass as name from pg_constraint where confrelid = 'users'::regclass",
  );

  const tableNames = await listTablesContaining(database, [user.id]);

  expect(tableNames).toEqual(expect.arrayContaining(rows.map(({ name }) => name)));
});

test("no row holds the deleted user's ID, number, name or text", async () => {
  const { database, user } = await startServerAfterDeletion();

  expect(await listTablesContaining(database, [user.id, user.authSubject.slice(2), USER_TEXT])).toEqual([]);
});

test("no file of the deleted user, or sent to them, is left", async () => {
  const { listStoredFiles, friendTheme } = await startServerAfterDeletion();

  expect(await listStoredFiles()).toEqual([friendTheme.mediaId]);
});

test("the deleted user's token is refused", async () => {
  const { user } = await startServerAfterDeletion();

  await user.client.get("/me").expect(401);
});

test("every socket of the deleted user is closed", async () => {
  const { user, openSocket } = await startServerWithActiveUser();
  const clients = [await openSocket(user.token), await openSocket(user.token)];
  const closings = clients.map(({ socket }) => once(socket, "close"));

  await user.client.delete("/me").expect(204);
  await Promise.all(closings);

  for (const { events } of clients) expect(events.at(-1).type).toBe("session.ended");
});

test("the other side of a video call is told that it ended", async () => {
  const { user, friend, callId, openSocket } = await startServerWithActiveUser();
  const { takeEvent } = await openSocket(friend.token);

  await user.client.delete("/me").expect(204);

  expect(await takeEvent("video.ended")).toEqual({ callId, reason: "hung_up" });
});

test("an anonymised report still counts", async () => {
  const { guest } = await startServerAfterDeletion();

  expect((await guest.get(`/reputation/${SPAM_NUMBER}`)).body).toMatchObject({ reportCount: 1, score: 30 });
});

test("a new account with the same number does not count twice", async () => {
  const { guest, user, createUser } = await startServerAfterDeletion();
  const newUser = await createUser({ authSubject: user.authSubject });

  await newUser.client.post("/reports").send({ number: SPAM_NUMBER, category: "scam" }).expect(201);

  expect((await guest.get(`/reputation/${SPAM_NUMBER}`)).body).toMatchObject({ reportCount: 1, score: 30 });
});

test("a pending listing of the deleted user's own number leaves no row with the number", async () => {
  const { database, createUser } = await startTestServer();
  const user = await createUser({ authSubject: "+14155550163" });
  const proposed = { name: "Pier Cafe", number: user.authSubject, category: "cafe", lat: 37.8, lon: -122.4 };
  await user.client.post("/directory-edits").send({ proposed }).expect(201);

  await user.client.delete("/me").expect(204);

  expect(await listTablesContaining(database, ["4155550163"])).toEqual([]);
});
