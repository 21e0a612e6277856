import { useEffect } from "react";
import { useStore } from "zustand";

import type { Subscription } from "@/lib/events/event-socket";
import { useRuntime } from "@/lib/runtime/context";

const POLL_INTERVAL_MS = 30_000;

/**
 * Subscribes to events about `numbers` and `businessIds` while the component is mounted. Spread the result into
 * the query that shows them: it polls while the socket is down, and refetches when the socket returns.
 */
export function useLiveUpdates({ numbers = [], businessIds = [] }: Subscription) {
  const { events } = useRuntime();
  const isConnected = useStore(events.store, (state) => state.isConnected);
  // Comparing the serialized lists keeps a new array of the same values from resubscribing.
  const serialized =
    numbers.length + businessIds.length > 0 ? JSON.stringify({ numbers, businessIds }) : null;
  useEffect(
    () => (serialized ? events.addSubscription(JSON.parse(serialized)) : undefined),
    [events, serialized],
  );

  return { refetchInterval: isConnected ? (false as const) : POLL_INTERVAL_MS, meta: { isLive: true } };
}
