import { z } from "zod";

import { defineRoute } from "../http/route";
import { createPageSchema, createTextSchema } from "../http/schemas";
import { normalizeCategory } from "./categories";
import { calculateDistanceM } from "./geography";
import {
  businessParamsSchema,
  businessSchema,
  completePositionCheck,
  latTextSchema,
  lonTextSchema,
  serializeBusiness,
} from "./schemas";
import { SEARCH_MODES } from "./search/conditions";
import { searchBusinesses } from "./search/search";
import { getBusiness } from "./store";

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 50;

const searchQuerySchema = z
  .object({
    q: createTextSchema(100).default("").describe("Words of a name or category, or digits of a number"),
    mode: z
      .enum(SEARCH_MODES)
      .default("text")
      .describe("With t9, three or more digits also match the keypad spelling of a name"),
    category: createTextSchema(400).default("").describe("One category, or several separated by commas"),
    lat: latTextSchema.optional(),
    lon: lonTextSchema.optional(),
    sort: z
      .enum(["relevance", "distance"])
      .default("relevance")
      .describe("Without lat and lon, distance falls back to relevance"),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
    cursor: z.string().max(4_000).optional(),
  })
  .check(completePositionCheck);

export const searchBusinessesRoute = defineRoute(
  {
    operationId: "searchBusinesses",
    summary: "Search the business directory",
    method: "get",
    path: "/businesses",
    access: "guest",
    query: searchQuerySchema,
    response: createPageSchema(businessSchema),
  },
  ({ config, database }) =>
    async ({ query: { q, mode, category, lat, lon, sort, limit, cursor } }) => {
      const origin = lat === undefined || lon === undefined ? undefined : { lat, lon };
      const { items, nextCursor } = await searchBusinesses(database, config.homeRegion, {
        query: q,
        mode,
        categories: category.split(",").filter(Boolean).map(normalizeCategory),
        nearestTo: sort === "distance" ? origin : undefined,
        limit,
        cursor,
      });
      return {
        items: items.map((business) => ({
          ...serializeBusiness(business),
          distanceM: origin && Math.round(calculateDistanceM(origin, business)),
        })),
        nextCursor,
      };
    },
);

export const getBusinessRoute = defineRoute(
  {
    operationId: "getBusiness",
    summary: "Get one business",
    method: "get",
    path: "/businesses/{id}",
    access: "guest",
    params: businessParamsSchema,
    response: businessSchema,
  },
  ({ database }) =>
    async ({ params }) =>
      serializeBusiness(await getBusiness(database, params.id)),
);
