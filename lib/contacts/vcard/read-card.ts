import { isExists } from "date-fns/isExists";

import { parseTelLink } from "@/lib/keypad/dial-text";

import {
  BIRTHDAY_LABEL,
  createContactRecord,
  getPersonName,
  type ContactRecord,
  type LabeledDate,
  type LabeledValue,
  type PostalAddress,
} from "../contact-record";
import {
  DEFAULT_LABEL,
  FAVORITE_CATEGORY,
  LABEL_TYPES,
  PLACEHOLDER_YEAR,
  TEXT_PROPERTIES,
  type CardProperty,
} from "./properties";

/** Apple's names for standard labels that the app words differently. */
const APPLE_LABELS = new Map([
  ["AssistantPhone", "Assistant"],
  ["HomePage", "Homepage"],
  ["HomeFAX", "Home fax"],
  ["WorkFAX", "Work fax"],
  ["OtherFAX", "Other fax"],
]);

export interface Card {
  record: ContactRecord;
  isBusiness: boolean;
}

function findProperties(properties: CardProperty[], name: string): CardProperty[] {
  return properties.filter(([propertyName]) => propertyName === name);
}

function getText([, , , ...values]: CardProperty): string {
  return values.flat(2).join(",").trim();
}

/** The distinct values of every property called `name`, joined by `separator`. */
function readText(properties: CardProperty[], name: string, separator = ", "): string {
  return [...new Set(findProperties(properties, name).map(getText))].filter(Boolean).join(separator);
}

/** The components of a structured value. `separator` joins the values within one component. */
function getComponents(property: CardProperty | undefined, separator: string): string[] {
  return [property?.[3] ?? []].flat().map((component) => [component].flat().join(separator).trim());
}

function readLabel(properties: CardProperty[], [, parameters]: CardProperty): string {
  const labelProperty = findProperties(properties, "x-ablabel").find(
    ([, { group }]) => group !== undefined && group === parameters.group,
  );
  const customLabel = labelProperty && getText(labelProperty).replace(/^_\$!<(.*)>!\$_$/, "$1");
  if (customLabel) return APPLE_LABELS.get(customLabel) ?? customLabel;

  const types = [parameters.type ?? []].flat(2);
  const upperCaseTypes = types.map((type) => type.toUpperCase());
  const standardEntry = LABEL_TYPES.find(([, required]) =>
    required.every((type) => upperCaseTypes.includes(type)),
  );
  return standardEntry?.[0] ?? types.find((type) => /^X-./i.test(type))?.slice(2) ?? DEFAULT_LABEL;
}

function readValues(properties: CardProperty[], name: string): LabeledValue[] {
  return findProperties(properties, name)
    .map((property) => ({ label: readLabel(properties, property), value: getText(property) }))
    .filter(({ value }) => value !== "");
}

function readAddresses(properties: CardProperty[]): PostalAddress[] {
  return findProperties(properties, "adr").flatMap((property) => {
    const components = getComponents(property, ",");
    if (!components.some(Boolean)) return [];
    const [city = "", region = "", postcode = "", country = ""] = components.slice(3);
    const street = components.slice(0, 3).filter(Boolean).join("\n");
    return { label: readLabel(properties, property), street, city, region, postcode, country };
  });
}

function parseDate({ label, value }: LabeledValue): LabeledDate[] {
  const match = value.match(/^(\d{4}|-)-?(\d{2})-?(\d{2})(T|$)/);
  if (!match) return [];
  const year = Number(match[1]) || PLACEHOLDER_YEAR;
  const [month, day] = [Number(match[2]), Number(match[3])];
  if (!isExists(year, month - 1, day)) return [];
  return [{ label, year: year === PLACEHOLDER_YEAR ? null : year, month, day }];
}

function readDates(properties: CardProperty[]): LabeledDate[] {
  return [
    ...readValues(properties, "bday").map(({ value }) => ({ label: BIRTHDAY_LABEL, value })),
    ...readValues(properties, "anniversary").map(({ value }) => ({ label: "Anniversary", value })),
    ...readValues(properties, "x-abdate"),
  ].flatMap(parseDate);
}

/** An embedded photo as a data URI. A link is ignored: fetching it would tell its host about the import. */
function readPhotoUri(properties: CardProperty[]): string | null {
  const [photo] = findProperties(properties, "photo");
  // A regular expression takes several times longer on a value of this size.
  const value = photo ? getText(photo).replaceAll(" ", "").replaceAll("\t", "").replaceAll("\\", "") : "";
  if (value.startsWith("data:image/")) return value;
  const isLink = value.includes(":");
  return value === "" || isLink ? null : `data:image/jpeg;base64,${value}`;
}

export function readCard(properties: CardProperty[]): Card {
  const [familyName = "", givenName = "", middleName = "", prefix = "", suffix = ""] = getComponents(
    findProperties(properties, "n")[0],
    " ",
  );
  const [company = "", ...departments] = getComponents(findProperties(properties, "org")[0], ",");
  const record = createContactRecord({
    prefix,
    givenName,
    middleName,
    familyName,
    suffix,
    company,
    department: departments.filter(Boolean).join(", "),
    nickname: readText(properties, TEXT_PROPERTIES.nickname),
    phoneticGivenName: readText(properties, TEXT_PROPERTIES.phoneticGivenName),
    phoneticFamilyName: readText(properties, TEXT_PROPERTIES.phoneticFamilyName),
    jobTitle: readText(properties, TEXT_PROPERTIES.jobTitle),
    note: readText(properties, TEXT_PROPERTIES.note, "\n"),
    phones: readValues(properties, "tel").map((phone) => ({
      ...phone,
      value: parseTelLink(phone.value) ?? phone.value,
    })),
    emails: readValues(properties, "email"),
    // Apple and Google escape a URL as text, which ical.js does not expect.
    urls: readValues(properties, "url").map((url) => ({ ...url, value: url.value.replace(/\\(.)/g, "$1") })),
    relations: readValues(properties, "x-abrelatednames"),
    addresses: readAddresses(properties),
    dates: readDates(properties),
    photoUri: readPhotoUri(properties),
    isFavorite: readText(properties, "categories").toLowerCase().split(/, ?/).includes(FAVORITE_CATEGORY),
  });

  // FN is the name of a card that has no N, unless it only repeats the field that stands in for a name.
  const fullName = readText(properties, "fn");
  const substitutes = [company, record.nickname, record.phones[0]?.value, record.emails[0]?.value];
  if (!getPersonName(record) && !substitutes.includes(fullName)) record.givenName = fullName;

  const kind = readText(properties, "x-abshowas") || readText(properties, "kind");
  return { record, isBusiness: /^(company|org)$/i.test(kind) || (company !== "" && !getPersonName(record)) };
}
