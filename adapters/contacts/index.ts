import type { ContactsServices } from "@/lib/services/contacts-services";

export function createContactsAdapters(): ContactsServices {
  throw new Error("The contacts adapters are not implemented");
}
