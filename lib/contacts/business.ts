import { z } from "zod/v3";

import type { KeyValueStorage } from "@/lib/services/storage";
import { loadPersistedStore } from "@/lib/storage/persisted-store";

import type { Contact } from "./contact";

/** By contact ID: whether the user chose Business for the contact. */
export type BusinessChoices = Record<string, boolean>;

const stateSchema = z.object({ choices: z.record(z.string(), z.boolean()).catch({}) });

/** Without the user's choice, a contact is a business if its only name is a company's. */
export function isBusinessContact(contact: Contact, choices: BusinessChoices): boolean {
  return choices[contact.id] ?? contact.name === contact.company;
}

export async function loadBusinessChoices(storage: KeyValueStorage) {
  const store = await loadPersistedStore(storage, "businessContacts", stateSchema);
  return {
    store,
    saveChoices: (choices: BusinessChoices) =>
      store.save({ choices: { ...store.getState().choices, ...choices } }),
  };
}
