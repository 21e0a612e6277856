import type { CountryCode } from "libphonenumber-js";

import type { Schemas } from "@/lib/api/types";

export type Forecast = Schemas["Forecast"];
export type WeatherCondition = Schemas["WeatherCondition"];

const HOUR_MS = 3_600_000;
const SHOWN_HOUR_COUNT = 24;
const KM_PER_MILE = 1.609344;

/** From the unit preferences of Unicode CLDR. */
const FAHRENHEIT_REGIONS: CountryCode[] = ["US", "BS", "BZ", "KY", "PR", "PW"];
const MPH_REGIONS: CountryCode[] = ["US", "GB"];

const CONDITION_LABELS: Record<WeatherCondition, string> = {
  clear: "Clear",
  partlyCloudy: "Partly cloudy",
  cloudy: "Cloudy",
  fog: "Fog",
  drizzle: "Drizzle",
  rain: "Rain",
  snow: "Snow",
  thunderstorm: "Thunderstorms",
};

// Times are shifted by the forecast's own offset, and then formatted as UTC.
const hourFormat = new Intl.DateTimeFormat(undefined, { hour: "numeric", timeZone: "UTC" });
const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: "short", timeZone: "UTC" });

export function getConditionLabel(condition: WeatherCondition, isDay: boolean): string {
  return condition === "clear" && isDay ? "Sunny" : CONDITION_LABELS[condition];
}

/** "61°" */
export function formatTemperature(temperatureC: number, region: CountryCode): string {
  return `${Math.round(FAHRENHEIT_REGIONS.includes(region) ? temperatureC * 1.8 + 32 : temperatureC)}°`;
}

/** "8 mph" or "13 km/h" */
export function formatWindSpeed(speedKmh: number, region: CountryCode): string {
  return MPH_REGIONS.includes(region)
    ? `${Math.round(speedKmh / KM_PER_MILE)} mph`
    : `${Math.round(speedKmh)} km/h`;
}

/** The hours from the present one on, labelled "Now", "3 PM" and so on. A cached forecast loses its past hours. */
export function listUpcomingHours({ hours, utcOffsetSec }: Forecast, now: number) {
  return hours
    .map((hour) => ({ ...hour, startTime: Date.parse(hour.startsAt) }))
    .filter(({ startTime }) => startTime + HOUR_MS > now)
    .slice(0, SHOWN_HOUR_COUNT)
    .map((hour) => ({
      ...hour,
      label: hour.startTime <= now ? "Now" : hourFormat.format(hour.startTime + utcOffsetSec * 1000),
    }));
}

/** The days from the present one on, labelled "Today", "Tue" and so on. */
export function listUpcomingDays({ days, utcOffsetSec }: Forecast, now: number) {
  const today = new Date(now + utcOffsetSec * 1000).toISOString().slice(0, 10);
  return days
    .filter(({ date }) => date >= today)
    .map((day) => ({
      ...day,
      isToday: day.date === today,
      label: day.date === today ? "Today" : weekdayFormat.format(Date.parse(day.date)),
    }));
}
