import polylineCodec from "@googlemaps/polyline-codec";
import { expect, test } from "vitest";

import { projectPoint } from "../../dev/maps/town-plan";
import { calculateDistanceM } from "../../src/directory/geography";
import { startTestServer } from "../support/test-server";

function formatPoint(gridPoint) {
  const { lat, lon } = projectPoint(gridPoint);
  return `${lat},${lon}`;
}

async function requestRoute(query, overrides?) {
  const { guest } = await startTestServer(overrides);
  return guest.get("/route").query({ from: formatPoint([0.5, 0]), to: formatPoint([-1.5, 3]), ...query });
}

test("returns a line from the origin to the destination", async () => {
  const { body } = await requestRoute({ mode: "walking" });

  const points = polylineCodec.decode(body.polyline).map(([lat, lon]) => ({ lat, lon }));
  expect(calculateDistanceM(points[0], projectPoint([0.5, 0]))).toBeLessThan(2);
  expect(calculateDistanceM(points.at(-1), projectPoint([-1.5, 3]))).toBeLessThan(2);
});

test("names the turns, with the distance to the next one", async () => {
  const { body } = await requestRoute({ to: formatPoint([0, -0.5]), mode: "walking" });

  expect(body.steps).toMatchObject([
    {
      maneuver: "depart",
      instruction: "Walk west on Ferry Lane",
      pointIndex: 0,
      distanceM: expect.closeTo(62, -1),
    },
    { maneuver: "left", instruction: "Turn left onto Harbor Avenue", distanceM: expect.closeTo(52, -1) },
    { maneuver: "arrive" },
  ]);
});

test("sends a car, but not a pedestrian, around a one-way street", async () => {
  const southbound = { from: formatPoint([1, -3.25]), to: formatPoint([1, -3.75]) };

  const walking = await requestRoute({ ...southbound, mode: "walking" });
  const driving = await requestRoute({ ...southbound, mode: "driving" });

  expect(walking.body.distanceM).toBeLessThan(60);
  expect(driving.body.distanceM).toBeGreaterThan(300);
});

test("gives concurrent requests the same routes as sequential ones", async () => {
  const { router } = (await startTestServer()).dependencies;
  const destinations = Array.from({ length: 60 }, (_, index) => projectPoint([-(index % 10), index % 7]));
  const findRoute = (destination) => router.findRoute(projectPoint([0.5, 0]), destination, "driving");
  const expected = [];
  for (const destination of destinations) expected.push(await findRoute(destination));

  expect(await Promise.all(destinations.map(findRoute))).toEqual(expected);
});

test.each([
  { query: { to: formatPoint([12, 0]) }, status: 422, expected: "outside_map" },
  { query: { to: "38.5,-121.5" }, status: 422, expected: "outside_map" },
  { query: { to: "48.8,2.3" }, status: 422, expected: "route_too_long" },
  { query: { to: "37.79" }, status: 400, expected: "invalid_request" },
  { query: { to: "," }, status: 400, expected: "invalid_request" },
  { query: { mode: "flying" }, status: 400, expected: "invalid_request" },
])("refuses $query with $expected", async ({ query, status, expected }) => {
  expect((await requestRoute(query)).body).toMatchObject({ status, code: expected });
});

test("answers 503 when no graph is configured", async () => {
  expect((await requestRoute({}, { router: undefined })).body).toMatchObject({
    status: 503,
    code: "routing_unavailable",
  });
});
