import type { Unsubscribe } from "./subscription";

export interface Position {
  lat: number;
  lon: number;
}

/** Both functions require the `location` permission. */
export interface LocationService {
  getPosition(): Promise<Position>;
  watchPosition(listener: (position: Position) => void): Promise<Unsubscribe>;
}
