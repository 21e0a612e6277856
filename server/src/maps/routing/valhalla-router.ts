import { once } from "node:events";

import polylineCodec from "@googlemaps/polyline-codec";
import { z } from "zod";

import { ProblemError } from "../../http/problem";
import type { Directions, Maneuver, Router } from "./router";
import { createValhallaConfig, MAX_ROAD_DISTANCE_M } from "./valhalla-config";

const ROUTE_TIMEOUT_MS = 10_000;
const VALHALLA_POLYLINE_DECIMALS = 6;
const COSTING_MODELS = { walking: "pedestrian", driving: "auto" };

/** Valhalla's maneuver types. Any other is `straight`. */
const MANEUVER_TYPES: [Maneuver, number[]][] = [
  ["depart", [1, 2, 3]],
  ["arrive", [4, 5, 6]],
  ["slight_right", [9, 18, 20, 23]],
  ["right", [10]],
  ["sharp_right", [11]],
  ["u_turn", [12, 13]],
  ["sharp_left", [14]],
  ["left", [15]],
  ["slight_left", [16, 19, 21, 24]],
  ["merge", [25, 37, 38]],
  ["roundabout", [26, 27]],
  ["ferry", [28, 29]],
  ["stairs", [39, 40, 41]],
];

const NO_ROUTE_REFUSAL = ["no_route", "No road connects from and to in this mode"] as const;

/** Valhalla's error codes for requests that have no answer. */
const REFUSALS: Record<number, readonly [code: string, detail: string]> = {
  154: ["route_too_long", "from and to are too far apart for this mode"],
  170: NO_ROUTE_REFUSAL,
  171: ["outside_map", `from and to must be within ${MAX_ROAD_DISTANCE_M} m of a road on the map`],
  442: NO_ROUTE_REFUSAL,
};

const costSchema = z.object({ length: z.number(), time: z.number() });
const legSchema = z.object({
  shape: z.string(),
  summary: costSchema,
  maneuvers: z.array(
    costSchema.extend({ type: z.int(), instruction: z.string(), begin_shape_index: z.int() }),
  ),
});
const responseSchema = z.object({ trip: z.object({ legs: z.tuple([legSchema]) }) });

function convertCost({ length: lengthKm, time }: z.infer<typeof costSchema>) {
  return { distanceM: Math.round(lengthKm * 1_000), durationS: Math.round(time) };
}

function convertLeg({ shape, summary, maneuvers }: z.infer<typeof legSchema>): Directions {
  return {
    ...convertCost(summary),
    polyline: polylineCodec.encode(polylineCodec.decode(shape, VALHALLA_POLYLINE_DECIMALS)),
    steps: maneuvers.map((step) => ({
      ...convertCost(step),
      instruction: step.instruction.replace(/\.$/, ""),
      maneuver: MANEUVER_TYPES.find(([, types]) => types.includes(step.type))?.[0] ?? "straight",
      pointIndex: step.begin_shape_index,
    })),
  };
}

function rethrowAsProblem(error: Error & { code?: number }): never {
  const refusal = REFUSALS[error.code ?? 0];
  throw refusal ? new ProblemError(422, ...refusal) : error;
}

async function rejectOnTimeout(): Promise<never> {
  await once(AbortSignal.timeout(ROUTE_TIMEOUT_MS), "abort");
  throw new ProblemError(504, "routing_timeout", `No route was found within ${ROUTE_TIMEOUT_MS} ms`);
}

/** Routes on worker threads of this process. The optional native package loads with the first request. */
export function createValhallaRouter(graphDirectory: string): Router {
  const createActor = async () => {
    const { Actor } = await import("@valhallajs/valhallajs");
    return new Actor(createValhallaConfig(graphDirectory));
  };
  let actor: ReturnType<typeof createActor> | undefined;

  return {
    async findRoute(from, to, mode) {
      actor ??= createActor();
      const request = (await actor).route({ locations: [from, to], costing: COSTING_MODELS[mode] });
      const response = await Promise.race([request.catch(rethrowAsProblem), rejectOnTimeout()]);
      return convertLeg(responseSchema.parse(response).trip.legs[0]);
    },
  };
}
