import { createRandom } from "./random";
import {
  BOULEVARD_OFFSET,
  CREEK_ROW,
  isInPark,
  NORTH_ROW,
  PARKS,
  PIER_ROWS,
  SHORE_COLUMN,
  SOUTH_ROW,
  traceLine,
  WEST_COLUMN,
  type GridPoint,
} from "./town-plan";

export interface Shape {
  kind: "countryside" | "land" | "park" | "water" | "pier" | "building";
  points: GridPoint[];
}

const OUTSKIRTS_BLOCKS = 150;
const WATERLINE_COLUMN = SHORE_COLUMN + 0.3;
const DOWNTOWN_RADIUS_BLOCKS = 5;

function traceRectangle([west, south]: GridPoint, [east, north]: GridPoint): GridPoint[] {
  return [
    ...traceLine([west, south], [east, south]),
    ...traceLine([east, south], [east, north]),
    ...traceLine([east, north], [west, north]),
    ...traceLine([west, north], [west, south]),
  ];
}

function traceCreek(): GridPoint[] {
  const centerLine = traceLine(
    [-OUTSKIRTS_BLOCKS, CREEK_ROW + 0.5],
    [WATERLINE_COLUMN + 0.3, CREEK_ROW + 0.5],
  );
  const traceBank = (side: number) =>
    centerLine.map(([column, row]): GridPoint => {
      const halfWidth = 0.07 + 0.16 * Math.exp((column - SHORE_COLUMN) / 3);
      return [column, row + 0.12 * Math.sin(column * 1.5) + side * halfWidth];
    });
  return [...traceBank(1), ...traceBank(-1).reverse()];
}

function tracePond([column, row]: GridPoint, radius: number): GridPoint[] {
  return Array.from({ length: 32 }, (_, step) => {
    const angle = (step / 16) * Math.PI;
    const distance = radius * (1 + 0.15 * Math.sin(3 * angle));
    return [column + distance * Math.cos(angle), row + distance * Math.sin(angle)];
  });
}

function isBuildable(corners: GridPoint[]): boolean {
  const boulevardDistances = corners.map(([column, row]) => column - row - BOULEVARD_OFFSET);
  const isClear = Math.min(...boulevardDistances) > 0.13 || Math.max(...boulevardDistances) < -0.13;
  return isClear && !corners.some(isInPark);
}

/** Lines both long sides of each block with buildings: large ones downtown, houses further out. */
function listBuildings(): Shape[] {
  const { pickNumber } = createRandom(7);
  const outlines: GridPoint[][] = [];
  for (let column = WEST_COLUMN; column < SHORE_COLUMN; column += 1) {
    for (let row = SOUTH_ROW; row < NORTH_ROW; row += 1) {
      if (row === CREEK_ROW) continue;
      const scale = Math.hypot(column, row) < DOWNTOWN_RADIUS_BLOCKS ? 1 : 0.55;
      for (const [frontRow, direction] of [[row + 0.12, 1] as const, [row + 0.88, -1] as const]) {
        for (let west = column + 0.1; west < column + 0.84;) {
          const east = Math.min(column + 0.9, west + scale * pickNumber(0.12, 0.32));
          outlines.push(
            traceRectangle([west, frontRow], [east, frontRow + direction * scale * pickNumber(0.22, 0.37)]),
          );
          west = east + 0.012 / scale ** 2;
        }
      }
    }
  }
  return outlines.filter(isBuildable).map((points) => ({ kind: "building", points }));
}

/** The town's areas in drawing order. */
export function listShapes(): Shape[] {
  const createRectangle = (kind: Shape["kind"], from: GridPoint, to: GridPoint): Shape => ({
    kind,
    points: traceRectangle(from, to),
  });
  const northEastLimit: GridPoint = [OUTSKIRTS_BLOCKS, OUTSKIRTS_BLOCKS];
  return [
    createRectangle("countryside", [-OUTSKIRTS_BLOCKS, -OUTSKIRTS_BLOCKS], northEastLimit),
    createRectangle("land", [WEST_COLUMN - 0.4, SOUTH_ROW - 0.4], [SHORE_COLUMN + 1, NORTH_ROW + 0.4]),
    ...PARKS.map(({ from, to }) => createRectangle("park", from, to)),
    createRectangle("park", [WEST_COLUMN - 0.4, CREEK_ROW], [SHORE_COLUMN, CREEK_ROW + 1]),
    createRectangle("water", [WATERLINE_COLUMN, -OUTSKIRTS_BLOCKS], northEastLimit),
    { kind: "water", points: traceCreek() },
    { kind: "water", points: tracePond([-3.5, 2.5], 0.3) },
    { kind: "water", points: tracePond([-8.5, 5.5], 0.36) },
    ...PIER_ROWS.flatMap((row, index) => {
      const endColumn = WATERLINE_COLUMN + 0.8 + 0.25 * (index % 3);
      return [
        createRectangle("pier", [SHORE_COLUMN + 0.1, row - 0.17], [endColumn, row + 0.17]),
        createRectangle("building", [WATERLINE_COLUMN + 0.1, row - 0.1], [endColumn - 0.2, row + 0.1]),
      ];
    }),
    ...listBuildings(),
  ];
}
