import type { ContactsServices } from "@/lib/services/contacts-services";

import { createContactService } from "./contacts";
import { createSpeechService } from "./speech";

export function createContactsAdapters(): ContactsServices {
  return { contacts: createContactService(), speech: createSpeechService() };
}
