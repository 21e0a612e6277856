import { addContactsChangeListener, Contact as NativeContact } from "expo-contacts";
import { Platform } from "react-native";

import { UNNAMED_CONTACT_NAME, type Contact } from "@/lib/contacts/contact";
import { BIRTHDAY_LABEL } from "@/lib/contacts/contact-record";
import type { ContactService } from "@/lib/services/contacts";
import { createEmitter } from "@/lib/services/subscription";

import { convertFromNativeLabel } from "./labels";
import { convertFromNative, readDates, type NativeDetails } from "./native-record";
import { createPhotoVersions, savePhoto } from "./photos";
import { readAllDetails, readDetails, RECORD_FIELDS, SUMMARY_FIELDS } from "./read-details";
import { createContact, updateContact } from "./write-contact";

/** A sync or an import reports each contact, so a change is passed on after this long without another. */
const CHANGE_DEBOUNCE_MS = 500;

function convertToContact(details: NativeDetails): Contact {
  const phones = (details.phones ?? []).flatMap(({ label, number }) =>
    number ? { label: convertFromNativeLabel(label), number } : [],
  );
  const birthday = readDates(details).find(({ label }) => label === BIRTHDAY_LABEL);
  return {
    id: details.id,
    name:
      details.fullName ||
      details.company ||
      phones[0]?.number ||
      details.emails?.[0]?.address ||
      UNNAMED_CONTACT_NAME,
    company: details.company || undefined,
    // Messaging apps add their own copy of a number to the contact.
    phones: phones.filter(
      ({ number }, index) => phones.findIndex((phone) => phone.number === number) === index,
    ),
    photoUri: details.thumbnail ?? null,
    isFavorite: details.isFavourite ?? false,
    birthday: birthday ? { month: birthday.month, day: birthday.day } : null,
  };
}

export function createContactService(): ContactService {
  const changes = createEmitter();
  const photoVersions = createPhotoVersions();
  let isObserving = false;
  let changeTimer: ReturnType<typeof setTimeout> | undefined;

  function addPhotoVersion<Item extends { id: string; photoUri: string | null }>(item: Item): Item {
    return { ...item, photoUri: photoVersions.addVersion(item.id, item.photoUri) };
  }

  /** Android refuses an observer without the permission, so this runs after the first successful read. */
  function observeChanges(): void {
    if (isObserving) return;
    isObserving = true;
    addContactsChangeListener(() => {
      clearTimeout(changeTimer);
      changeTimer = setTimeout(changes.emit, CHANGE_DEBOUNCE_MS);
    });
  }

  return {
    supportsNotes: Platform.OS === "android",
    subscribe: changes.subscribe,
    async getContacts() {
      const contacts = await readAllDetails(SUMMARY_FIELDS, { requiresDates: false });
      observeChanges();
      return contacts.map(convertToContact).map(addPhotoVersion);
    },
    getRecord: async (contactId) => addPhotoVersion(convertFromNative(await readDetails(contactId))),
    getAllRecords: async () =>
      (await readAllDetails(RECORD_FIELDS, { requiresDates: true })).map(convertFromNative),
    createContact,
    async updateContact(contactId, changes) {
      await updateContact(contactId, changes);
      if (changes.photoUri !== undefined) await photoVersions.recordChange(contactId);
    },
    deleteContact: (contactId) => new NativeContact(contactId).delete(),
    readPhoto: async (photoUri) => (await savePhoto(photoUri, { base64: true })).base64 ?? "",
  };
}
