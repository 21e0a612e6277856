import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";

import { isBusinessContact, type BusinessChoices, type loadBusinessChoices } from "./business";
import type { Contact } from "./contact";
import { getContactChanges, mergeSyncedValues, type ContactFormValues } from "./contact-form";
import { createContactRecord, type StoredContactRecord } from "./contact-record";
import type { loadSpeedDial } from "./speed-dial";

export const CONTACT_QUERY_KEY = "contact";

interface Stores {
  business: Awaited<ReturnType<typeof loadBusinessChoices>>;
  speedDial: Awaited<ReturnType<typeof loadSpeedDial>>;
}

/** Each action resolves once the address book shows its result. */
export function createContactActions({ services, addressBook }: Core, { business, speedDial }: Stores) {
  const { contacts } = services;

  /** Saves the choices that differ from each contact's current kind. */
  async function saveBusinessChoices(choices: BusinessChoices): Promise<void> {
    await addressBook.reloadContacts();
    const changedEntries = addressBook.store.getState().contacts.flatMap((contact) => {
      const isBusiness = choices[contact.id];
      const isChanged = isBusiness === !isBusinessContact(contact, business.store.getState().choices);
      return isChanged ? [[contact.id, isBusiness] as const] : [];
    });
    // The contacts are already stored, so a failure here must not invite a retry that would duplicate them.
    runInBackground(business.saveChoices(Object.fromEntries(changedEntries)));
  }

  return {
    saveBusinessChoices,
    /** Resolves to the new contact's ID. */
    async createContact(values: ContactFormValues): Promise<string> {
      const changes = getContactChanges(values, createContactRecord());
      const contactId = await contacts.createContact(createContactRecord(changes));
      await saveBusinessChoices({ [contactId]: values.isBusiness });
      return contactId;
    },
    async updateContact(stored: StoredContactRecord, values: ContactFormValues): Promise<void> {
      const current = await contacts.getRecord(stored.id);
      const changes = mergeSyncedValues(getContactChanges(values, stored), stored, current);
      await contacts.updateContact(stored.id, changes);
      await saveBusinessChoices({ [stored.id]: values.isBusiness });
    },
    async setFavorite(contactId: string, isFavorite: boolean): Promise<void> {
      await contacts.updateContact(contactId, { isFavorite });
      await addressBook.reloadContacts();
    },
    async deleteContact({ id, phones }: Contact): Promise<void> {
      await contacts.deleteContact(id);
      await addressBook.reloadContacts();
      const { findContact } = addressBook.store.getState();
      await speedDial.clearNumbers(
        phones.map(({ number }) => number).filter((number) => !findContact(number)),
      );
    },
  };
}
