import type { Fakes } from "@/dev/fakes/fakes";
import type { ContactsServices } from "@/lib/services/contacts-services";

export function createContactsStandIns(_fakes: Fakes): Partial<ContactsServices> {
  return {};
}
