import { createStore } from "zustand";

import type { AddressBook } from "@/lib/contacts/address-book";
import type { Contact } from "@/lib/contacts/contact";
import { mapInChunks } from "@/lib/runtime/chunks";

import { createT9Index, type T9Entry } from "./t9";

/** The T9 index of the address book. It is built in short tasks, so that thousands of contacts delay no key or call. */
export function createT9IndexStore(addressBook: AddressBook) {
  const store = createStore(() => ({ index: [] as T9Entry[] }));

  async function buildIndex(contacts: Contact[]): Promise<void> {
    const entries = await mapInChunks(contacts, (contact) => createT9Index([contact]));
    if (contacts === addressBook.store.getState().contacts) store.setState({ index: entries.flat() });
  }

  addressBook.store.subscribe(
    ({ contacts }, previous) => contacts !== previous.contacts && buildIndex(contacts),
  );
  void buildIndex(addressBook.store.getState().contacts);
  return store;
}
