import { Contact, ContactField } from "expo-contacts";
import { Platform } from "react-native";

import { readAndroidName } from "./android-name";
import type { NativeDetails } from "./native-record";
import { readFavoriteIds } from "./stored-favorites";

const isAndroid = Platform.OS === "android";

export const SUMMARY_FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.THUMBNAIL,
  // Android's module rejects BIRTHDAY, and iOS derives no display name from an email address.
  ...(isAndroid ? [ContactField.IS_FAVOURITE] : [ContactField.BIRTHDAY, ContactField.EMAILS]),
];

export const RECORD_FIELDS = [
  ContactField.PREFIX,
  ContactField.GIVEN_NAME,
  ContactField.MIDDLE_NAME,
  ContactField.FAMILY_NAME,
  ContactField.SUFFIX,
  ContactField.PHONETIC_GIVEN_NAME,
  ContactField.PHONETIC_FAMILY_NAME,
  ContactField.COMPANY,
  ContactField.DEPARTMENT,
  ContactField.JOB_TITLE,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.URL_ADDRESSES,
  ContactField.RELATIONS,
  ContactField.ADDRESSES,
  ContactField.IMAGE,
  ...(isAndroid
    ? [ContactField.IS_FAVOURITE, ContactField.EXTRA_NAMES, ContactField.NOTE]
    : [ContactField.BIRTHDAY, ContactField.NICKNAME, ContactField.DATES]),
];

/**
 * On Android one date in a format other than ISO 8601, as some sync adapters store it, fails the whole query.
 * Dates are therefore read apart from the other fields.
 */
function readAndroidDates(contactId: string) {
  return new Contact(contactId).getDates().catch(() => []);
}

export async function readDetails(contactId: string): Promise<NativeDetails> {
  const contact = new Contact(contactId);
  const details = await contact.getDetails(RECORD_FIELDS);
  if (!isAndroid) return { ...details, isFavourite: (await readFavoriteIds()).has(contactId) };
  return { ...details, ...(await readAndroidName(contact)), dates: await readAndroidDates(contactId) };
}

/** If the bulk query for dates fails, `requiresDates` reads them one contact at a time; otherwise they are omitted. */
export async function readAllDetails(
  fields: ContactField[],
  { requiresDates }: { requiresDates: boolean },
): Promise<NativeDetails[]> {
  const contacts = await Contact.getAllDetails(fields);
  if (!isAndroid) {
    const favoriteIds = await readFavoriteIds();
    return contacts.map((details) => ({ ...details, isFavourite: favoriteIds.has(details.id) }));
  }

  const dateRows = await Contact.getAllDetails([ContactField.DATES]).catch(() =>
    requiresDates
      ? Promise.all(contacts.map(async ({ id }) => ({ id, dates: await readAndroidDates(id) })))
      : [],
  );
  const datesById = new Map(dateRows.map(({ id, dates }) => [id, dates]));
  return contacts.map((details) => ({ ...details, dates: datesById.get(details.id) }));
}
