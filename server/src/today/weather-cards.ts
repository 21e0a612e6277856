import { differenceInHours } from "date-fns";
import { LRUCache } from "lru-cache";

import type { Dependencies } from "../dependencies";
import type { Coordinates } from "../directory/geography";
import type { TodayCard } from "./schemas";

const FORECAST_TTL_MS = 15 * 60_000;
const RETRY_DELAY_MS = 60_000;
const MAX_STALE_HOURS = 6;
const MAX_CELL_COUNT = 10_000;

/** Rounds to 0.1°, about 11 km, so that neighbours share a forecast and the source sees no exact position. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 10) / 10;
}

/** Returns a function that lists the weather card of a position: one card, or none while the source fails. */
export function createWeatherCardLoader({ weatherSource, logger, getCurrentTime }: Dependencies) {
  const cache = new LRUCache<string, TodayCard[], Coordinates>({
    max: MAX_CELL_COUNT,
    ttl: FORECAST_TTL_MS,
    ttlResolution: 0,
    perf: { now: () => getCurrentTime().getTime() },
    async fetchMethod(_key, staleCards = [], { context: cell, options }) {
      if (!weatherSource) return [];
      try {
        const payload = await weatherSource.fetchForecast(cell);
        return [{ kind: "weather", payload, fetchedAt: getCurrentTime().toISOString() }];
      } catch (error) {
        logger.warn({ error }, "Forecast request failed");
        options.ttl = RETRY_DELAY_MS;
        return staleCards.filter(
          (card) => differenceInHours(getCurrentTime(), card.fetchedAt) < MAX_STALE_HOURS,
        );
      }
    },
  });

  return ({ lat, lon }: Coordinates): Promise<TodayCard[]> => {
    const cell = { lat: roundCoordinate(lat), lon: roundCoordinate(lon) };
    return cache.forceFetch(`${cell.lat},${cell.lon}`, { context: cell });
  };
}
