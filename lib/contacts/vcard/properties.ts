/** A property in jCard form (RFC 7095), as ical.js reads and writes it. */
export type CardProperty = [
  name: string,
  parameters: Record<string, string | string[] | undefined>,
  valueType: string,
  ...values: (string | (string | string[])[])[],
];

/** Labels and the TYPE values that stand for them. The first entry whose types are all present applies. */
export const LABEL_TYPES: [label: string, types: string[]][] = [
  ["Work fax", ["WORK", "FAX"]],
  ["Home fax", ["HOME", "FAX"]],
  ["Other fax", ["FAX"]],
  ["Pager", ["PAGER"]],
  ["Work mobile", ["WORK", "CELL"]],
  ["Mobile", ["CELL"]],
  ["Main", ["MAIN"]],
  ["Home", ["HOME"]],
  ["Work", ["WORK"]],
];

export const DEFAULT_LABEL = "Other";

/** The text fields that are one property each. */
export const TEXT_PROPERTIES = {
  nickname: "nickname",
  phoneticGivenName: "x-phonetic-first-name",
  phoneticFamilyName: "x-phonetic-last-name",
  jobTitle: "title",
  note: "note",
} as const;

/** The year that Apple writes for a date without one, since vCard 3.0 requires a year. */
export const PLACEHOLDER_YEAR = 1604;

/** The category that Google and Android give to favorites. */
export const FAVORITE_CATEGORY = "starred";
