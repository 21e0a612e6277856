import type { ContactService } from "./contacts";
import type { SpeechService } from "./speech";

export interface ContactsServices {
  contacts: ContactService;
  speech: SpeechService;
}
