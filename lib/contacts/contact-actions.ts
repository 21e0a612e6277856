import type { Core } from "@/lib/runtime/core";

import { isBusinessContact, type BusinessChoices, type loadBusinessChoices } from "./business";
import type { Contact } from "./contact";
import { getContactChanges, type ContactFormValues } from "./contact-form";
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

  /** Saves the choices that differ from how the contacts are filed now. */
  async function fileContacts(choices: BusinessChoices): Promise<void> {
    await addressBook.reloadContacts();
    const changedEntries = addressBook.store.getState().contacts.flatMap((contact) => {
      const isBusiness = choices[contact.id];
      const isChanged = isBusiness === !isBusinessContact(contact, business.store.getState().choices);
      return isChanged ? [[contact.id, isBusiness] as const] : [];
    });
    await business.saveChoices(Object.fromEntries(changedEntries));
  }

  return {
    fileContacts,
    /** Resolves to the new contact's ID. */
    async createContact(values: ContactFormValues): Promise<string> {
      const changes = getContactChanges(values, createContactRecord());
      const contactId = await contacts.createContact(createContactRecord(changes));
      await fileContacts({ [contactId]: values.isBusiness });
      return contactId;
    },
    async updateContact(stored: StoredContactRecord, values: ContactFormValues): Promise<void> {
      await contacts.updateContact(stored.id, getContactChanges(values, stored));
      await fileContacts({ [stored.id]: values.isBusiness });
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
