import type { CountryCode } from "libphonenumber-js/max";

import { InvalidRowError } from "../../imports/csv-rows";
import { FALLBACK_CATEGORY, findKnownCategory, normalizeCategory } from "../categories";
import { parseNationalNumber } from "../national-number";
import { listingInputSchema } from "../schemas";
import type { OsmTags } from "./osm-blocks";
import { parseField } from "./staging";

const PHONE_KEYS = ["phone", "contact:phone", "mobile", "contact:mobile"];
const CATEGORY_KEYS = ["amenity", "shop", "healthcare", "tourism", "leisure", "craft", "office"];

/** The categories of values that have none of their own, such as `shop=kites`. */
const GENERIC_CATEGORIES: Record<string, string> = {
  shop: "shop",
  healthcare: "doctor",
  craft: "trades",
  office: "office",
};

export function hasPhoneTag(tags: OsmTags): boolean {
  return PHONE_KEYS.some((key) => key in tags);
}

/** A tag can list several numbers. The first valid one is used. */
function findNumber(tags: OsmTags, homeRegion: CountryCode): string {
  const texts = PHONE_KEYS.flatMap((key) => tags[key] ?? []);
  for (const text of texts.flatMap((list) => [...list.split(/[;,]| or /), ...list.split("/")])) {
    const number = parseNationalNumber(text.replace(/[()]/g, " ").trim(), homeRegion);
    if (number) return number;
  }
  const quotedText = JSON.stringify(texts.join(";"));
  throw new InvalidRowError(`phone ${quotedText} is not a national number (HOME_REGION is ${homeRegion})`);
}

function findCategory(tags: OsmTags): string {
  const entries = CATEGORY_KEYS.flatMap((key) =>
    tags[key] ? [{ key, value: tags[key].split(";")[0] ?? "" }] : [],
  );
  const candidates = [
    ...entries.map(({ value }) => findKnownCategory(value)),
    ...entries.map(({ key }) => GENERIC_CATEGORIES[key]),
    ...entries.map(({ value }) => (value === "yes" ? undefined : normalizeCategory(value))),
  ];
  return candidates.find(Boolean) ?? FALLBACK_CATEGORY;
}

function formatAddress(tags: OsmTags): string {
  const street = [tags["addr:housenumber"], tags["addr:street"]].filter(Boolean).join(" ");
  return tags["addr:full"] ?? [tags["addr:street"] && street, tags["addr:city"]].filter(Boolean).join(", ");
}

/** Reads a listing from an element's tags, or throws InvalidRowError. */
export function parseOsmTags(tags: OsmTags, homeRegion: CountryCode) {
  const { shape } = listingInputSchema;
  return {
    name: parseField("name", shape.name, tags.name ?? tags.brand ?? ""),
    number: findNumber(tags, homeRegion),
    category: parseField("category", shape.category, findCategory(tags)),
    address: parseField("address", shape.address, formatAddress(tags)),
  };
}
