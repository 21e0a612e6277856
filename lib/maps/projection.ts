import type { Position } from "@/lib/services/location";
import type { MapCamera, MapInfo, MapSize, TileAddress } from "@/lib/services/maps";

const TILE_SIZE = 256;
const MAX_LAT = 85;
/** The most detailed tiles stay readable when they are enlarged this much. */
const MAX_OVERZOOM_LEVELS = 1;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Point {
  x: number;
  y: number;
}

type ZoomRange = Pick<MapInfo, "minZoom" | "maxZoom">;

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Web Mercator, in points from the world's north-west corner. */
export function projectPosition({ lat, lon }: Position, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    x: ((lon + 180) / 360) * worldSize,
    y: ((1 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / Math.PI) / 2) * worldSize,
  };
}

function unprojectPoint({ x, y }: Point, zoom: number): Position {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const lat = Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / worldSize))) / RADIANS_PER_DEGREE;
  return { lat: clampValue(lat, -MAX_LAT, MAX_LAT), lon: clampValue((x / worldSize) * 360 - 180, -180, 180) };
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function convertToScreen(position: Position, { center, zoom }: MapCamera, size: MapSize): Point {
  const point = projectPosition(position, zoom);
  const centerPoint = projectPosition(center, zoom);
  return { x: point.x - centerPoint.x + size.width / 2, y: point.y - centerPoint.y + size.height / 2 };
}

/** Moves the map's content by `offset` points, as a drag does. */
export function panCamera({ center, zoom }: MapCamera, offset: Point): MapCamera {
  const { x, y } = projectPosition(center, zoom);
  return { center: unprojectPoint({ x: x - offset.x, y: y - offset.y }, zoom), zoom };
}

/** Zooms by `levelCount` levels around the point at `offset` from the map's middle. */
export function zoomCamera(
  camera: MapCamera,
  levelCount: number,
  range: ZoomRange,
  offset = { x: 0, y: 0 },
): MapCamera {
  const zoom = clampValue(camera.zoom + levelCount, range.minZoom, range.maxZoom + MAX_OVERZOOM_LEVELS);
  const { center } = panCamera(camera, { x: -offset.x, y: -offset.y });
  return panCamera({ center, zoom }, offset);
}

/** The closest camera within `range` that shows all `positions` inside `insets`. */
export function fitCamera(positions: Position[], size: MapSize, insets: Insets, range: ZoomRange): MapCamera {
  const points = positions.map((position) => projectPosition(position, 0));
  const [west, east] = findRange(points.map(({ x }) => x));
  const [north, south] = findRange(points.map(({ y }) => y));
  const scale = Math.min(
    Math.max(1, size.width - insets.left - insets.right) / (east - west),
    Math.max(1, size.height - insets.top - insets.bottom) / (south - north),
  );
  const camera = {
    center: unprojectPoint({ x: (west + east) / 2, y: (north + south) / 2 }, 0),
    zoom: Math.max(range.minZoom, Math.min(range.maxZoom, Math.log2(scale))),
  };
  return panCamera(camera, { x: (insets.left - insets.right) / 2, y: (insets.top - insets.bottom) / 2 });
}

function findRange(values: number[]): [min: number, max: number] {
  return [values.reduce((a, b) => Math.min(a, b)), values.reduce((a, b) => Math.max(a, b))];
}

export interface FramedTile extends TileAddress {
  frame: { left: number; top: number; width: number; height: number };
}

/** The tiles of level `z` that cover the screen. Frames are whole points, so neighbours leave no seam. */
export function listVisibleTiles({ center, zoom }: MapCamera, size: MapSize, z: number): FramedTile[] {
  const tileSize = TILE_SIZE * 2 ** (zoom - z);
  const centerPoint = projectPosition(center, zoom);

  function listSpans(centerOffset: number, length: number) {
    const start = centerOffset - length / 2;
    const firstIndex = Math.max(0, Math.floor(start / tileSize));
    const lastIndex = Math.min(2 ** z - 1, Math.floor((start + length) / tileSize));
    const getEdge = (index: number) => Math.round(index * tileSize - start);
    return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => {
      const index = firstIndex + offset;
      return { index, edge: getEdge(index), length: getEdge(index + 1) - getEdge(index) };
    });
  }

  return listSpans(centerPoint.y, size.height).flatMap((row) =>
    listSpans(centerPoint.x, size.width).map((column) => ({
      z,
      x: column.index,
      y: row.index,
      frame: { left: column.edge, top: row.edge, width: column.length, height: row.length },
    })),
  );
}

/** The area that `camera` shows, in the form that react-native-maps takes. */
export function convertToRegion(camera: MapCamera, size: MapSize) {
  const northWest = panCamera(camera, { x: size.width / 2, y: size.height / 2 }).center;
  const southEast = panCamera(camera, { x: -size.width / 2, y: -size.height / 2 }).center;
  return {
    latitude: camera.center.lat,
    longitude: camera.center.lon,
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lon - northWest.lon,
  };
}

export function convertToCamera(region: ReturnType<typeof convertToRegion>, size: MapSize): MapCamera {
  return {
    center: { lat: region.latitude, lon: region.longitude },
    zoom: Math.log2((360 * size.width) / (TILE_SIZE * region.longitudeDelta)),
  };
}
