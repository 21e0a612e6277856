export const TEXT_FIELDS = [
  "prefix",
  "givenName",
  "middleName",
  "familyName",
  "suffix",
  "nickname",
  "phoneticGivenName",
  "phoneticFamilyName",
  "company",
  "department",
  "jobTitle",
  "note",
] as const;

export type TextField = (typeof TEXT_FIELDS)[number];

export const BIRTHDAY_LABEL = "Birthday";

export interface LabeledValue {
  /** The device's ID for a stored value. A new value has none. */
  id?: string;
  /** As users read it, such as "Mobile". */
  label: string;
  value: string;
}

export interface PostalAddress {
  label: string;
  street: string;
  city: string;
  region: string;
  postcode: string;
  country: string;
}

export interface LabeledDate {
  label: string;
  year: number | null;
  /** 1 to 12. */
  month: number;
  day: number;
}

/** The fields of a contact that the app reads and writes. A missing text field is an empty string. */
export interface ContactRecord extends Record<TextField, string> {
  phones: LabeledValue[];
  emails: LabeledValue[];
  urls: LabeledValue[];
  relations: LabeledValue[];
  addresses: PostalAddress[];
  dates: LabeledDate[];
  photoUri: string | null;
  isFavorite: boolean;
}

export interface StoredContactRecord extends ContactRecord {
  id: string;
}

/** The fields that an edit can change. A list replaces the stored one, whose values are identified by `id`. */
export type ContactChanges = Partial<
  Pick<
    ContactRecord,
    "givenName" | "familyName" | "company" | "note" | "phones" | "emails" | "photoUri" | "isFavorite"
  >
>;

export function createTextFields(getValue: (field: TextField) => string): Record<TextField, string> {
  const entries = TEXT_FIELDS.map((field) => [field, getValue(field)]);
  return Object.fromEntries(entries) as Record<TextField, string>;
}

const EMPTY_TEXT_FIELDS = createTextFields(() => "");

export function createContactRecord(fields: Partial<ContactRecord> = {}): ContactRecord {
  return {
    ...EMPTY_TEXT_FIELDS,
    phones: [],
    emails: [],
    urls: [],
    relations: [],
    addresses: [],
    dates: [],
    photoUri: null,
    isFavorite: false,
    ...fields,
  };
}

export function getPersonName({ prefix, givenName, middleName, familyName, suffix }: ContactRecord): string {
  return [prefix, givenName, middleName, familyName, suffix].filter(Boolean).join(" ");
}

/** Empty only if the record has no name, company, number or email address. */
export function getDisplayName(record: ContactRecord): string {
  const { nickname, company, phones, emails } = record;
  return getPersonName(record) || nickname || company || phones[0]?.value || emails[0]?.value || "";
}

export function formatAddress({ street, city, region, postcode, country }: PostalAddress): string {
  return [street, city, `${region} ${postcode}`.trim(), country].filter(Boolean).join(", ");
}
