import { z } from "zod";

import { createTextSchema } from "../http/schemas";
import { numberInputSchema } from "../numbers/phone-number";
import { normalizeCategory } from "./categories";
import type { Coordinates } from "./geography";
import type { Business } from "./tables";

export const OSM_SOURCE_PREFIX = "osm:";

/** Seven decimals are about 1 cm. A far smaller angle would underflow in PostgreSQL's arithmetic. */
const roundDegrees = (degrees: number) => Number(degrees.toFixed(7));

export const latSchema = z.number().min(-90).max(90).overwrite(roundDegrees);
export const lonSchema = z.number().min(-180).max(180).overwrite(roundDegrees);

/** A decimal number in a URL or a file. `z.coerce.number()` would read an empty value as 0. */
export const decimalTextSchema = z
  .string()
  .trim()
  .regex(/^[+-]?\d*\.?\d+(e[+-]?\d+)?$/i, "must be a decimal number")
  .transform(Number);

export const latTextSchema = decimalTextSchema.pipe(latSchema);
export const lonTextSchema = decimalTextSchema.pipe(lonSchema);

/** Refuses an optional position that has only one coordinate. */
export const completePositionCheck = z.refine<Partial<Coordinates>>(
  ({ lat, lon }) => (lat === undefined) === (lon === undefined),
  "lat and lon must be given together",
);

/** Direction overrides could make one name look like another. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200b\u202a-\u202e\u2066-\u2069]/g;

function collapseWhitespace(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .normalize();
}

/** The rules for a listing, whether a user proposes it or a file contains it. */
export const listingInputSchema = z.object({
  name: createTextSchema(80).overwrite(collapseWhitespace).min(1),
  number: numberInputSchema,
  category: createTextSchema(40).min(1).overwrite(normalizeCategory),
  address: createTextSchema(200).overwrite(collapseWhitespace),
  lat: latSchema,
  lon: lonSchema,
});

const listingSchema = z.object({
  name: z.string(),
  number: z.string().describe("E.164"),
  category: z.string(),
  address: z.string(),
  lat: z.number(),
  lon: z.number(),
});

export const listingChangeSchema = listingSchema.partial().meta({ id: "ListingChange" });

export const businessSchema = z
  .object({
    id: z.uuid(),
    ...listingSchema.shape,
    verified: z.boolean(),
    isFromOpenStreetMap: z
      .boolean()
      .describe("Whether the listing must be shown with OpenStreetMap's credit"),
    updatedAt: z.iso.datetime(),
    distanceM: z.int().optional().describe("Present in search results when lat and lon are given"),
  })
  .meta({ id: "Business" });

export const businessParamsSchema = z.object({ id: z.uuid() });

export const businessUpdatedEvent = { type: "business.updated", schema: businessSchema };
export const businessRemovedEvent = { type: "business.removed", schema: z.object({ id: z.uuid() }) };

export function serializeBusiness(business: Business): z.infer<typeof businessSchema> {
  const { id, name, number, category, address, lat, lon, verified, sourceKey, updatedAt } = business;
  return {
    id,
    name,
    number,
    category,
    address,
    lat,
    lon,
    verified,
    isFromOpenStreetMap: sourceKey?.startsWith(OSM_SOURCE_PREFIX) ?? false,
    updatedAt: updatedAt.toISOString(),
  };
}
