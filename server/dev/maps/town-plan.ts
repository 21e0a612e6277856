import type { Coordinates } from "../../src/directory/geography";

/*
 * The fictional town of Port Alder. A position is a column and a row of the street grid, and `projectPoint`
 * bends that grid along the shore and over the western hills. The simulated phone stands at [0.3, 0].
 */

export type GridPoint = [column: number, row: number];

export interface Street {
  name: string;
  /** An OpenStreetMap `highway` value. */
  kind: "primary" | "secondary" | "residential" | "footway";
  points: GridPoint[];
  isOneWay?: boolean;
}

export interface GridArea {
  name: string;
  from: GridPoint;
  to: GridPoint;
}

export const WEST_COLUMN = -10;
export const SHORE_COLUMN = 3;
export const SOUTH_ROW = -9;
export const NORTH_ROW = 9;

/** From west to east. */
const COLUMN_NAMES = [
  ...["Ridge Road", "Larch Avenue", "Quarry Avenue", "Juniper Avenue", "College Avenue", "Linden Avenue"],
  ...["Founders Avenue", "Cooper Avenue", "Chapel Avenue", "Foundry Avenue", "Harbor Avenue", "Spear Street"],
  ...["Front Street", "Shoreline Drive"],
];

/** From south to north. */
export const ROW_NAMES = [
  ...["Orchard Road", "Tannery Street", "Willow Street", "Creek Street", "Mill Street", "Granary Street"],
  ...["Station Street", "Anchor Street", "Chandler Street", "Ferry Lane", "Compass Street", "Pine Street"],
  ...["Main Street", "Beacon Street", "Heron Street", "Cedar Street", "Signal Street", "Bluff Street"],
  "Lighthouse Road",
];

const MAJOR_STREET_KINDS: Record<string, Street["kind"]> = {
  "Shoreline Drive": "primary",
  "Founders Avenue": "secondary",
  "Main Street": "secondary",
  "Station Street": "secondary",
};
const ONE_WAY_STREETS = ["Spear Street", "Compass Street"];

export const PARKS: GridArea[] = [
  { name: "Founders Park", from: [-4, 1], to: [-2, 3] },
  { name: "Ferry Green", from: [2, 0], to: [3, 1] },
  { name: "Mariners Square", from: [0, -2], to: [1, -1] },
  { name: "Lighthouse Park", from: [1, 6], to: [3, 9] },
  { name: "Quarry Hill", from: [-9, 4], to: [-6, 7] },
  { name: "College Green", from: [-7, -2], to: [-6, 0] },
];

export const DISTRICTS: { name: string; position: GridPoint }[] = [
  { name: "Old Harbor", position: [1.5, 2.5] },
  { name: "Mill Quarter", position: [-1.5, -4.5] },
  { name: "College Hill", position: [-8, 1.5] },
  { name: "Signal Heights", position: [-2.5, 6.5] },
];

export const PIER_ROWS = [-4, -3, -1.6, 0, 1.4, 3, 4];

/** Alder Creek runs between this row and the next. */
export const CREEK_ROW = -7;

/** Alder Boulevard crosses the grid diagonally, where column minus row has this value. */
export const BOULEVARD_OFFSET = -1;

const BLOCK_WIDTH_M = 125;
const BLOCK_HEIGHT_M = 105;
const GRID_ROTATION_RAD = 0.3;
const METERS_PER_DEGREE = 111_195;
const PHONE_POSITION = { lat: 37.7936, lon: -122.3965 };

export function projectPoint([column, row]: GridPoint): Coordinates {
  const shoreWeight = Math.min(1.2, Math.max(0, (column - 1) / 2));
  const hillWeight = Math.min(1, Math.max(0, (-column - 3) / 5));
  const gridX =
    (column - 0.3) * BLOCK_WIDTH_M +
    shoreWeight * (45 - 75 * Math.cos((row - 0.5) / 2.6)) +
    hillWeight * 45 * Math.sin(row / 1.4);
  const gridY = row * BLOCK_HEIGHT_M + hillWeight * 50 * Math.sin(column / 1.3 + row / 5);
  const eastM = gridX * Math.cos(GRID_ROTATION_RAD) - gridY * Math.sin(GRID_ROTATION_RAD);
  const northM = gridX * Math.sin(GRID_ROTATION_RAD) + gridY * Math.cos(GRID_ROTATION_RAD);
  return {
    lat: PHONE_POSITION.lat + northM / METERS_PER_DEGREE,
    lon: PHONE_POSITION.lon + eastM / METERS_PER_DEGREE / Math.cos((PHONE_POSITION.lat * Math.PI) / 180),
  };
}

/** Returns points a quarter of a block apart, so that the line bends with the grid. */
export function traceLine([fromColumn, fromRow]: GridPoint, [toColumn, toRow]: GridPoint): GridPoint[] {
  const stepCount = Math.ceil(4 * Math.max(Math.abs(toColumn - fromColumn), Math.abs(toRow - fromRow)));
  return Array.from({ length: stepCount + 1 }, (_, step) => [
    fromColumn + ((toColumn - fromColumn) * step) / stepCount,
    fromRow + ((toRow - fromRow) * step) / stepCount,
  ]);
}

export function isInPark([column, row]: GridPoint): boolean {
  return PARKS.some(({ from, to }) => column > from[0] && column < to[0] && row > from[1] && row < to[1]);
}

/** Returns the street from `from` to `to`, in parts, because it continues as a path through a park. */
function createStreet(name: string, from: GridPoint, to: GridPoint): Street[] {
  const points = traceLine(from, to);
  const parts: Street[] = [];
  for (const [index, end] of points.slice(1).entries()) {
    const start = points[index] ?? end;
    const isPath = isInPark([(start[0] + end[0]) / 2, (start[1] + end[1]) / 2]);
    const kind = isPath ? "footway" : (MAJOR_STREET_KINDS[name] ?? "residential");
    const lastPart = parts.at(-1);
    if (lastPart?.kind === kind) lastPart.points.push(end);
    else
      parts.push({
        name: isPath ? "" : name,
        kind,
        points: [start, end],
        isOneWay: ONE_WAY_STREETS.includes(name),
      });
  }
  return parts;
}

export function listStreets(): Street[] {
  const boulevardPoints = traceLine(
    [WEST_COLUMN, WEST_COLUMN - BOULEVARD_OFFSET],
    [SHORE_COLUMN, SHORE_COLUMN - BOULEVARD_OFFSET],
  );
  return [
    ...COLUMN_NAMES.flatMap((name, index) =>
      createStreet(name, [WEST_COLUMN + index, SOUTH_ROW], [WEST_COLUMN + index, NORTH_ROW]),
    ),
    ...ROW_NAMES.flatMap((name, index) =>
      createStreet(name, [WEST_COLUMN, SOUTH_ROW + index], [SHORE_COLUMN, SOUTH_ROW + index]),
    ),
    ...PARKS.map(({ from, to }): Street => ({ name: "", kind: "footway", points: traceLine(from, to) })),
    { name: "Alder Boulevard", kind: "primary", points: boulevardPoints },
  ];
}
