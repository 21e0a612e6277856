import { Contact } from "expo-contacts";
import { Platform } from "react-native";

import type { ContactChanges, ContactRecord } from "@/lib/contacts/contact-record";

import { writeAndroidName } from "./android-name";
import { convertFromNative, convertToNative, createPatch } from "./native-record";
import { savePhoto } from "./photos";
import { readDetails } from "./read-details";
import { writeFavorite } from "./stored-favorites";

const isAndroid = Platform.OS === "android";

/** Resolves to the new contact's ID. A rejection leaves no contact, so that a retry makes no duplicate. */
export async function createContact(record: ContactRecord): Promise<string> {
  const fields = convertToNative(record, isAndroid);
  if (record.photoUri) fields.image = (await savePhoto(record.photoUri)).uri;
  const contact = await Contact.create(fields);
  if (isAndroid) return contact.id;
  try {
    // On iOS, `create` accepts a birthday but does not store it.
    if (fields.birthday) await contact.setBirthday(fields.birthday);
    if (record.isFavorite) await writeFavorite(contact.id, true);
  } catch (error) {
    await contact.delete();
    throw error;
  }
  return contact.id;
}

export async function updateContact(
  contactId: string,
  { photoUri, isFavorite, ...changedFields }: ContactChanges,
): Promise<void> {
  const contact = new Contact(contactId);
  const { givenName, familyName, ...fieldsWithoutName } = changedFields;
  const stored = convertFromNative(await readDetails(contactId));
  const patch = createPatch(isAndroid ? fieldsWithoutName : changedFields, stored);
  if (photoUri !== undefined) patch.image = photoUri && (await savePhoto(photoUri)).uri;
  if (isFavorite !== undefined && isAndroid) patch.isFavourite = isFavorite;
  if (isFavorite !== undefined && !isAndroid) await writeFavorite(contactId, isFavorite);
  // The name is written first, because writing it again after a failure is harmless, and adding a number is not.
  if (isAndroid) await writeAndroidName(contact, { givenName, familyName });
  // The module's `update` would delete every field that it is not given, those of other apps included.
  if (Object.keys(patch).length > 0) await contact.patch(patch);
}
