import { createApp } from "./app";
import type { Dependencies } from "./dependencies";
import { startSocketServer } from "./events/socket-server";
import { createHttpServer } from "./http/http-server";
import { drainServer, startListening } from "./http/listen";
import { createMetrics } from "./metrics/metrics";
import { createMetricsApp } from "./metrics/metrics-app";
import { messages } from "./registry";

export interface RunningServer {
  url: string;
  metricsUrl: string | undefined;
  /** Stops accepting connections, and resolves when the requests in progress have finished. */
  stop(): Promise<void>;
}

export async function startServer(dependencies: Dependencies): Promise<RunningServer> {
  const { host, port, metricsHost, metricsPort } = dependencies.config;
  const metrics = createMetrics(dependencies.database.$client);
  const httpServer = createHttpServer(createApp(dependencies, metrics));
  const socketServer = await startSocketServer(httpServer, dependencies, messages, metrics);
  const url = await startListening(httpServer, { host, port, settingNames: "HOST and PORT" });

  const httpServers = [httpServer];
  let metricsUrl: string | undefined;
  if (metricsPort !== undefined) {
    const metricsServer = createHttpServer(createMetricsApp(metrics));
    const settingNames = "METRICS_HOST and METRICS_PORT";
    metricsUrl = await startListening(metricsServer, { host: metricsHost, port: metricsPort, settingNames });
    httpServers.push(metricsServer);
  }

  return {
    url,
    metricsUrl,
    async stop() {
      await Promise.all([...httpServers.map(drainServer), socketServer.stop()]);
    },
  };
}
