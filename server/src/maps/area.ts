import { secondsInDay } from "date-fns/constants";
import sharp from "sharp";
import { z } from "zod";

import type { Area } from "../area";
import { latTextSchema, lonTextSchema } from "../directory/schemas";
import { ProblemError } from "../http/problem";
import { defineRoute } from "../http/route";
import { directionsSchema, travelModeSchema } from "./routing/router";
import { mapInfoSchema, MAX_ZOOM, type TileSource } from "./tiles/tile-source";

const TILE_MAX_AGE_SEC = 30 * secondsInDay;
const TILE_SIZE_PX = 256;

const pointSchema = z
  .string()
  .transform((text) => text.split(","))
  .pipe(z.tuple([latTextSchema, lonTextSchema], "must be LAT,LON"))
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

function renderEmptyTile(): Promise<Buffer> {
  return sharp({
    create: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 4, background: "transparent" },
  })
    .png()
    .toBuffer();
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
    summary: "Get one map tile, which is transparent where the map has none",
    method: "get",
    path: "/tiles/{z}/{x}/{y}.png",
    access: "guest",
    params: tileAddressSchema,
    responseContentType: "image/png",
  },
  ({ tileSource }) => {
    // After a 404, Android's map retries without end, and the iOS map caches the error as a tile.
    const emptyTile = renderEmptyTile();
    return async ({ params, response }) => {
      const tile = (await requireTileSource(tileSource).readTile(params)) ?? (await emptyTile);
      response.type("png").set("Cache-Control", `public, max-age=${TILE_MAX_AGE_SEC}`).send(tile);
    };
  },
);

export const mapsArea: Area = { routes: [getDirectionsRoute, getMapInfoRoute, getTileRoute] };
