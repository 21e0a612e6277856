import type { CountryCode } from "libphonenumber-js";
import { z } from "zod/v3";

import { formatNumber, getNumberKey } from "@/lib/numbers/phone-number";

import type { ContactChanges, ContactRecord, LabeledValue } from "./contact-record";

export const PHONE_LABELS = ["Mobile", "Home", "Work", "Main", "Other"];
export const EMAIL_LABELS = ["Home", "Work", "Other"];

const PHONE_PATTERN = /^[\d\s()+*#,;./-]*\d[\d\s()+*#,;./-]*$/;
const EMAIL_PATTERN = /^[^\s@"]{1,64}@[^\s@]{1,255}$/;

export interface ContactFormValues extends Required<Omit<ContactChanges, "isFavorite">> {
  isBusiness: boolean;
}

/** The form starts with `number` among its phones, and always with a row to type one into. */
export function createFormValues(
  { givenName, familyName, company, note, phones, emails, photoUri }: ContactRecord,
  { isBusiness, number = "" }: { isBusiness: boolean; number?: string },
  homeRegion: CountryCode,
): ContactFormValues {
  const isStored = phones.some(
    ({ value }) => getNumberKey(value, homeRegion) === getNumberKey(number, homeRegion),
  );
  const needsRow = phones.length === 0 || (number !== "" && !isStored);
  const newRow = { label: isBusiness ? "Main" : "Mobile", value: formatNumber(number, homeRegion) };
  return {
    isBusiness,
    givenName,
    familyName,
    company,
    note,
    emails,
    photoUri,
    phones: needsRow ? [...phones, newRow] : phones,
  };
}

/** A value that another app stored is accepted as it is, so that it never blocks an edit of another field. */
function createListSchema(
  storedValues: LabeledValue[],
  isValid: (value: string) => boolean,
  message: string,
) {
  const isStored = (value: string) => storedValues.some((stored) => stored.value === value);
  const valueSchema = z
    .string()
    .refine((value) => isStored(value) || value.trim() === "" || isValid(value.trim()), message);
  return z.array(z.object({ id: z.string().optional(), label: z.string(), value: valueSchema }));
}

export function createContactFormSchema(stored: ContactRecord) {
  return z
    .object({
      isBusiness: z.boolean(),
      photoUri: z.string().nullable(),
      givenName: z.string(),
      familyName: z.string(),
      company: z.string(),
      note: z.string(),
      phones: createListSchema(stored.phones, (value) => PHONE_PATTERN.test(value), "Enter a phone number"),
      emails: createListSchema(
        stored.emails,
        (value) => EMAIL_PATTERN.test(value),
        "Enter an address like name@example.com",
      ),
    })
    .superRefine(({ isBusiness, givenName, familyName, company, phones, emails }, context) => {
      const texts = [givenName, familyName, company, ...[...phones, ...emails].map(({ value }) => value)];
      if (texts.some((text) => text.trim() !== "")) return;
      const path = [isBusiness ? "company" : "givenName"];
      context.addIssue({ code: "custom", path, message: "Enter a name or a number" });
    });
}

function cleanList(values: LabeledValue[], storedValues: LabeledValue[]): LabeledValue[] {
  return values.flatMap(({ id, label, value }) => {
    const storedValue = storedValues.find((stored) => id !== undefined && stored.id === id);
    if (storedValue?.value === value) return { ...storedValue, label };
    return value.trim() === "" ? [] : { ...(id !== undefined && { id }), label, value: value.trim() };
  });
}

/** The fields of `values` that differ from `stored`. Nothing else is written, so an edit keeps the rest. */
export function getContactChanges(values: ContactFormValues, stored: ContactRecord): ContactChanges {
  const changes: ContactChanges = {};
  for (const field of ["givenName", "familyName", "company", "note"] as const) {
    if (values[field].trim() !== stored[field].trim()) changes[field] = values[field].trim();
  }
  for (const field of ["phones", "emails"] as const) {
    const list = cleanList(values[field], stored[field]);
    if (JSON.stringify(list) !== JSON.stringify(stored[field])) changes[field] = list;
  }
  if (values.photoUri !== stored.photoUri) changes.photoUri = values.photoUri;
  return changes;
}

/** `editedValues`, followed by the values that another app added since the form read `originalValues`. */
function mergeList(
  editedValues: LabeledValue[],
  originalValues: LabeledValue[],
  currentValues: LabeledValue[],
): LabeledValue[] {
  const isKnown = ({ id, value }: LabeledValue) =>
    [...originalValues, ...editedValues].some((known) => known.id === id || known.value === value);
  // A value that the user did not edit takes its current content.
  const mergedValues = editedValues.flatMap((edited) => {
    const isUnedited = originalValues.some(
      ({ id, label, value }) => id === edited.id && label === edited.label && value === edited.value,
    );
    return isUnedited ? (currentValues.find(({ id }) => id === edited.id) ?? edited) : edited;
  });
  return [...mergedValues, ...currentValues.filter((current) => !isKnown(current))];
}

/** A changed list replaces the stored one, so it must include what synced while the form was open. */
export function mergeSyncedValues(
  changes: ContactChanges,
  original: ContactRecord,
  current: ContactRecord,
): ContactChanges {
  const { phones, emails } = changes;
  return {
    ...changes,
    ...(phones && { phones: mergeList(phones, original.phones, current.phones) }),
    ...(emails && { emails: mergeList(emails, original.emails, current.emails) }),
  };
}
