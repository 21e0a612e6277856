import { randomBytes } from "node:crypto";
import { once } from "node:events";

import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { z } from "zod";

import { sessionEndedEvent } from "../../src/events/contracts";
import { publishEvent } from "../../src/events/publish";
import { reportAsNewUsers, SPAM_NUMBER } from "../support/reports";
import { startTestServer } from "../support/test-server";

const sampleEvent = { type: "sample", schema: z.object({ text: z.string() }) };

test("delivers a user's event to that user's socket", async () => {
  const server = await startTestServer();
  const user = await server.createUser();
  const socket = await server.openSocket(user.token);

  await publishEvent(server.database, `user:${user.id}`, sampleEvent, { text: "private" });

  expect(await socket.takeEvent("sample")).toEqual({ text: "private" });
});

test("answers a message that is not JSON with an error event", async () => {
  const server = await startTestServer();
  const { socket, takeEvent } = await server.openSocket();

  socket.send("not json");

  expect(await takeEvent("error")).toMatchObject({ code: "invalid_request" });
});

test("delivers a report on one instance to a subscriber on another", async () => {
  const server = await startTestServer();
  const otherServer = await startTestServer({
    environment: { DATABASE_URL: server.dependencies.config.databaseUrl },
  });
  const { subscribeTo, takeEvent } = await otherServer.openSocket();
  await subscribeTo({ numbers: ["(202) 555-0190"] });

  await reportAsNewUsers(server, 1);

  expect(await takeEvent("reputation.updated")).toMatchObject({ number: SPAM_NUMBER, score: 30 });
});

test("delivers concurrent reports' events in the order of their counts", async () => {
  const server = await startTestServer();
  const { subscribeTo, takeEvent } = await server.openSocket();
  await subscribeTo({ numbers: [SPAM_NUMBER] });

  await reportAsNewUsers(server, 10);

  for (let expected = 1; expected <= 10; expected += 1) {
    expect((await takeEvent("reputation.updated")).reportCount).toBe(expected);
  }
});

test("replaces the earlier subscription", async () => {
  const server = await startTestServer();
  const { subscribeTo, takeEvent } = await server.openSocket();
  await subscribeTo({ numbers: ["+12025550191"] });
  await subscribeTo({ numbers: [SPAM_NUMBER] });

  await reportAsNewUsers(server, 1, { number: "+12025550191" });
  await reportAsNewUsers(server, 1);

  expect((await takeEvent("reputation.updated")).number).toBe(SPAM_NUMBER);
});

test("does not deliver a user's event to another user", async () => {
  const server = await startTestServer();
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  const { takeEvent } = await server.openSocket(otherUser.token);

  await publishEvent(server.database, `user:${user.id}`, sampleEvent, { text: "private" });
  await publishEvent(server.database, `user:${otherUser.id}`, sampleEvent, { text: "own" });

  expect(await takeEvent("sample")).toEqual({ text: "own" });
});

test("does not deliver the event of a transaction that rolls back", async () => {
  const server = await startTestServer();
  const user = await server.createUser();
  const { takeEvent } = await server.openSocket(user.token);

  const rolledBackTransaction = server.database.transaction(async (transaction) => {
    await publishEvent(transaction, `user:${user.id}`, sampleEvent, { text: "rolled back" });
    transaction.rollback();
  });
  await expect(rolledBackTransaction).rejects.toThrow("Rollback");
  await publishEvent(server.database, `user:${user.id}`, sampleEvent, { text: "committed" });

  expect(await takeEvent("sample")).toEqual({ text: "committed" });
});

test("refuses an event that does not fit a notification", async () => {
  const { database } = await startTestServer();
  const text = randomBytes(8_000).toString("hex");

  await expect(publishEvent(database, "user:1", sampleEvent, { text })).rejects.toMatchObject({
    status: 413,
  });
});

test("refuses an invalid token", async () => {
  const { sendMessage, takeEvent } = await (await startTestServer()).openSocket();

  sendMessage("authenticate", { token: "a.b.c" });

  expect(await takeEvent("error")).toMatchObject({ code: "unauthenticated" });
});

test("closes a user's socket when the session ends", async () => {
  const server = await startTestServer();
  const user = await server.createUser();
  const closing = once((await server.openSocket(user.token)).socket, "close");

  await publishEvent(server.database, `user:${user.id}`, sessionEndedEvent, {});

  expect((await closing)[0]).toBe(1008);
});

test("closes sockets after losing the LISTEN connection, so that clients refetch", async () => {
  const server = await startTestServer({ environment: { LOG_LEVEL: "silent" } });
  const closing = once((await server.openSocket()).socket, "close");

  await server.database.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'listen %'`);

  expect((await closing)[0]).toBe(1012);
});

test("refuses a subscription to more than 100 numbers", async () => {
  const { sendMessage, takeEvent } = await (await startTestServer()).openSocket();

  sendMessage("subscribe", { numbers: Array(101).fill(SPAM_NUMBER) });

  expect((await takeEvent("error")).detail).toContain("100");
});

test("closes a socket that sends a message over 32 kB", async () => {
  const { socket } = await (await startTestServer()).openSocket();

  socket.send("x".repeat(33_000));

  expect((await once(socket, "close"))[0]).toBe(1009);
});

test("closes a socket that sends too many messages", async () => {
  const { socket, sendMessage, takeEvent } = await (await startTestServer()).openSocket();

  for (let index = 0; index <= 200; index += 1) sendMessage("subscribe", {});

  expect((await once(socket, "close"))[0]).toBe(1008);
  expect(await takeEvent("error")).toMatchObject({ code: "rate_limited" });
});

test("drops a socket that stops reading, and keeps serving the others", async () => {
  const server = await startTestServer();
  const user = await server.createUser();
  const [slowClient, client] = [await server.openSocket(user.token), await server.openSocket(user.token)];
  const closing = once(slowClient.socket, "close");
  slowClient.socket.pause();

  // 30 MB is more than the kernel buffers for one connection.
  for (let index = 0; index < 300; index += 1) {
    await publishEvent(server.database, `user:${user.id}`, sampleEvent, { text: "x".repeat(100_000) });
    await client.takeEvent("sample");
  }
  slowClient.socket.resume();

  expect((await closing)[0]).toBe(1006);
  expect(slowClient.events.length).toBeLessThan(300);
});
