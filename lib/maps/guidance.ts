import { createStore } from "zustand";

import type { Position } from "@/lib/services/location";

import { calculateProgress, type RouteProgress } from "./progress";
import type { Route } from "./route";

export const REROUTE_INTERVAL_MS = 5_000;

export interface GuidanceState {
  route: Route;
  position: Position;
  progress: RouteProgress;
  hasRerouteFailed: boolean;
}

/** Follows the user along `initialRoute`, and calls `findRoute` when they leave it. */
export function createGuidance(initialRoute: Route, findRoute: (origin: Position) => Promise<Route>) {
  const store = createStore<GuidanceState>(() => ({
    route: initialRoute,
    position: initialRoute.origin,
    progress: calculateProgress(initialRoute, initialRoute.origin),
    hasRerouteFailed: false,
  }));
  let nextRerouteTime = 0;

  async function rerouteIfNeeded(): Promise<void> {
    const { position: origin, progress } = store.getState();
    if (!progress.isOffRoute || Date.now() < nextRerouteTime) return;
    nextRerouteTime = Infinity;
    try {
      const route = await findRoute(origin);
      store.setState(({ position }) => ({
        route,
        progress: calculateProgress(route, position),
        hasRerouteFailed: false,
      }));
    } catch {
      store.setState({ hasRerouteFailed: true });
    }
    nextRerouteTime = Date.now() + REROUTE_INTERVAL_MS;
  }

  async function updatePosition(position: Position): Promise<void> {
    const { route, progress: previous } = store.getState();
    const progress = previous.hasArrived
      ? previous
      : calculateProgress(route, position, previous.segmentIndex);
    store.setState({ position, progress });
    await rerouteIfNeeded();
  }

  return { store, updatePosition, rerouteIfNeeded };
}
