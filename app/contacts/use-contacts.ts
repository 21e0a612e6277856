import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { isBusinessContact } from "@/lib/contacts/business";
import type { Contact } from "@/lib/contacts/contact";
import { CONTACT_QUERY_KEY } from "@/lib/contacts/contact-actions";
import { getContactIndex, type ContactEntry } from "@/lib/contacts/contact-search";
import { useRuntime } from "@/lib/runtime/context";

export function useContacts(): Contact[] {
  return useStore(useRuntime().addressBook.store, (state) => state.contacts);
}

export function useContactIndex(): ContactEntry[] {
  return getContactIndex(useContacts());
}

export function useIsBusiness(): (contact: Contact) => boolean {
  const choices = useStore(useRuntime().contacts.business.store, (state) => state.choices);
  return (contact) => isBusinessContact(contact, choices);
}

/** Every field of one contact. It is read again whenever the address book changes. */
export function useContactRecord(contactId: string) {
  const { services } = useRuntime();
  return useQuery({
    queryKey: [CONTACT_QUERY_KEY, contactId],
    queryFn: () => services.contacts.getRecord(contactId),
    gcTime: 0,
  });
}
