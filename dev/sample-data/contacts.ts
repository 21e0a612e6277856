import type { Fakes } from "@/dev/fakes/fakes";
import type { Contact } from "@/lib/contacts/contact";

/** A contact with one mobile number for each of `numbers`. */
export function createSampleContact(name: string, ...numbers: string[]): Contact {
  const phones = numbers.map((number) => ({ label: "Mobile", number }));
  return { id: `contact-${name}`, name, phones, photoUri: null, isFavorite: false, birthday: null };
}

export async function seedContacts({ contacts }: Fakes): Promise<void> {
  contacts.setContacts([
    createSampleContact("Maya Alvarez", "(415) 555-0142"),
    createSampleContact("Jonah Okafor", "(415) 555-0143"),
    createSampleContact("Priya Shah", "(415) 555-0144"),
    createSampleContact("Łukasz Nowak", "(415) 555-0145"),
    createSampleContact("Stéphane Roux", "(415) 555-0146"),
    createSampleContact("Nora O’Connor", "(415) 555-0147"),
  ]);
}
