import { createStore } from "zustand";

import { generateFakeUuid } from "@/dev/fakes/common/device";
import { UNNAMED_CONTACT_NAME, type Contact } from "@/lib/contacts/contact";
import {
  BIRTHDAY_LABEL,
  createContactRecord,
  getDisplayName,
  type ContactRecord,
  type LabeledValue,
  type StoredContactRecord,
} from "@/lib/contacts/contact-record";
import type { ContactService } from "@/lib/services/contacts";

function convertToContact(record: StoredContactRecord): Contact {
  const birthday = record.dates.find(({ label }) => label === BIRTHDAY_LABEL);
  return {
    id: record.id,
    name: getDisplayName(record) || UNNAMED_CONTACT_NAME,
    company: record.company || undefined,
    phones: record.phones.map(({ label, value }) => ({ label, number: value })),
    photoUri: record.photoUri,
    isFavorite: record.isFavorite,
    birthday: birthday ? { month: birthday.month, day: birthday.day } : null,
  };
}

function assignId(value: LabeledValue): LabeledValue {
  return { id: generateFakeUuid(), ...value };
}

function createStoredRecord(id: string, record: ContactRecord): StoredContactRecord {
  return { ...record, id, phones: record.phones.map(assignId), emails: record.emails.map(assignId) };
}

/** `details` holds the fields that a `Contact` lacks. */
export type SampleContact = Contact & { details?: Partial<ContactRecord> };

function convertToRecord({
  id,
  name,
  company = "",
  phones,
  photoUri,
  isFavorite,
  birthday,
  details,
}: SampleContact) {
  const [givenName = "", ...otherNames] = name === company ? [] : name.split(" ");
  const record = createContactRecord({
    givenName,
    familyName: otherNames.join(" "),
    company,
    phones: phones.map(({ label, number }) => ({ label, value: number })),
    dates: birthday ? [{ label: BIRTHDAY_LABEL, year: null, ...birthday }] : [],
    photoUri,
    isFavorite,
    ...details,
  });
  return createStoredRecord(id, record);
}

export function createFakeContacts() {
  const store = createStore(() => ({ records: [] as StoredContactRecord[] }));
  const getRecords = () => store.getState().records;

  async function getRecord(contactId: string): Promise<StoredContactRecord> {
    const record = getRecords().find(({ id }) => id === contactId);
    if (!record) throw new Error(`No contact has contactId "${contactId}"`);
    return record;
  }

  const service: ContactService = {
    supportsNotes: true,
    getContacts: async () => getRecords().map(convertToContact),
    getRecord,
    getAllRecords: async () => getRecords(),
    async createContact(record) {
      const stored = createStoredRecord(generateFakeUuid(), record);
      store.setState({ records: [...getRecords(), stored] });
      return stored.id;
    },
    async updateContact(contactId, changes) {
      const updated = createStoredRecord(contactId, { ...(await getRecord(contactId)), ...changes });
      store.setState({ records: getRecords().map((record) => (record.id === contactId ? updated : record)) });
    },
    deleteContact: async (contactId) =>
      store.setState({ records: getRecords().filter(({ id }) => id !== contactId) }),
    async readPhoto(photoUri) {
      const [, base64] = photoUri.split(";base64,");
      if (!base64) throw new Error(`photoUri must be a base64 data URI, received "${photoUri}"`);
      return base64;
    },
    subscribe: (listener) => store.subscribe(() => listener()),
  };

  return {
    ...service,
    store,
    setContacts: (contacts: SampleContact[]) => store.setState({ records: contacts.map(convertToRecord) }),
  };
}
