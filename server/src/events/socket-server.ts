import type { Server } from "node:http";

import { millisecondsInDay } from "date-fns/constants";
import resolveProxiedAddress from "proxy-addr";
import { WebSocketServer, type WebSocket } from "ws";

import type { Dependencies } from "../dependencies";
import { MAX_JSON_BYTES } from "../http/json-body";
import type { Metrics } from "../metrics/metrics";
import { createAddressLimiter } from "../rate-limits/address-limit";
import { CLOSE_CODES } from "./close-codes";
import { createConnectionHandler } from "./connection";
import { heartbeatEvent, sessionEndedEvent } from "./contracts";
import type { ClientMessage } from "./event";
import { startListener } from "./listener";
import type { Notification } from "./notification";
import { Subscriptions } from "./subscriptions";

const MAX_BUFFERED_BYTES = 256 * 1024;
const HEARTBEAT_INTERVAL_MS = 25_000;
const CLOSE_TIMEOUT_MS = 3_000;
/** A client presents its token again when it reconnects, so a socket cannot long outlive its token. */
const MAX_SOCKET_LIFETIME_MS = millisecondsInDay;

/** Serves `/events` on `httpServer`, and forwards the events that any instance publishes. */
export async function startSocketServer(
  httpServer: Server,
  dependencies: Dependencies,
  messages: ClientMessage[],
  { openSockets }: Metrics,
) {
  const { requestsPerAddressPerMinute, trustedProxyCount } = dependencies.config;
  const countConnection = createAddressLimiter("connections-per-address", requestsPerAddressPerMinute);
  const socketServer = new WebSocketServer({
    noServer: true,
    path: "/events",
    maxPayload: MAX_JSON_BYTES,
    // An upgrade does not pass through Express's middleware.
    verifyClient({ req: request }, respond) {
      const ip = resolveProxiedAddress(request, (_address, hopIndex) => hopIndex < trustedProxyCount);
      countConnection({ ip }).then(
        () => respond(true),
        () => respond(false, 429),
      );
    },
  });
  const subscriptions = new Subscriptions<WebSocket>();
  const handleConnection = createConnectionHandler(dependencies, messages, subscriptions);
  const socketsAwaitingPong = new WeakSet<WebSocket>();

  function acceptSocket(socket: WebSocket): void {
    const lifetimeTimer = setTimeout(() => socket.close(CLOSE_CODES.serviceRestart), MAX_SOCKET_LIFETIME_MS);
    openSockets.inc();
    socket.on("close", () => {
      openSockets.dec();
      clearTimeout(lifetimeTimer);
    });
    handleConnection(socket);
  }

  function deliverNotification({ topic, event }: Notification): void {
    const text = JSON.stringify(event);
    for (const socket of subscriptions.getSubscribers(topic)) {
      if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
      else socket.send(text);
      if (event.type === sessionEndedEvent.type) socket.close(CLOSE_CODES.policyViolation);
    }
  }

  function sendHeartbeat(socket: WebSocket): void {
    if (socketsAwaitingPong.has(socket) || socket.bufferedAmount > MAX_BUFFERED_BYTES)
      return socket.terminate();
    socketsAwaitingPong.add(socket);
    socket.once("pong", () => socketsAwaitingPong.delete(socket));
    socket.ping();
    socket.send(JSON.stringify({ type: heartbeatEvent.type, data: {} }));
  }

  // Clients reconnect and refetch what they show, which covers any event that they missed.
  function closeAllSockets(): void {
    socketServer.clients.forEach((socket) => socket.close(CLOSE_CODES.serviceRestart));
  }

  const listener = await startListener({
    databaseUrl: dependencies.config.databaseUrl,
    logger: dependencies.logger,
    onNotification: deliverNotification,
    onReconnect: closeAllSockets,
  });
  const heartbeatTimer = setInterval(
    () => socketServer.clients.forEach(sendHeartbeat),
    HEARTBEAT_INTERVAL_MS,
  );
  httpServer.on("upgrade", (request, socket, head) => {
    socketServer.handleUpgrade(request, socket, head, acceptSocket);
  });

  return {
    async stop(): Promise<void> {
      clearInterval(heartbeatTimer);
      socketServer.close();
      closeAllSockets();
      setTimeout(
        () => socketServer.clients.forEach((socket) => socket.terminate()),
        CLOSE_TIMEOUT_MS,
      ).unref();
      await listener.stop();
    },
  };
}
