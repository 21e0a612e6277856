import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { createApp } from "./app";
import { OperatorError } from "./config/operator-error";
import type { Dependencies } from "./dependencies";
import { startSocketServer } from "./events/socket-server";
import { messages } from "./registry";

export interface RunningServer {
  url: string;
  /** Stops accepting connections, and resolves when the requests in progress have finished. */
  stop(): Promise<void>;
}

export async function startServer(dependencies: Dependencies): Promise<RunningServer> {
  const { host, port } = dependencies.config;
  const httpServer = createServer(createApp(dependencies));
  const socketServer = await startSocketServer(httpServer, dependencies, messages);

  await once(httpServer.listen(port, host), "listening").catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Cannot listen on ${host}:${port} (${error.code}). Set HOST and PORT to a free address.`,
    );
  });

  return {
    url: `http://${host}:${(httpServer.address() as AddressInfo).port}`,
    async stop() {
      await Promise.all([once(httpServer.close(), "close"), socketServer.stop()]);
    },
  };
}
