import { createStore } from "zustand";

import type { Contact } from "@/lib/contacts/contact";
import type { ContactService } from "@/lib/services/contacts";

function createFakeContacts() {
  const store = createStore(() => ({ contacts: [] as Contact[] }));
  const service: ContactService = {
    getContacts: async () => store.getState().contacts,
    subscribe: (listener) => store.subscribe(() => listener()),
  };
  return { ...service, store, setContacts: (contacts: Contact[]) => store.setState({ contacts }) };
}

export function createContactsFakes() {
  return { contacts: createFakeContacts() };
}
