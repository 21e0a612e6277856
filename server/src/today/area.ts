import { z } from "zod";

import type { Area } from "../area";
import { completePositionCheck, latTextSchema, lonTextSchema } from "../directory/schemas";
import { defineRoute } from "../http/route";
import { createFeedCardLoader } from "./feed-cards";
import { refreshFeedsJob } from "./refresh-feeds";
import { todaySchema } from "./schemas";
import { createWeatherCardLoader } from "./weather-cards";

const getTodayRoute = defineRoute(
  {
    operationId: "getToday",
    summary: "Get the weather, news and music cards",
    method: "get",
    path: "/today",
    access: "guest",
    query: z
      .object({
        lat: latTextSchema.optional(),
        lon: lonTextSchema.optional(),
      })
      .check(completePositionCheck),
    response: todaySchema,
  },
  (dependencies) => {
    const loadFeedCards = createFeedCardLoader(dependencies);
    const loadWeatherCards = createWeatherCardLoader(dependencies);

    return async ({ query: { lat, lon } }) => {
      const [weatherCards, feedCards] = await Promise.all([
        lat === undefined || lon === undefined ? [] : loadWeatherCards({ lat, lon }),
        loadFeedCards(),
      ]);
      return {
        cards: [...weatherCards, ...feedCards],
        hasWeatherSource: dependencies.weatherSource !== undefined,
      };
    };
  },
);

export const todayArea: Area = { routes: [getTodayRoute], jobs: [refreshFeedsJob] };
