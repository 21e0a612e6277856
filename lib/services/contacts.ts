import type { Contact } from "@/lib/contacts/contact";
import type { ContactChanges, ContactRecord, StoredContactRecord } from "@/lib/contacts/contact-record";

import type { Unsubscribe } from "./subscription";

/** The device's contacts. A `photoUri` to write is a local file or a data URI. */
export interface ContactService {
  /** iOS reserves contact notes for apps with a special entitlement. */
  supportsNotes: boolean;
  getContacts(): Promise<Contact[]>;
  getRecord(contactId: string): Promise<StoredContactRecord>;
  getAllRecords(): Promise<StoredContactRecord[]>;
  /** Resolves to the new contact's ID. A rejection, such as for an unreadable photo, leaves no contact. */
  createContact(record: ContactRecord): Promise<string>;
  /** Writes the fields in `changes`, and keeps every other field that the device stores. */
  updateContact(contactId: string, changes: ContactChanges): Promise<void>;
  deleteContact(contactId: string): Promise<void>;
  /** A stored photo as a base64 JPEG. */
  readPhoto(photoUri: string): Promise<string>;
  /** Calls `listener` when any app changes the device's contacts. */
  subscribe(listener: () => void): Unsubscribe;
}
