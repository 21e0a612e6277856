import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

const EARTH_RADIUS_M = 6_371_000;

export interface Coordinates {
  lat: number;
  lon: number;
}

/**
 * The point on the unit sphere, as a `cube`. The chord between two such points grows with their distance, also
 * across the antimeridian. The expression is inline because a function call in an index breaks `pg_restore`.
 */
export function buildUnitVector(lat: SQLWrapper, lon: SQLWrapper): SQL {
  return sql`cube(array[cosd(${lat}) * cosd(${lon}), cosd(${lat}) * sind(${lon}), sind(${lat})])`;
}

/** Returns the great-circle distance by the haversine formula. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const convertToRadians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
