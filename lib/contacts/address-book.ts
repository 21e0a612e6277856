import type { CountryCode } from "libphonenumber-js";
import pLimit from "p-limit";
import { createStore } from "zustand";

import type { Permissions } from "@/lib/permissions/permissions";
import type { ContactService } from "@/lib/services/contacts";

import type { Contact } from "./contact";
import { createNumberIndex, type FindContact } from "./number-index";

interface AddressBookState {
  status: "loading" | "ready" | "permissionNeeded" | "failed";
  contacts: Contact[];
  findContact: FindContact;
}

/** The device's contacts, in memory. */
export function createAddressBook(
  service: ContactService,
  permissions: Permissions,
  homeRegion: CountryCode,
) {
  const store = createStore<AddressBookState>(() => createState("loading", []));
  const enqueue = pLimit(1);
  let queuedRead: Promise<void> | null = null;

  function createState(status: AddressBookState["status"], contacts: Contact[]): AddressBookState {
    return { status, contacts, findContact: createNumberIndex(contacts, homeRegion) };
  }

  async function readContacts(): Promise<void> {
    if (!permissions.isGranted("contacts")) return store.setState(createState("permissionNeeded", []));
    try {
      store.setState(createState("ready", await service.getContacts()));
    } catch {
      store.setState({ status: "failed" });
    }
  }

  /** Requests that arrive before a queued read starts share it, since a sync reports each changed contact. */
  function reloadContacts(): Promise<void> {
    queuedRead ??= enqueue(() => {
      queuedRead = null;
      return readContacts();
    });
    return queuedRead;
  }

  return { store, firstLoad: enqueue(readContacts), reloadContacts };
}

export type AddressBook = ReturnType<typeof createAddressBook>;
