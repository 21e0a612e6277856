import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/tokens";

export const CATEGORY_GROUPS = {
  food: { label: "Food", icon: "restaurant", tone: "warning" },
  health: { label: "Health", icon: "medical-services", tone: "success" },
  shops: { label: "Shops", icon: "shopping-bag", tone: "primary" },
  services: { label: "Services", icon: "work", tone: "primary" },
  travel: { label: "Travel", icon: "directions-car", tone: "muted" },
  leisure: { label: "Leisure", icon: "theater-comedy", tone: "success" },
  public: { label: "Public", icon: "account-balance", tone: "muted" },
} satisfies Record<string, CategoryDetails>;

export type CategoryGroup = keyof typeof CATEGORY_GROUPS;

export const CATEGORY_GROUP_NAMES = Object.keys(CATEGORY_GROUPS) as CategoryGroup[];

export interface CategoryDetails {
  label: string;
  icon: IconName;
  tone: Tone;
}

const CATEGORIES: [category: string, group: CategoryGroup, label: string, icon: IconName][] = [
  ["restaurant", "food", "Restaurant", "restaurant"],
  ["cafe", "food", "Café", "local-cafe"],
  ["bar", "food", "Bar", "local-bar"],
  ["bakery", "food", "Bakery", "bakery-dining"],
  ["doctor", "health", "Doctor", "medical-services"],
  ["dentist", "health", "Dentist", "medical-services"],
  ["pharmacy", "health", "Pharmacy", "local-pharmacy"],
  ["hospital", "health", "Hospital", "local-hospital"],
  ["veterinarian", "health", "Vet", "pets"],
  ["grocery", "shops", "Groceries", "local-grocery-store"],
  ["clothing", "shops", "Clothing", "checkroom"],
  ["electronics", "shops", "Electronics", "devices"],
  ["hardware", "shops", "Hardware", "hardware"],
  ["bookshop", "shops", "Books", "menu-book"],
  ["florist", "shops", "Florist", "local-florist"],
  ["shop", "shops", "Shop", "shopping-bag"],
  ["bank", "services", "Bank", "account-balance"],
  ["salon", "services", "Hair and beauty", "content-cut"],
  ["laundry", "services", "Laundry", "local-laundry-service"],
  ["trades", "services", "Home repairs", "plumbing"],
  ["office", "services", "Office", "work"],
  ["car_service", "travel", "Car service", "car-repair"],
  ["fuel", "travel", "Fuel", "local-gas-station"],
  ["hotel", "travel", "Hotel", "hotel"],
  ["gym", "leisure", "Fitness", "fitness-center"],
  ["culture", "leisure", "Arts and culture", "theater-comedy"],
  ["school", "public", "Education", "school"],
  ["government", "public", "Public service", "account-balance"],
];

export const FALLBACK_CATEGORY = "other";

export function listCategories(group: CategoryGroup): string[] {
  return CATEGORIES.filter((entry) => entry[1] === group).map(([category]) => category);
}

/** Imported listings can have any category. One without an entry here is shown as words: "Bowling alley". */
export function getCategoryDetails(category: string): CategoryDetails {
  const entry = CATEGORIES.find(([candidate]) => candidate === category);
  if (entry) {
    const [, group, label, icon] = entry;
    return { label, icon, tone: CATEGORY_GROUPS[group].tone };
  }
  const words = category === FALLBACK_CATEGORY ? "other business" : category.replaceAll("_", " ");
  return { label: words.charAt(0).toUpperCase() + words.slice(1), icon: "storefront", tone: "primary" };
}
