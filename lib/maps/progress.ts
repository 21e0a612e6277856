import type { Position } from "@/lib/services/location";

import { clampValue, type Point } from "./projection";
import type { Route, RouteStep } from "./route";

const METERS_PER_DEGREE = 111_195;
/** Wider than a phone's usual position error between buildings. */
const OFF_ROUTE_DISTANCE_M = 40;
const ARRIVAL_DISTANCE_M = 15;
/** Where a route passes one spot twice, a later pass must be this much closer to be chosen. */
const LATER_PASS_PENALTY_M = 15;

export interface RouteProgress {
  /** The user is between this point of the route and the next. */
  segmentIndex: number;
  /** The part of the line that is still ahead. */
  remainingPoints: Position[];
  nextStep: RouteStep | undefined;
  distanceToNextStepM: number;
  remainingDistanceM: number;
  remainingDurationS: number;
  isOffRoute: boolean;
  hasArrived: boolean;
}

/** Metres east and north of `origin` in a local plane, which is accurate over the length of a segment. */
function measureOffset(origin: Position, position: Position): Point {
  return {
    x: (position.lon - origin.lon) * METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180),
    y: (position.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

function measurePlanarDistanceM(from: Position, to: Position): number {
  const { x, y } = measureOffset(from, to);
  return Math.hypot(x, y);
}

function snapToSegment(position: Position, start: Position, end: Position): Position {
  const segment = measureOffset(start, end);
  const offset = measureOffset(start, position);
  const squaredLength = segment.x ** 2 + segment.y ** 2;
  const fraction =
    squaredLength && clampValue((offset.x * segment.x + offset.y * segment.y) / squaredLength, 0, 1);
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: start.lon + (end.lon - start.lon) * fraction,
  };
}

function findNearestSegment(points: Position[], position: Position, firstIndex: number) {
  let nearest = { segmentIndex: firstIndex, snappedPosition: position, distanceM: Infinity };
  let isSamePass = true;
  for (let index = firstIndex; index < points.length - 1; index += 1) {
    const snappedPosition = snapToSegment(position, points[index] ?? position, points[index + 1] ?? position);
    const distanceM = measurePlanarDistanceM(position, snappedPosition);
    if (distanceM > nearest.distanceM + LATER_PASS_PENALTY_M) isSamePass = false;
    if (distanceM < nearest.distanceM - (isSamePass ? 0 : LATER_PASS_PENALTY_M)) {
      nearest = { segmentIndex: index, snappedPosition, distanceM };
      isSamePass = true;
    }
  }
  return nearest;
}

function measureLengthM(points: Position[]): number {
  return points.reduce(
    (total, point, index) => total + measurePlanarDistanceM(points[index - 1] ?? point, point),
    0,
  );
}

/** Locates `position` on `route`, at or after `previousSegmentIndex`, so that progress never runs backward. */
export function calculateProgress(route: Route, position: Position, previousSegmentIndex = 0): RouteProgress {
  const { segmentIndex, snappedPosition, distanceM } = findNearestSegment(
    route.points,
    position,
    previousSegmentIndex,
  );
  const remainingPoints = [snappedPosition, ...route.points.slice(segmentIndex + 1)];
  const remainingDistanceM = measureLengthM(remainingPoints);
  const currentStep = route.steps.findLast((step) => step.pointIndex <= segmentIndex);
  const laterSteps = route.steps.filter((step) => step.pointIndex > segmentIndex);
  const [nextStep] = laterSteps;
  const distanceToNextStepM = measureLengthM(
    remainingPoints.slice(0, (nextStep?.pointIndex ?? 0) - segmentIndex + 1),
  );
  const secondsPerMeter = currentStep?.distanceM ? currentStep.durationS / currentStep.distanceM : 0;
  const isNearLine = distanceM <= OFF_ROUTE_DISTANCE_M;

  return {
    segmentIndex: isNearLine ? segmentIndex : previousSegmentIndex,
    remainingPoints,
    nextStep,
    distanceToNextStepM,
    remainingDistanceM,
    remainingDurationS: laterSteps.reduce(
      (total, step) => total + step.durationS,
      distanceToNextStepM * secondsPerMeter,
    ),
    // Someone who starts away from any road has not left the route, and a new one would be the same.
    isOffRoute: !isNearLine && measurePlanarDistanceM(position, route.origin) > OFF_ROUTE_DISTANCE_M,
    hasArrived: isNearLine && remainingDistanceM <= ARRIVAL_DISTANCE_M,
  };
}
