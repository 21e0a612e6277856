import type { ContactService } from "./contacts";

export interface ContactsServices {
  contacts: ContactService;
}
