import type { ContactDate, ContactDetails, ContactPatch, CreateContactRecord } from "expo-contacts";

import {
  BIRTHDAY_LABEL,
  createTextFields,
  TEXT_FIELDS,
  type ContactChanges,
  type ContactRecord,
  type LabeledDate,
  type LabeledValue,
  type StoredContactRecord,
} from "@/lib/contacts/contact-record";

import { convertFromNativeLabel, convertToNativeLabel } from "./labels";

export type NativeDetails = Partial<ContactDetails> & { id: string };

/** On iOS, a date without a year has `NSDateComponentUndefined`, the largest integer, as its year. */
const MAX_YEAR = 9999;

function readValues<Item extends { id: string; label?: string }>(
  items: Item[] | undefined,
  getValue: (item: Item) => string | undefined,
): Required<LabeledValue>[] {
  return (items ?? []).map((item) => ({
    id: item.id,
    label: convertFromNativeLabel(item.label),
    value: getValue(item) ?? "",
  }));
}

function readDate(nativeLabel: string | undefined, { year, month, day }: ContactDate): LabeledDate {
  const isYearSet = typeof year === "number" && year <= MAX_YEAR;
  return { label: convertFromNativeLabel(nativeLabel), year: isYearSet ? year : null, month, day };
}

/** iOS has a birthday field. Android keeps the birthday among the dates. */
export function readDates({ birthday, dates }: NativeDetails): LabeledDate[] {
  return [{ label: BIRTHDAY_LABEL, date: birthday }, ...(dates ?? [])].flatMap(({ label, date }) =>
    date ? readDate(label, date) : [],
  );
}

export function convertFromNative(details: NativeDetails): StoredContactRecord {
  return {
    id: details.id,
    ...createTextFields((field) => details[field] ?? ""),
    nickname: details.nickname ?? details.extraNames?.[0]?.name ?? "",
    phones: readValues(details.phones, (phone) => phone.number),
    emails: readValues(details.emails, (email) => email.address),
    urls: readValues(details.urlAddresses, (address) => address.url),
    relations: readValues(details.relations, (relation) => relation.name),
    addresses: (details.addresses ?? []).map((address) => ({
      label: convertFromNativeLabel(address.label),
      street: address.street ?? "",
      city: address.city ?? "",
      region: address.region ?? "",
      postcode: address.postcode ?? "",
      country: address.country ?? "",
    })),
    dates: readDates(details),
    photoUri: details.image ?? null,
    isFavorite: details.isFavourite ?? false,
  };
}

/** Omits the photo, since the module reads only local files. */
export function convertToNative(record: ContactRecord, isAndroid: boolean): CreateContactRecord {
  const dates = record.dates.map(({ label, year, month, day }) => ({
    label,
    date: { month, day, ...(year !== null && { year }) },
  }));
  const birthday = isAndroid ? undefined : dates.find(({ label }) => label === BIRTHDAY_LABEL);
  const textFields = TEXT_FIELDS.filter((field) => record[field] !== "" && (isAndroid || field !== "note"));
  return {
    ...Object.fromEntries(textFields.map((field) => [field, record[field]])),
    phones: record.phones.map(({ label, value }) => ({ label: convertToNativeLabel(label), number: value })),
    emails: record.emails.map(({ label, value }) => ({ label: convertToNativeLabel(label), address: value })),
    urlAddresses: record.urls.map(({ label, value }) => ({ label, url: value })),
    relations: record.relations.map(({ label, value }) => ({
      label: convertToNativeLabel(label),
      name: value,
    })),
    addresses: record.addresses,
    dates: dates.filter((date) => date !== birthday),
    ...(birthday && { birthday: birthday.date }),
    ...(isAndroid && { isFavourite: record.isFavorite }),
    ...(isAndroid && record.nickname !== "" && { extraNames: [{ label: "default", name: record.nickname }] }),
  };
}

/**
 * A patch deletes the stored values that its list omits. A listed value keeps its row, and its label
 * is sent only if it changed, because not every native label survives the conversion to text and back.
 * The value itself is always sent, since Android rejects an update of no column.
 */
function createListPatch(values: LabeledValue[], storedValues: LabeledValue[], key: "number" | "address") {
  return values.map(({ id, label, value }) => {
    const storedValue = storedValues.find((candidate) => candidate.id === id);
    return {
      ...(storedValue && { id }),
      ...(storedValue?.label !== label && { label: convertToNativeLabel(label) }),
      [key]: value,
    };
  });
}

/** Holds a key only for a changed field, since the module clears a field that is null. */
export function createPatch(
  { phones, emails, ...textFields }: Omit<ContactChanges, "photoUri" | "isFavorite">,
  stored: ContactRecord,
): ContactPatch {
  return {
    ...Object.fromEntries(Object.entries(textFields).map(([field, value]) => [field, value || null])),
    ...(phones && { phones: createListPatch(phones, stored.phones, "number") }),
    ...(emails && { emails: createListPatch(emails, stored.emails, "address") }),
  };
}
