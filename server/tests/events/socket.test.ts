import { expect, test } from "vitest";
import { z } from "zod";

import { publishEvent } from "../../src/events/publish";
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
