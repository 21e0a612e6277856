import { z } from "zod";

import type { Area } from "../area";
import { decimalTextSchema, latSchema, lonSchema } from "../directory/schemas";
import { ProblemError } from "../http/problem";
import { defineRoute } from "../http/route";
import { directionsSchema, travelModeSchema } from "./routing/router";
import { mapInfoSchema, MAX_ZOOM, type TileSource } from "./tiles/tile-source";

const TILE_MAX_AGE_SEC = 30 * 86_400;

const pointSchema = z
  .string()
  .transform((text) => text.split(","))
  .pipe(z.tuple([decimalTextSchema.pipe(latSchema), decimalTextSchema.pipe(lonSchema)], "must be LAT,LON"))
  .transform(([lat, lon]) => ({ lat, lon }))
  .describe("LAT,LON");

const tileIndexSchema = z.coerce.number().int().min(0);
const tileAddressSchema = z
  .object({ z: tileIndexSchema.max(MAX_ZOOM), x: tileIndexSchema, y: tileIndexSchema })
  .refine((address) => Math.max(address.x, address.y) < 2 ** address.z, "x and y must be less than 2^z");

function requireTileSource(tileSource: TileSource | undefined): TileSource {
  if (tileSource) return tileSource;
  throw new ProblemError(503, "map_unavailable", "The server has no map tiles");
}

const getDirectionsRoute = defineRoute(
  {
    operationId: "getDirections",
    summary: "Find a route. A 422 has the code outside_map, no_route or route_too_long",
    method: "get",
    path: "/route",
    access: "guest",
    query: z.object({ from: pointSchema, to: pointSchema, mode: travelModeSchema.default("driving") }),
    response: directionsSchema,
  },
  ({ router }) =>
    async ({ query }) => {
      if (!router) throw new ProblemError(503, "routing_unavailable", "The server has no routing graph");
      return router.findRoute(query.from, query.to, query.mode);
    },
);

const getMapInfoRoute = defineRoute(
  {
    operationId: "getMapInfo",
    summary: "Get the map's zoom range and credit",
    method: "get",
    path: "/map",
    access: "guest",
    response: mapInfoSchema,
  },
  ({ tileSource }) =>
    () =>
      requireTileSource(tileSource).getInfo(),
);

const getTileRoute = defineRoute(
  {
    operationId: "getTile",
    summary: "Get one map tile",
    method: "get",
    path: "/tiles/{z}/{x}/{y}.png",
    access: "guest",
    params: tileAddressSchema,
    responseContentType: "image/png",
  },
  ({ tileSource }) =>
    async ({ params, response }) => {
      const tile = await requireTileSource(tileSource).readTile(params);
      if (!tile) throw new ProblemError(404, "tile_not_found", "The map has no tile at this address");
      response.type("png").set("Cache-Control", `public, max-age=${TILE_MAX_AGE_SEC}`).send(tile);
    },
);

export const mapsArea: Area = { routes: [getDirectionsRoute, getMapInfoRoute, getTileRoute] };
