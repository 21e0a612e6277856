import { once } from "node:events";
import { createServer } from "node:http";

import { onTestFinished } from "vitest";

/** Serves `handleRequest` on loopback during the current test, and returns the URL. */
export async function startUpstreamServer(handleRequest) {
  const server = createServer(handleRequest);
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}
