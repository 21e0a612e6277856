import { once } from "node:events";

import { expect, onTestFinished, test } from "vitest";
import { WebSocket } from "ws";

import { startTestServer } from "../support/test-server";

const environment = { REQUESTS_PER_ADDRESS_PER_MINUTE: "1", TRUSTED_PROXY_COUNT: "1" };

async function connectFrom(server, address) {
  const socket = new WebSocket(`${server.url.replace("http", "ws")}/events`, {
    headers: { "X-Forwarded-For": address },
  });
  await once(socket, "open");
  onTestFinished(() => socket.terminate());
  return socket;
}

test("refuses a socket past the limit of its IP address", async () => {
  const server = await startTestServer({ environment });
  await connectFrom(server, "192.0.2.1");

  await expect(connectFrom(server, "192.0.2.1")).rejects.toThrow("429");
});

test("counts the sockets of each address behind the proxy separately", async () => {
  const server = await startTestServer({ environment });
  await connectFrom(server, "192.0.2.1");

  const socket = await connectFrom(server, "192.0.2.2");

  expect(socket.readyState).toBe(WebSocket.OPEN);
});
