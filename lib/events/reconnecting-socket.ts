import type { NetworkService } from "@/lib/services/network";

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
/** The server sends a heartbeat every 25 seconds. */
const IDLE_TIMEOUT_MS = 60_000;

interface SocketHandlers {
  onOpen(): void;
  onClose(): void;
  onMessage(text: string): void;
}

/** Keeps one WebSocket open: it reconnects with jittered exponential backoff, and replaces an idle connection. */
export function createReconnectingSocket(network: NetworkService, url: string, handlers: SocketHandlers) {
  let socket: WebSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
    handlers.onClose();
  }

  function scheduleReconnect(): void {
    closeSocket();
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** failureCount);
    failureCount += 1;
    restartTimer(openSocket, delayMs * (0.5 + Math.random() / 2));
  }

  /** Opens a new connection now, and closes the current one. */
  function openSocket(): void {
    closeSocket();
    socket = network.createSocket(url);
    socket.onopen = handlers.onOpen;
    socket.onclose = scheduleReconnect;
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
      handlers.onMessage(String(data));
    };
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
  }

  return { connect: openSocket, disconnect: closeSocket, send: (text: string) => socket?.send(text) };
}
