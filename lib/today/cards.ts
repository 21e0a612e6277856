import pTimeout from "p-timeout";
import { z } from "zod/v3";

import { readData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";
import type { Position } from "@/lib/services/location";
import { loadPersistedStore } from "@/lib/storage/persisted-store";

const POSITION_TIMEOUT_MS = 4_000;

type TodayCard = Schemas["TodayCard"];

/** Checks the structure that the screen iterates over. The server validated the values. */
const cardSchema = z.union([
  z.object({ kind: z.enum(["news", "music"]), payload: z.array(z.object({})) }),
  z.object({
    kind: z.literal("weather"),
    payload: z.object({ current: z.object({}), hours: z.array(z.object({})), days: z.array(z.object({})) }),
  }),
]);

const cacheSchema = z.object({
  cards: z.array(z.custom<TodayCard>((card) => cardSchema.safeParse(card).success)).catch([]),
  hasWeatherSource: z.boolean().catch(true),
  /** When the phone last received cards, in epoch milliseconds. */
  updatedAt: z.number().nullable().catch(null),
});

export function findCard<Kind extends TodayCard["kind"]>(cards: TodayCard[], kind: Kind) {
  return cards.find((card): card is Extract<TodayCard, { kind: Kind }> => card.kind === kind);
}

/** Rounds to 0.1°, about 11 km. */
function formatCoarsePosition({ lat, lon }: Position) {
  return { lat: lat.toFixed(1), lon: lon.toFixed(1) };
}

/** The last cards that the server sent, which stay on the phone for use offline. */
export async function loadTodayCards({ services, api, permissions }: Core) {
  const store = await loadPersistedStore(services.storage, "today", cacheSchema);

  /** Resolves to `undefined` if location is switched off or slow, so that the other cards do not wait for it. */
  function findPosition(): Promise<Position | undefined> {
    return pTimeout(services.location.getPosition(), POSITION_TIMEOUT_MS).catch(() => undefined);
  }

  /** Resolves to the time of the update. */
  async function refreshCards(signal: AbortSignal): Promise<number> {
    const position = permissions.isGranted("location") ? await findPosition() : undefined;
    const query = position && formatCoarsePosition(position);
    const { cards, hasWeatherSource } = await readData(api.GET("/today", { params: { query }, signal }));

    const needsLastWeather =
      hasWeatherSource && permissions.isGranted("location") && !findCard(cards, "weather");
    const lastWeather = needsLastWeather ? findCard(store.getState().cards, "weather") : undefined;
    const updatedAt = Date.now();
    runInBackground(
      store.save({ cards: lastWeather ? [lastWeather, ...cards] : cards, hasWeatherSource, updatedAt }),
    );
    return updatedAt;
  }

  return { store, refreshCards };
}
