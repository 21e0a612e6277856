import type { Listing } from "../../src/directory/tables";
import { createRandom } from "../maps/random";
import {
  BOULEVARD_OFFSET,
  CREEK_ROW,
  isInPark,
  projectPoint,
  ROW_NAMES,
  SHORE_COLUMN,
  SOUTH_ROW,
  WEST_COLUMN,
  type GridPoint,
} from "../maps/town-plan";

export type TownBusiness = Listing & { verified: boolean };

export const SPOOFED_BANK_NUMBER = "+16695550190";

/** The listings that tests and screenshots refer to. */
const FIXED_BUSINESSES: [
  name: string,
  category: string,
  number: string,
  position: GridPoint,
  verified: boolean,
][] = [
  ["Harbor Dental", "dentist", "+14155550126", [-0.5, 1.8], true],
  ["Maya's Kitchen", "restaurant", "+14155550129", [1.4, -1.2], true],
  ["Ferry Lane Coffee", "cafe", "+16695550191", [0.8, 0.2], true],
  ["Copper Kettle Coffee", "cafe", "+16695550192", [-1.6, 3.2], false],
  ["Northlight Coffee Roasters", "cafe", "+16695550193", [2.5, 2.2], true],
  ["Port Alder Credit Union", "bank", SPOOFED_BANK_NUMBER, [-1.3, -1.8], true],
];

/** Each category's names, and the patterns that make more of them from `NAME_STEMS`. */
const NAMES_BY_CATEGORY: Record<string, string[]> = {
  cafe: [
    "Coffee & Rye",
    "Little Heron Coffee",
    "Second Shift Coffee",
    "Café Lumière",
    "* Coffee Bar",
    "* Tea Room",
  ],
  restaurant: [
    "Taquería El Faro Azul",
    "Phở Bến Cảng",
    "* Pizza",
    "* Grill",
    "* Noodle House",
    "* Oyster Bar",
  ],
  bar: ["The Salty Lantern", "* Taproom", "* Tavern"],
  bakery: ["Crumb & Crust", "* Bakery"],
  doctor: ["* Family Clinic", "* Eye Care"],
  dentist: ["* Dental Care"],
  pharmacy: ["* Pharmacy"],
  hospital: ["Port Alder General Hospital"],
  veterinarian: ["* Animal Clinic"],
  grocery: ["100% Organic Market", "* Market", "* Deli"],
  clothing: ["* Outfitters"],
  electronics: ["* Phone Repair"],
  hardware: ["* Hardware"],
  bookshop: ["* Books"],
  florist: ["* Flowers"],
  shop: ["* Cycles"],
  bank: ["* Savings Bank"],
  salon: ["* Barbers", "* Hair Studio"],
  laundry: ["* Cleaners"],
  trades: ["* Plumbing"],
  office: ["* Insurance"],
  car_service: ["* Auto Repair"],
  fuel: ["* Fuel Stop"],
  hotel: ["The Lighthouse Inn", "* Hotel"],
  gym: ["* Fitness", "* Yoga"],
  culture: ["Alder Maritime Museum", "The Foundry Theatre"],
  school: ["Port Alder College", "* School"],
  government: ["Port Alder Town Hall", "Port Alder Library", "Port Alder Post Office"],
};

const NAME_STEMS = [
  ...[
    "Juniper",
    "Dockside",
    "Tidewater",
    "Blue Gull",
    "Old Mill",
    "Seaglass",
    "Bellweather",
    "Driftwood",
    "Kestrel",
  ],
  ...[
    "Signal Hill",
    "Anchor",
    "Saltmarsh",
    "Evergreen",
    "Bayview",
    "Compass",
    "Larkspur",
    "Creekside",
    "Marigold",
  ],
  ...["Sandpiper", "Granary", "Windward", "Beacon", "Quarry Hill"],
];
const STEM_COUNT_PER_PATTERN = 5;
const AREA_CODES = ["341", "669"];

function describeLocation(position: GridPoint) {
  const [column, row] = position;
  const streetRow = Math.round(row);
  const houseNumber = 2 * Math.round((SHORE_COLUMN - column) * 20) + (row > streetRow ? 0 : 1);
  return { address: `${houseNumber} ${ROW_NAMES[streetRow - SOUTH_ROW]}`, ...projectPoint(position) };
}

export function listTownBusinesses(): TownBusiness[] {
  const { pickNumber, pickItem } = createRandom(11);

  /** Picks a street frontage. The sum of two draws favours the centre of town. */
  function pickPosition(): GridPoint {
    const column = pickNumber(WEST_COLUMN / 2, 2.5) + pickNumber(WEST_COLUMN / 2, 2.5);
    const row = Math.round(pickNumber(-4, 4) + pickNumber(-4, 4)) + pickItem([-0.2, 0.2]);
    const isOnStreet =
      Math.abs(column - Math.round(column)) < 0.15 || Math.abs(column - row - BOULEVARD_OFFSET) < 0.3;
    const isUnbuilt = column > SHORE_COLUMN || Math.floor(row) === CREEK_ROW || isInPark([column, row]);
    return isOnStreet || isUnbuilt ? pickPosition() : [column, row];
  }

  let stemIndex = 0;
  const expandPattern = (pattern: string) =>
    Array.from({ length: pattern.includes("*") ? STEM_COUNT_PER_PATTERN : 1 }, () =>
      pattern.replace("*", NAME_STEMS[stemIndex++ % NAME_STEMS.length] ?? ""),
    );
  const generatedBusinesses = Object.entries(NAMES_BY_CATEGORY)
    .flatMap(([category, patterns]) => patterns.flatMap(expandPattern).map((name) => ({ name, category })))
    .map((business, index) => ({
      ...business,
      number: `+1${AREA_CODES[Math.floor(index / 100)]}5550${100 + (index % 100)}`,
      ...describeLocation(pickPosition()),
      verified: pickNumber() < 0.3,
    }));
  const fixedBusinesses = FIXED_BUSINESSES.map(([name, category, number, position, verified]) => ({
    name,
    category,
    number,
    ...describeLocation(position),
    verified,
  }));
  return [...fixedBusinesses, ...generatedBusinesses];
}
