import pg from "pg";
import type { Logger } from "pino";

import { CONNECTION_OPTIONS } from "../database/connection";
import { decodeNotification, NOTIFICATION_CHANNEL, type Notification } from "./notification";

const RECONNECT_DELAY_MS = 500;

interface ListenerOptions {
  databaseUrl: string;
  logger: Logger;
  onNotification(notification: Notification): void;
  /** Called after a lost connection is restored. Notifications sent in between are lost. */
  onReconnect(): void;
}

/** Holds a dedicated LISTEN connection, and restores it when PostgreSQL restarts. */
export async function startListener({ databaseUrl, logger, onNotification, onReconnect }: ListenerOptions) {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function connectClient(): Promise<void> {
    client = new pg.Client({ connectionString: databaseUrl, ...CONNECTION_OPTIONS });
    client.on("error", (error) => logger.warn({ error }, "Event listener connection failed"));
    client.on("notification", ({ payload }) => payload && onNotification(decodeNotification(payload)));
    await client.connect();
    await client.query(`listen ${NOTIFICATION_CHANNEL}`);
    client.once("end", scheduleReconnect);
  }

  function scheduleReconnect(): void {
    if (isStopped) return;
    reconnectTimer = setTimeout(
      () => connectClient().then(onReconnect, scheduleReconnect),
      RECONNECT_DELAY_MS,
    );
  }

  await connectClient();
  return {
    async stop(): Promise<void> {
      isStopped = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
