import { createFakeContacts } from "./contacts";
import { createFakeSpeech } from "./speech";

export function createContactsFakes() {
  return { contacts: createFakeContacts(), speech: createFakeSpeech() };
}
