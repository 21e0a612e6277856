import { splitWords } from "./search/words";

export const FALLBACK_CATEGORY = "other";

/** The categories that the app has an icon for, each with its synonyms and OpenStreetMap tag values. */
const CATEGORY_ALIASES: Record<string, string[]> = {
  restaurant: ["restaurants", "fast_food", "food_court", "diner", "ice_cream"],
  cafe: ["cafes", "coffee", "coffee_shop"],
  bar: ["bars", "pub", "biergarten", "nightclub"],
  bakery: ["bakeries", "pastry", "confectionery"],
  doctor: ["doctors", "clinic", "physician", "physiotherapist", "optometrist"],
  dentist: ["dentists"],
  pharmacy: ["pharmacies", "chemist", "drugstore"],
  hospital: ["hospitals"],
  veterinarian: ["veterinary", "vet"],
  grocery: ["groceries", "supermarket", "convenience", "greengrocer", "butcher", "deli"],
  clothing: ["clothes", "shoes", "boutique", "fashion"],
  electronics: ["mobile_phone", "computer"],
  hardware: ["doityourself"],
  bookshop: ["books", "bookstore"],
  florist: ["florists", "flowers"],
  shop: ["shops", "store", "stores"],
  bank: ["banks", "credit_union"],
  salon: ["salons", "hairdresser", "barber", "beauty", "massage"],
  laundry: ["laundromat", "dry_cleaning"],
  trades: ["plumber", "electrician", "locksmith", "carpenter"],
  office: ["offices"],
  car_service: ["car_repair", "mechanic", "car_wash", "car_rental", "tyres"],
  fuel: ["gas", "gas_station", "petrol", "charging_station"],
  hotel: ["hotels", "hostel", "motel", "guest_house"],
  gym: ["gyms", "fitness", "fitness_centre", "sports_centre"],
  culture: ["museum", "gallery", "theatre", "cinema", "arts_centre", "attraction"],
  school: ["schools", "college", "university", "kindergarten", "childcare"],
  government: ["townhall", "courthouse", "police", "fire_station", "post_office", "library", "diplomatic"],
};

const categoriesByAlias = new Map(
  Object.entries(CATEGORY_ALIASES).flatMap(([category, aliases]) =>
    [category, ...aliases].map((alias) => [alias, category] as const),
  ),
);

export function findKnownCategory(alias: string): string | undefined {
  return categoriesByAlias.get(alias);
}

/** Returns the known category that `text` names, or else `text` as lower-case words joined by underscores. */
export function normalizeCategory(text: string): string {
  const alias = splitWords(text.replaceAll("_", " ")).join("_");
  return findKnownCategory(alias) ?? (alias || FALLBACK_CATEGORY);
}
