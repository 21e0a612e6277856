import { z } from "zod";

import { readSettings, type Environment } from "../config/settings";
import type { Coordinates } from "../directory/geography";
import { downloadText } from "./download";
import { createForecastUrl, parseForecast } from "./open-meteo";
import type { Forecast } from "./schemas";

const WEATHER_TIMEOUT_MS = 2_500;
const FEED_TIMEOUT_MS = 20_000;

export interface WeatherSource {
  fetchForecast(position: Coordinates): Promise<Forecast>;
}

export interface FeedSource {
  newsUrls: string[];
  musicUrls: string[];
  fetchFeed(url: string): Promise<string>;
}

export interface TodayGateways {
  /** Undefined when the operator hosts no Open-Meteo instance. */
  weatherSource: WeatherSource | undefined;
  feedSource: FeedSource;
}

const webUrlSchema = z.url({ protocol: /^https?$/ });

const feedUrlsSchema = z
  .string()
  .default("")
  .transform((text) => text.split(/\s+/).filter(Boolean))
  .pipe(z.array(webUrlSchema))
  .describe("http(s) addresses of RSS, Atom or podcast feeds, separated by spaces");

const settingsSchema = z.object({
  OPEN_METEO_URL: webUrlSchema.optional().describe("the http(s) address of an Open-Meteo instance"),
  NEWS_FEED_URLS: feedUrlsSchema,
  MUSIC_FEED_URLS: feedUrlsSchema,
});

function createWeatherSource(baseUrl: string): WeatherSource {
  return {
    async fetchForecast(position) {
      const body = await downloadText(createForecastUrl(baseUrl, position), WEATHER_TIMEOUT_MS);
      return parseForecast(JSON.parse(body));
    },
  };
}

export function createTodayGateways(environment: Environment): TodayGateways {
  const settings = readSettings(settingsSchema, environment);
  return {
    weatherSource: settings.OPEN_METEO_URL ? createWeatherSource(settings.OPEN_METEO_URL) : undefined,
    feedSource: {
      newsUrls: settings.NEWS_FEED_URLS,
      musicUrls: settings.MUSIC_FEED_URLS,
      fetchFeed: (url) => downloadText(url, FEED_TIMEOUT_MS),
    },
  };
}
