import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";

import { OperatorError } from "../config/operator-error";

const IDLE_CHECK_INTERVAL_MS = 50;
const DRAIN_TIMEOUT_MS = 20_000;

interface ListenOptions {
  host: string;
  port: number;
  /** The settings to name if the address is unavailable. */
  settingNames: string;
}

/** Returns the URL that `server` listens on. */
export async function startListening(
  server: Server,
  { host, port, settingNames }: ListenOptions,
): Promise<string> {
  await once(server.listen(port, host), "listening").catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Cannot listen on ${host}:${port} (${error.code}). Set ${settingNames} to a free address.`,
    );
  });
  return `http://${host}:${(server.address() as AddressInfo).port}`;
}

/** Stops accepting connections, and resolves when the requests in progress have finished or timed out. */
export async function drainServer(server: Server): Promise<void> {
  // `close` alone leaves a busy keep-alive connection open for further requests.
  server.prependListener("request", (_request, response) => response.setHeader("Connection", "close"));
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), "close");
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}
