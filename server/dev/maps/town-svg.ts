import type { TileAddress } from "../../src/maps/tiles/tile-source";
import { convertToWorld, listLabels, TILE_POINTS, type Label, type WorldPoint } from "./town-labels";
import { listStreets } from "./town-plan";
import { listShapes, type Shape } from "./town-shapes";

const TILE_PIXELS = 2 * TILE_POINTS;
const MIN_BUILDING_ZOOM = 15;

const SHAPE_COLORS: Record<Shape["kind"], string> = {
  countryside: "#DCEBD3",
  land: "#F3F1EA",
  park: "#C8E6C0",
  water: "#A9D3F0",
  pier: "#EAE7DE",
  building: "#E1DDD3",
};

/** In drawing order. `width` is in points at zoom 16. */
const STREET_STYLES = [
  { kind: "footway", fill: "#F1F8EC", casing: "#B5D8AC", width: 2 },
  { kind: "residential", fill: "#FFFFFF", casing: "#DAD6CB", width: 7 },
  { kind: "secondary", fill: "#FFF6D6", casing: "#E6D9A8", width: 9 },
  { kind: "primary", fill: "#FDE09A", casing: "#E9C46F", width: 11 },
];

const LABEL_ATTRIBUTES: Record<Label["style"], string> = {
  street: 'font-size="9.5" fill="#636A73"',
  park: 'font-size="10" font-weight="500" fill="#3C7A45"',
  district: 'font-size="10" letter-spacing="1" fill="#6C7480"',
  town: 'font-size="14" font-weight="500" fill="#3D434B"',
  water: 'font-size="12" font-style="italic" fill="#3D78A8"',
};

/** Returns the function that draws one tile of the town as SVG. */
export function createTownRenderer(): (address: TileAddress) => string {
  const shapes = listShapes().map(({ kind, points }) => ({ kind, points: points.map(convertToWorld) }));
  const streets = listStreets().map(({ kind, points }) => ({ kind, points: points.map(convertToWorld) }));

  return ({ z: zoom, x: tileX, y: tileY }) => {
    const convertToTile = ({ x, y }: WorldPoint) => [
      (x * 2 ** zoom - tileX) * TILE_POINTS,
      (y * 2 ** zoom - tileY) * TILE_POINTS,
    ];
    const isNearTile = (point: WorldPoint) =>
      convertToTile(point).every((value) => Math.abs(value - TILE_POINTS / 2) < TILE_POINTS);
    const formatPoints = (points: WorldPoint[]) =>
      points
        .flatMap(convertToTile)
        .map((value) => value.toFixed(2))
        .join();

    const areas = shapes
      .filter(
        ({ kind, points }) => kind !== "building" || (zoom >= MIN_BUILDING_ZOOM && points.some(isNearTile)),
      )
      .map(({ kind, points }) => `<polygon points="${formatPoints(points)}" fill="${SHAPE_COLORS[kind]}"/>`);

    const roads = (["casing", "fill"] as const).flatMap((layer) =>
      STREET_STYLES.flatMap((style) => {
        const width = style.width * 1.75 ** (zoom - 16) + (layer === "casing" ? 1.2 : 0);
        const attributes = `fill="none" stroke="${style[layer]}" stroke-width="${width}"`;
        return streets
          .filter(({ kind, points }) => kind === style.kind && points.some(isNearTile))
          .map(({ points }) => `<polyline points="${formatPoints(points)}" ${attributes}/>`);
      }),
    );

    const labels = listLabels(zoom)
      .filter(({ center }) => isNearTile(center))
      .flatMap(({ text, style, center, angleDeg }) => {
        const transform = `translate(${formatPoints([center])}) rotate(${angleDeg})`;
        return ['stroke="#FFF" stroke-opacity="0.8" stroke-width="2.5"', ""].map(
          (halo) =>
            `<text transform="${transform}" y="3.4" ${LABEL_ATTRIBUTES[style]} ${halo}>${text}</text>`,
        );
      });

    return `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_PIXELS}" height="${TILE_PIXELS}"
      viewBox="0 0 ${TILE_POINTS} ${TILE_POINTS}" stroke-linecap="round" stroke-linejoin="round"
      font-family="Roboto, Helvetica, Arial, sans-serif" text-anchor="middle">
      ${[...areas, ...roads, ...labels].join("")}</svg>`;
  };
}
