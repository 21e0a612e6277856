import { createSampleContact } from "../../../dev/sample-data/contacts";

export const LONG_NAME = "Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh de la Santísima Trinidad";

/** Adds a contact to the phone's address book, and waits until the app has read it. */
export function saveContact(phone, name, number) {
  return phone.evaluateOnPhone(
    async ({ fakes, runtime }, contact) => {
      fakes.contacts.setContacts([...(await fakes.contacts.getContacts()), contact]);
      await runtime.addressBook.reloadContacts();
    },
    createSampleContact(name, number),
  );
}
