import { decode } from "@googlemaps/polyline-codec";
import { queryOptions } from "@tanstack/react-query";

import type { IconName } from "@/constants/icons";
import { readData, type ApiClient } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import type { Position } from "@/lib/services/location";
import { formatDuration } from "@/lib/text/format";

import { measureDistanceM } from "./distance";

const MAX_SUGGESTED_WALK_M = 1_200;

export type TravelMode = Schemas["TravelMode"];
export type RouteStep = Schemas["RouteStep"];

export interface Route extends Omit<Schemas["Directions"], "polyline"> {
  /** Where the user was when the route was requested. The line starts on the nearest road. */
  origin: Position;
  points: Position[];
}

export const TRAVEL_MODES = {
  walking: { label: "Walk", icon: "directions-walk" },
  driving: { label: "Drive", icon: "directions-car" },
} satisfies Record<TravelMode, { label: string; icon: IconName }>;

export const MANEUVER_ICONS: Record<Schemas["Maneuver"], IconName> = {
  depart: "straight",
  straight: "straight",
  slight_right: "turn-slight-right",
  right: "turn-right",
  sharp_right: "turn-sharp-right",
  slight_left: "turn-slight-left",
  left: "turn-left",
  sharp_left: "turn-sharp-left",
  u_turn: "u-turn-left",
  merge: "merge",
  roundabout: "roundabout-right",
  ferry: "directions-boat",
  stairs: "stairs",
  arrive: "place",
};

export const ROUTE_ERROR_MESSAGES = {
  outside_map: "You or this business are outside the area that Ringwell’s map covers.",
  no_route: "There’s no way to get there with this kind of travel.",
  route_too_long: "It’s too far for this kind of travel.",
  routing_unavailable: "Ringwell can’t give directions right now.",
};

export function suggestTravelMode(origin: Position | undefined, destination: Position): TravelMode {
  return origin && measureDistanceM(origin, destination) <= MAX_SUGGESTED_WALK_M ? "walking" : "driving";
}

export function formatTravelTime(durationS: number): string {
  return formatDuration(Math.max(60, durationS));
}

export function getRouteQueryOptions(
  api: ApiClient,
  origin: Position,
  destination: Position,
  mode: TravelMode,
) {
  const query = { from: `${origin.lat},${origin.lon}`, to: `${destination.lat},${destination.lon}`, mode };
  return queryOptions({
    queryKey: ["route", query, origin],
    async queryFn({ signal }): Promise<Route> {
      const { polyline, ...directions } = await readData(api.GET("/route", { params: { query }, signal }));
      return { ...directions, origin, points: decode(polyline).map(([lat, lon]) => ({ lat, lon })) };
    },
    staleTime: Infinity,
    structuralSharing: false,
  });
}
