import { createGuidance, REROUTE_INTERVAL_MS } from "@/lib/maps/guidance";
import { calculateProgress } from "@/lib/maps/progress";

/** A position in metres east and north of 0°, 0°. */
function createPosition(eastM, northM) {
  return { lat: northM / 111_195, lon: eastM / 111_195 };
}

/** A route with one step and 100 seconds for each side of the line through `corners`. */
function createRoute(corners, origin = corners[0]) {
  const steps = corners.map(([east, north], pointIndex) => {
    const [nextEast, nextNorth] = corners[pointIndex + 1] ?? [east, north];
    const distanceM = Math.hypot(nextEast - east, nextNorth - north);
    return { instruction: `Step ${pointIndex}`, pointIndex, distanceM, durationS: distanceM && 100 };
  });
  return {
    origin: createPosition(...origin),
    points: corners.map((corner) => createPosition(...corner)),
    steps,
  };
}

const CORNER_ROUTE = [
  [0, 0],
  [0, 200],
  [300, 200],
];
const OUT_AND_BACK_ROUTE = [
  [0, 0],
  [0, 300],
  [8, 300],
  [8, 0],
];

test("measures what remains from the nearest point of the line", () => {
  expect(calculateProgress(createRoute(CORNER_ROUTE), createPosition(10, 50))).toMatchObject({
    nextStep: { instruction: "Step 1" },
    distanceToNextStepM: expect.closeTo(150),
    remainingDistanceM: expect.closeTo(450),
    remainingDurationS: expect.closeTo(175),
    isOffRoute: false,
  });
});

test("does not skip to the way back on a route that doubles back", () => {
  const progress = calculateProgress(createRoute(OUT_AND_BACK_ROUTE), createPosition(7, 5));

  expect(progress).toMatchObject({ nextStep: { instruction: "Step 1" }, hasArrived: false });
});

test("does not return to the way out on a route that doubles back", () => {
  const progress = calculateProgress(createRoute(OUT_AND_BACK_ROUTE), createPosition(1, 100), 2);

  expect(progress.nextStep.instruction).toBe("Step 3");
});

test("does not count a start away from every road as leaving the route", () => {
  expect(calculateProgress(createRoute(CORNER_ROUTE, [-150, 0]), createPosition(-145, 0)).isOffRoute).toBe(
    false,
  );
});

test("does not count a distant position past the end as an arrival", () => {
  expect(calculateProgress(createRoute(CORNER_ROUTE), createPosition(500, 200))).toMatchObject({
    hasArrived: false,
    isOffRoute: true,
  });
});

test("follows the new route after leaving the old one", async () => {
  const newRoute = createRoute([
    [100, 0],
    [100, 200],
    [300, 200],
  ]);
  const guidance = createGuidance(createRoute(CORNER_ROUTE), async () => newRoute);

  await guidance.updatePosition(createPosition(100, 0));

  expect(guidance.store.getState()).toMatchObject({ route: newRoute, progress: { isOffRoute: false } });
});

test("does not repeat a failed route request for each new position", async () => {
  const findRoute = jest.fn().mockRejectedValue(new Error("Offline"));
  const guidance = createGuidance(createRoute(CORNER_ROUTE), findRoute);

  for (const eastM of [100, 101, 102]) await guidance.updatePosition(createPosition(eastM, 0));

  expect(findRoute).toHaveBeenCalledTimes(1);
});

test("repeats a failed route request after the interval, without a new position", async () => {
  const findRoute = jest.fn().mockRejectedValue(new Error("Offline"));
  const guidance = createGuidance(createRoute(CORNER_ROUTE), findRoute);
  await guidance.updatePosition(createPosition(100, 0));
  jest.spyOn(Date, "now").mockReturnValueOnce(Date.now() + REROUTE_INTERVAL_MS);

  await guidance.rerouteIfNeeded();

  expect(findRoute).toHaveBeenCalledTimes(2);
});
