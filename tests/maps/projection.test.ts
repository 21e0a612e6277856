import { formatDistance, measureDistanceM } from "@/lib/maps/distance";
import {
  convertToCamera,
  convertToRegion,
  convertToScreen,
  fitCamera,
  listVisibleTiles,
  zoomCamera,
} from "@/lib/maps/projection";

const SIZE = { width: 390, height: 450 };
const ZOOM_RANGE = { minZoom: 0, maxZoom: 18 };
const CAMERA = { center: { lat: 37.7936, lon: -122.3965 }, zoom: 16 };

test("finds the standard XYZ tile of a position", () => {
  expect(listVisibleTiles(CAMERA, { width: 1, height: 1 }, 15)).toMatchObject([{ z: 15, x: 5243, y: 12663 }]);
});

test("leaves no seam between tiles at a fractional zoom", () => {
  const [first, second] = listVisibleTiles({ ...CAMERA, zoom: 16.37 }, SIZE, 16);

  expect(first.frame.left + first.frame.width).toBe(second.frame.left);
});

test("fits positions exactly between the insets", () => {
  const positions = [CAMERA.center, { lat: 37.794, lon: -122.39 }];

  const camera = fitCamera(positions, SIZE, { top: 10, right: 90, bottom: 10, left: 40 }, ZOOM_RANGE);

  expect(positions.map((position) => convertToScreen(position, camera, SIZE).x)).toEqual([
    expect.closeTo(40),
    expect.closeTo(300),
  ]);
});

test("keeps the focal point fixed while zooming", () => {
  const position = { lat: 37.795, lon: -122.395 };
  const { x, y } = convertToScreen(position, CAMERA, SIZE);

  const camera = zoomCamera(CAMERA, 0.7, ZOOM_RANGE, { x: x - SIZE.width / 2, y: y - SIZE.height / 2 });

  expect(convertToScreen(position, camera, SIZE)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
});

test("converts a camera to a native map's region and back", () => {
  expect(convertToCamera(convertToRegion(CAMERA, SIZE), SIZE)).toEqual({
    ...CAMERA,
    zoom: expect.closeTo(16),
  });
});

test("measures a distance across the country on the sphere", () => {
  const newYork = { lat: 40.7128, lon: -74.006 };

  expect(measureDistanceM(CAMERA.center, newYork) / 1_000).toBeCloseTo(4_131, -1);
});

test.each([
  { distanceM: 91, homeRegion: "US", expected: "300 ft" },
  { distanceM: 480, homeRegion: "US", expected: "0.3 mi" },
  { distanceM: 40_000, homeRegion: "US", expected: "25 mi" },
  { distanceM: 994, homeRegion: "KR", expected: "990 m" },
  { distanceM: 996, homeRegion: "KR", expected: "1 km" },
])("formats $distanceM m in $homeRegion as $expected", ({ distanceM, homeRegion, expected }) => {
  expect(formatDistance(distanceM, homeRegion)).toBe(expected);
});
