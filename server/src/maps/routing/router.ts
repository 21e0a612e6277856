import { z } from "zod";

import type { Coordinates } from "../../directory/geography";

export const travelModeSchema = z.enum(["walking", "driving"]).meta({ id: "TravelMode" });

const maneuverSchema = z
  .enum([
    "depart",
    "straight",
    "slight_right",
    "right",
    "sharp_right",
    "slight_left",
    "left",
    "sharp_left",
    "u_turn",
    "merge",
    "roundabout",
    "ferry",
    "stairs",
    "arrive",
  ])
  .meta({ id: "Maneuver" });

const stepSchema = z
  .object({
    instruction: z.string(),
    maneuver: maneuverSchema,
    distanceM: z.int().describe("From this maneuver to the next"),
    durationS: z.int(),
    pointIndex: z.int().describe("The point of polyline at which the maneuver is made"),
  })
  .meta({ id: "RouteStep" });

export const directionsSchema = z
  .object({
    distanceM: z.int(),
    durationS: z.int(),
    polyline: z.string().describe("An encoded polyline with five decimals"),
    steps: z.array(stepSchema),
  })
  .meta({ id: "Directions" });

export type TravelMode = z.infer<typeof travelModeSchema>;
export type Maneuver = z.infer<typeof maneuverSchema>;
export type Directions = z.infer<typeof directionsSchema>;

export interface Router {
  /** Throws a 422 ProblemError if there is no route. */
  findRoute(from: Coordinates, to: Coordinates, mode: TravelMode): Promise<Directions>;
}
