import { getDistance } from "geolib";
import type { CountryCode } from "libphonenumber-js";

import type { Position } from "@/lib/services/location";

const METERS_PER_MILE = 1_609.344;
const METERS_PER_FOOT = 0.3048;
const MILE_REGIONS: CountryCode[] = ["US", "GB", "LR", "MM"];

const wholeFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });
const tenthsFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });

/** The great-circle distance, as in the server's search results. */
export function measureDistanceM(from: Position, to: Position): number {
  return getDistance(from, to);
}

function formatShortDistance(value: number, unit: string): string {
  return `${Math.max(10, Math.round(value / 10) * 10)} ${unit}`;
}

function formatLongDistance(value: number, unit: string): string {
  return `${(value < 10 ? tenthsFormat : wholeFormat).format(value)} ${unit}`;
}

/** "300 ft" and "0.3 mi" where road signs use miles, otherwise "90 m" and "1.2 km". */
export function formatDistance(distanceM: number, homeRegion: CountryCode): string {
  if (!MILE_REGIONS.includes(homeRegion)) {
    return distanceM < 995
      ? formatShortDistance(distanceM, "m")
      : formatLongDistance(distanceM / 1_000, "km");
  }
  const miles = distanceM / METERS_PER_MILE;
  return miles < 0.1
    ? formatShortDistance(distanceM / METERS_PER_FOOT, "ft")
    : formatLongDistance(miles, "mi");
}
