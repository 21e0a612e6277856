import { createStore } from "zustand";

import type { AddressBook } from "@/lib/contacts/address-book";
import type { Contact } from "@/lib/contacts/contact";

import { createT9Index, type T9Entry } from "./t9";

const CONTACTS_PER_TASK = 500;

/** The T9 index of the address book. It is built in short tasks, so that thousands of contacts delay no key or call. */
export function createT9IndexStore(addressBook: AddressBook) {
  const store = createStore(() => ({ index: [] as T9Entry[] }));

  async function buildIndex(contacts: Contact[]): Promise<void> {
    const index: T9Entry[] = [];
    for (let start = 0; start < contacts.length; start += CONTACTS_PER_TASK) {
      if (start > 0) await new Promise((resolve) => setTimeout(resolve));
      if (contacts !== addressBook.store.getState().contacts) return;
      index.push(...createT9Index(contacts.slice(start, start + CONTACTS_PER_TASK)));
    }
    store.setState({ index });
  }

  addressBook.store.subscribe(
    ({ contacts }, previous) => contacts !== previous.contacts && buildIndex(contacts),
  );
  void buildIndex(addressBook.store.getState().contacts);
  return store;
}
