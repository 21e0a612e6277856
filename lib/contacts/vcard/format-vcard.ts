import ICAL from "ical.js";

import { BIRTHDAY_LABEL, getDisplayName, type LabeledDate } from "../contact-record";
import {
  DEFAULT_LABEL,
  FAVORITE_CATEGORY,
  LABEL_TYPES,
  PLACEHOLDER_YEAR,
  TEXT_PROPERTIES,
  type CardProperty,
} from "./properties";
import type { Card } from "./read-card";

/** A line has at most 75 bytes, including the space that starts a continuation. */
const FOLD_LENGTH = 74;

interface LabeledProperty {
  name: string;
  label: string;
  value: string | string[];
}

/** ical.js escapes a line feed but not a carriage return, which would start a new property. */
function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, "\n");
}

function createProperty(
  name: string,
  value: string | string[],
  parameters: CardProperty[1] = {},
): CardProperty {
  const normalized = Array.isArray(value) ? value.map(normalizeLineBreaks) : normalizeLineBreaks(value);
  return [name, parameters, "text", normalized];
}

/** A standard label becomes TYPE values. Any other goes into a group with X-ABLabel, as Apple and Google write it. */
function createLabeledProperties({ name, label, value }: LabeledProperty, index: number): CardProperty[] {
  const type = LABEL_TYPES.find(([standardLabel]) => standardLabel === label)?.[1];
  if (type) return [createProperty(name, value, { type })];
  if (label === DEFAULT_LABEL) return [createProperty(name, value)];
  const group = `item${index + 1}`;
  return [createProperty(name, value, { group }), createProperty("x-ablabel", label, { group })];
}

function formatDate({ year, month, day }: LabeledDate): string {
  return new Date(Date.UTC(year ?? PLACEHOLDER_YEAR, month - 1, day)).toISOString().slice(0, 10);
}

function createBirthdayProperty(date: LabeledDate): CardProperty {
  const parameters = date.year === null ? { "x-apple-omit-year": String(PLACEHOLDER_YEAR) } : {};
  return createProperty("bday", formatDate(date), parameters);
}

/** Declares `property` as text, so that ical.js escapes its value and adds no VALUE parameter. */
function formatProperty(property: CardProperty): string {
  const [name, , , value] = property;
  const definition = { defaultType: "text", ...(Array.isArray(value) && { structuredValue: ";" }) };
  return ICAL.stringify.property(
    property,
    { ...ICAL.design.vcard3, property: { [name]: definition } },
    false,
  );
}

/** Base64 needs no escaping and can be folded anywhere, while ical.js would examine each character. */
function formatPhoto(photoBase64: string): string {
  const line = `PHOTO;ENCODING=b;TYPE=JPEG:${photoBase64}`;
  return Array.from({ length: Math.ceil(line.length / FOLD_LENGTH) }, (_, index) =>
    line.slice(index * FOLD_LENGTH, (index + 1) * FOLD_LENGTH),
  ).join("\r\n ");
}

/** Formats one contact as a vCard 3.0. `photoBase64` is a JPEG. */
export function formatCard({ record, isBusiness }: Card, photoBase64: string | null): string {
  const labeledProperties: LabeledProperty[] = [
    ...record.phones.map((phone) => ({ ...phone, name: "tel" })),
    ...record.emails.map((email) => ({ ...email, name: "email" })),
    ...record.urls.map((url) => ({ ...url, name: "url" })),
    ...record.relations.map((relation) => ({ ...relation, name: "x-abrelatednames" })),
    ...record.addresses.map(({ label, street, city, region, postcode, country }) => ({
      name: "adr",
      label,
      value: ["", "", street, city, region, postcode, country],
    })),
    ...record.dates
      .filter(({ label }) => label !== BIRTHDAY_LABEL)
      .map((date) => ({ name: "x-abdate", label: date.label, value: formatDate(date) })),
  ];
  const optionalProperties = [
    ...Object.entries(TEXT_PROPERTIES).map(([field, name]) =>
      createProperty(name, record[field as keyof typeof TEXT_PROPERTIES]),
    ),
    createProperty("org", record.department ? [record.company, record.department] : [record.company]),
    createProperty("categories", record.isFavorite ? FAVORITE_CATEGORY : ""),
    createProperty("x-abshowas", isBusiness ? "COMPANY" : ""),
  ];
  const properties = [
    createProperty("fn", getDisplayName(record)),
    createProperty("n", [
      record.familyName,
      record.givenName,
      record.middleName,
      record.prefix,
      record.suffix,
    ]),
    ...labeledProperties.flatMap(createLabeledProperties),
    ...record.dates.filter(({ label }) => label === BIRTHDAY_LABEL).map(createBirthdayProperty),
    ...optionalProperties.filter(([, , , value]) => String(value) !== ""),
  ];
  const lines = [...properties.map(formatProperty), ...(photoBase64 ? [formatPhoto(photoBase64)] : [])];
  return ["BEGIN:VCARD", "VERSION:3.0", ...lines, "END:VCARD", ""].join("\r\n");
}
