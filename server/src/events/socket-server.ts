import type { Server } from "node:http";

import { WebSocketServer, type WebSocket } from "ws";

import type { Dependencies } from "../dependencies";
import { createConnectionHandler } from "./connection";
import { heartbeatEvent, sessionEndedEvent } from "./contracts";
import type { ClientMessage } from "./event";
import { startListener } from "./listener";
import type { Notification } from "./notification";
import { Subscriptions } from "./subscriptions";

const MAX_MESSAGE_BYTES = 32 * 1024;
const MAX_BUFFERED_BYTES = 256 * 1024;
const HEARTBEAT_INTERVAL_MS = 25_000;
const CLOSE_CODES = { policyViolation: 1008, serviceRestart: 1012 };

/** Serves `/events` on `httpServer`, and forwards the events that any instance publishes. */
export async function startSocketServer(
  httpServer: Server,
  dependencies: Dependencies,
  messages: ClientMessage[],
) {
  const socketServer = new WebSocketServer({
    noServer: true,
    path: "/events",
    maxPayload: MAX_MESSAGE_BYTES,
  });
  const subscriptions = new Subscriptions<WebSocket>();
  const handleConnection = createConnectionHandler(dependencies, messages, subscriptions);
  const socketsAwaitingPong = new WeakSet<WebSocket>();

  function deliverNotification({ topic, event }: Notification): void {
    const text = JSON.stringify(event);
    for (const socket of subscriptions.getSubscribers(topic)) {
      if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
      else socket.send(text);
      if (event.type === sessionEndedEvent.type) socket.close(CLOSE_CODES.policyViolation);
    }
  }

  function sendHeartbeat(socket: WebSocket): void {
    if (socketsAwaitingPong.has(socket)) return socket.terminate();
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
    socketServer.handleUpgrade(request, socket, head, handleConnection);
  });

  return {
    async stop(): Promise<void> {
      clearInterval(heartbeatTimer);
      socketServer.close();
      closeAllSockets();
      await listener.stop();
    },
  };
}
