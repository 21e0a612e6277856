import type { Contact } from "expo-contacts";

import type { ContactChanges } from "@/lib/contacts/contact-record";

// An Android contact has a name row for each account, and messaging apps add a copy after the user's own.
// The module's `getDetails` and `patch` use the last row, so a rename would change only that copy.
// Its accessors for single fields use the first row.

export async function readAndroidName(contact: Contact) {
  const [prefix, givenName, middleName, familyName, suffix] = await Promise.all([
    contact.getPrefix(),
    contact.getGivenName(),
    contact.getMiddleName(),
    contact.getFamilyName(),
    contact.getSuffix(),
  ]);
  return { prefix, givenName, middleName, familyName, suffix };
}

/** Writes one field at a time, since each write inserts a name row if it finds none. */
export async function writeAndroidName(
  contact: Contact,
  { givenName, familyName }: ContactChanges,
): Promise<void> {
  if (givenName !== undefined) await contact.setGivenName(givenName || null);
  if (familyName !== undefined) await contact.setFamilyName(familyName || null);
}
