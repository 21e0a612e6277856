import { DISTRICTS, listStreets, PARKS, projectPoint, type GridPoint, type Street } from "./town-plan";

/** The app draws a tile 256 points wide. */
export const TILE_POINTS = 256;
const MIN_LABEL_DISTANCE_POINTS = 62;
const MIN_LABEL_ZOOMS = { primary: 15, secondary: 15, residential: 16, footway: Infinity };

/** A position in Web Mercator, where the world is one unit wide. */
export interface WorldPoint {
  x: number;
  y: number;
}

export interface Label {
  text: string;
  style: "street" | "park" | "district" | "town" | "water";
  center: WorldPoint;
  angleDeg: number;
}

export function convertToWorld(point: GridPoint): WorldPoint {
  const { lat, lon } = projectPoint(point);
  return { x: (lon + 180) / 360, y: (1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2 };
}

function createAreaLabel(text: string, style: Label["style"], position: GridPoint): Label {
  return { text, style, center: convertToWorld(position), angleDeg: 0 };
}

function listAreaLabels(zoom: number): Label[] {
  if (zoom < 15) return [createAreaLabel("Port Alder", "town", [-3, 0])];
  if (zoom === 15)
    return DISTRICTS.map(({ name, position }) => createAreaLabel(name.toUpperCase(), "district", position));
  return PARKS.map(({ name, from, to }) =>
    createAreaLabel(name, "park", [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2]),
  );
}

/** Labels stand mid-block, staggered from one street to the next. */
function listStreetLabels({ name, points }: Street, streetIndex: number, zoom: number): Label[] {
  const interval = zoom >= 17 ? 8 : 16;
  return points.slice(1, -1).flatMap((point, index) => {
    if ((index + 4 * streetIndex) % interval !== 1) return [];
    const from = convertToWorld(points[index] ?? point);
    const to = convertToWorld(points[index + 2] ?? point);
    const angleDeg = (Math.atan((to.y - from.y) / (to.x - from.x)) * 180) / Math.PI;
    return [{ text: name, style: "street", center: convertToWorld(point), angleDeg }];
  });
}

/** Returns the labels of one zoom level, without those that would collide with an earlier one. */
export function listLabels(zoom: number): Label[] {
  const candidates = [
    createAreaLabel("Alder Bay", "water", [7, 0]),
    ...listAreaLabels(zoom),
    ...listStreets()
      .filter(({ kind }) => zoom >= MIN_LABEL_ZOOMS[kind])
      .reverse()
      .flatMap((street, index) => listStreetLabels(street, index, zoom)),
  ];
  const minDistance = MIN_LABEL_DISTANCE_POINTS / TILE_POINTS / 2 ** zoom;
  const labels: Label[] = [];
  for (const candidate of candidates) {
    const { x, y } = candidate.center;
    if (labels.every(({ center }) => Math.hypot(center.x - x, center.y - y) > minDistance))
      labels.push(candidate);
  }
  return labels;
}
