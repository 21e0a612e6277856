import { panCamera } from "@/lib/maps/projection";
import { formatRoutePath, projectRoute } from "@/lib/maps/route-path";

const SIZE = { width: 400, height: 400 };
const CAMERA = { center: { lat: 37.7936, lon: -122.3965 }, zoom: 16 };

/** Formats the route whose points are at these screen coordinates. */
function formatScreenRoute(points) {
  const route = points.map(([x, y]) => panCamera(CAMERA, { x: 200 - x, y: 200 - y }).center);
  return formatRoutePath(projectRoute(route), CAMERA, SIZE);
}

test("draws a segment that crosses the map between two points outside it", () => {
  expect(
    formatScreenRoute([
      [-500, 100],
      [900, 100],
    ]),
  ).toBe("M-500.0 100.0L900.0 100.0");
});

test("leaves out the segments outside the map", () => {
  const path = formatScreenRoute([
    [100, 100],
    [600, 100],
    [900, 200],
    [600, 300],
    [100, 300],
  ]);

  expect(path).toBe("M100.0 100.0L600.0 100.0M600.0 300.0L100.0 300.0");
});

test("leaves out a point that is less than one point from the previous one", () => {
  expect(
    formatScreenRoute([
      [100, 100],
      [100.4, 100],
      [300, 100],
    ]),
  ).toBe("M100.0 100.0L300.0 100.0");
});
