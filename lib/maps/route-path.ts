import type { Position } from "@/lib/services/location";
import type { MapCamera, MapSize } from "@/lib/services/maps";

import { projectPosition, type Point } from "./projection";

/** More than half the width of the line, so that a segment just outside the map is still drawn. */
const CLIP_MARGIN = 8;
/** A point nearer than this to the previous one makes no visible difference. */
const MIN_SEGMENT_LENGTH = 1;

/** Projects `route` at zoom 0. The result holds for every camera, so a pan needs no trigonometry. */
export function projectRoute(route: Position[]): Point[] {
  return route.map((position) => projectPosition(position, 0));
}

function isOutsideRange(start: number, end: number, length: number): boolean {
  return Math.max(start, end) < -CLIP_MARGIN || Math.min(start, end) > length + CLIP_MARGIN;
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** The SVG path of the visible part of a projected route. Its size depends on the screen, not on the route. */
export function formatRoutePath(worldPoints: Point[], { center, zoom }: MapCamera, size: MapSize): string {
  const scale = 2 ** zoom;
  const origin = projectPosition(center, 0);
  let path = "";
  let start: Point | undefined;
  let isConnected = false;

  for (const { x, y } of worldPoints) {
    const end = { x: (x - origin.x) * scale + size.width / 2, y: (y - origin.y) * scale + size.height / 2 };
    if (start && Math.hypot(end.x - start.x, end.y - start.y) < MIN_SEGMENT_LENGTH) continue;
    if (!start || isOutsideRange(start.x, end.x, size.width) || isOutsideRange(start.y, end.y, size.height)) {
      isConnected = false;
    } else {
      path += `${isConnected ? "" : `M${formatPoint(start)}`}L${formatPoint(end)}`;
      isConnected = true;
    }
    start = end;
  }
  return path;
}
