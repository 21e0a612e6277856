import type { Unsubscribe } from "./subscription";

export interface Position {
  lat: number;
  lon: number;
}

/** Both functions require the `location` permission. */
export interface LocationService {
  /** Shows no dialog, and rejects while the phone's location is switched off. */
  getPosition(): Promise<Position>;
  /** Rejects if the updates cannot start, and calls `onError` if they stop later. */
  watchPosition(listener: (position: Position) => void, onError: () => void): Promise<Unsubscribe>;
}
