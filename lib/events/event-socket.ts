import { createStore } from "zustand";

import type { ClientMessage, EventData, ServerEvent } from "@/lib/api/types";
import type { NetworkService } from "@/lib/services/network";
import { createEmitter, type Unsubscribe } from "@/lib/services/subscription";

import { createReconnectingSocket } from "./reconnecting-socket";

/** The server's limit for each list of a `subscribe` message. */
const MAX_SUBSCRIPTION_COUNT = 100;

export interface Subscription {
  numbers?: string[];
  businessIds?: string[];
}

/** The app's one connection to `/events`. It restores its authentication and subscriptions after a reconnect. */
export function createEventSocket(network: NetworkService, apiUrl: string) {
  const store = createStore(() => ({ isConnected: false }));
  const emitter = createEmitter<ServerEvent>();
  const subscriptions = new Set<Subscription>();
  let token: string | null = null;

  const socket = createReconnectingSocket(network, `${apiUrl.replace(/^http/, "ws")}/events`, {
    onOpen() {
      if (token) writeMessage({ type: "authenticate", data: { token } });
      writeMessage(createSubscribeMessage());
      store.setState({ isConnected: true });
    },
    onClose: () => store.setState({ isConnected: false }),
    onMessage: (text) => emitter.emit(JSON.parse(text)),
  });

  function writeMessage(message: ClientMessage): void {
    socket.send(JSON.stringify(message));
  }

  /** Returns false, and drops `message`, while the socket is disconnected. */
  function sendMessage(message: ClientMessage): boolean {
    const { isConnected } = store.getState();
    if (isConnected) writeMessage(message);
    return isConnected;
  }

  function listSubscribed(field: keyof Subscription): string[] {
    const values = new Set([...subscriptions].flatMap((subscription) => subscription[field] ?? []));
    return [...values].slice(-MAX_SUBSCRIPTION_COUNT);
  }

  function createSubscribeMessage(): ClientMessage {
    return {
      type: "subscribe",
      data: { numbers: listSubscribed("numbers"), businessIds: listSubscribed("businessIds") },
    };
  }

  return {
    store,
    connect: socket.connect,
    disconnect: socket.disconnect,
    sendMessage,
    onAnyEvent: emitter.subscribe,
    onEvent<Type extends ServerEvent["type"]>(
      type: Type,
      listener: (data: EventData<Type>) => void,
    ): Unsubscribe {
      return emitter.subscribe((event) => event.type === type && listener(event.data as EventData<Type>));
    },
    addSubscription(subscription: Subscription): Unsubscribe {
      subscriptions.add(subscription);
      sendMessage(createSubscribeMessage());
      return () => {
        subscriptions.delete(subscription);
        sendMessage(createSubscribeMessage());
      };
    },
    setToken(nextToken: string | null): void {
      const hadToken = token !== null;
      token = nextToken;
      // Only a new connection stops the previous user's private events.
      if (token) sendMessage({ type: "authenticate", data: { token } });
      else if (hadToken) socket.connect();
    },
  };
}

export type EventSocket = ReturnType<typeof createEventSocket>;
