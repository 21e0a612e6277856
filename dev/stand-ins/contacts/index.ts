import { savePhoto } from "@/adapters/contacts/photos";
import type { Fakes } from "@/dev/fakes/fakes";
import { getPlatform } from "@/dev/stand-ins/system/platform";
import type { ContactsServices } from "@/lib/services/contacts-services";

/** A picked image's URI does not outlive the page, so the photo is stored as a data URI. */
async function embedPhoto<Fields extends { photoUri?: string | null }>(fields: Fields): Promise<Fields> {
  if (!fields.photoUri) return fields;
  const { base64 } = await savePhoto(fields.photoUri, { base64: true });
  return { ...fields, photoUri: `data:image/jpeg;base64,${base64}` };
}

export function createContactsStandIns({ contacts }: Fakes): Partial<ContactsServices> {
  return {
    contacts: {
      ...contacts,
      supportsNotes: getPlatform() === "android",
      createContact: async (record) => contacts.createContact(await embedPhoto(record)),
      updateContact: async (contactId, changes) =>
        contacts.updateContact(contactId, await embedPhoto(changes)),
    },
  };
}
