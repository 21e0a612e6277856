import type { Contact } from "@/lib/contacts/contact";

import type { Unsubscribe } from "./subscription";

export interface ContactService {
  getContacts(): Promise<Contact[]>;
  /** Calls `listener` when any app changes the device's contacts. */
  subscribe(listener: () => void): Unsubscribe;
}
