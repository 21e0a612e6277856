import { z } from "zod";

import type { Coordinates } from "../directory/geography";
import type { Forecast, WeatherCondition } from "./schemas";

const FORECAST_DAY_COUNT = 7;
const FORECAST_HOUR_COUNT = 48;

/** The highest WMO weather code of each condition, in ascending order. */
const CONDITION_RANGES: [maxCode: number, condition: WeatherCondition][] = [
  [1, "clear"],
  [2, "partlyCloudy"],
  [3, "cloudy"],
  [48, "fog"],
  [57, "drizzle"],
  [67, "rain"],
  [77, "snow"],
  [82, "rain"],
  [86, "snow"],
];

/** A variable is null at the times that the instance's weather models do not cover. */
const seriesSchema = z.array(z.number().nullable());

const currentSchema = z.object({
  weather_code: z.number(),
  is_day: z.number(),
  temperature_2m: z.number(),
  apparent_temperature: z.number().nullable(),
  relative_humidity_2m: z.number().nullable(),
  wind_speed_10m: z.number().nullable(),
});

const hourlySchema = z.object({
  weather_code: seriesSchema,
  is_day: seriesSchema,
  temperature_2m: seriesSchema,
});

const dailySchema = z.object({
  weather_code: seriesSchema,
  temperature_2m_max: seriesSchema,
  temperature_2m_min: seriesSchema,
  precipitation_probability_max: seriesSchema,
});

const responseSchema = z.object({
  utc_offset_seconds: z.int(),
  current: currentSchema,
  hourly: hourlySchema.extend({ time: z.array(z.string()) }),
  daily: dailySchema.extend({ time: z.array(z.iso.date()) }),
});

function convertWeatherCode(code: number): WeatherCondition {
  return CONDITION_RANGES.find(([maxCode]) => code <= maxCode)?.[1] ?? "thunderstorm";
}

export function createForecastUrl(baseUrl: string, { lat, lon }: Coordinates): string {
  const query = new URLSearchParams({
    latitude: String(lat),
    longitude: String(lon),
    current: Object.keys(currentSchema.shape).join(),
    hourly: Object.keys(hourlySchema.shape).join(),
    daily: Object.keys(dailySchema.shape).join(),
    forecast_days: String(FORECAST_DAY_COUNT),
    forecast_hours: String(FORECAST_HOUR_COUNT),
    timezone: "auto",
  });
  return `${baseUrl.replace(/\/$/, "")}/v1/forecast?${query}`;
}

/** Converts a `/v1/forecast` response, and omits the hours and days that have no values. */
export function parseForecast(response: unknown): Forecast {
  const { utc_offset_seconds: utcOffsetSec, current, hourly, daily } = responseSchema.parse(response);

  const hours = hourly.time.flatMap((localTime, index) => {
    const code = hourly.weather_code[index];
    const temperatureC = hourly.temperature_2m[index];
    if (code == null || temperatureC == null) return [];
    const startsAt = new Date(Date.parse(`${localTime}Z`) - utcOffsetSec * 1000).toISOString();
    return { startsAt, condition: convertWeatherCode(code), isDay: hourly.is_day[index] === 1, temperatureC };
  });

  const days = daily.time.flatMap((date, index) => {
    const code = daily.weather_code[index];
    const highC = daily.temperature_2m_max[index];
    const lowC = daily.temperature_2m_min[index];
    if (code == null || highC == null || lowC == null) return [];
    const precipitationPercent = daily.precipitation_probability_max[index] ?? null;
    return { date, condition: convertWeatherCode(code), highC, lowC, precipitationPercent };
  });

  return {
    utcOffsetSec,
    current: {
      condition: convertWeatherCode(current.weather_code),
      isDay: current.is_day === 1,
      temperatureC: current.temperature_2m,
      apparentTemperatureC: current.apparent_temperature,
      humidityPercent: current.relative_humidity_2m,
      windSpeedKmh: current.wind_speed_10m,
    },
    hours,
    days,
  };
}
