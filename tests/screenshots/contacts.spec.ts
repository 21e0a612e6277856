import { createSampleContact } from "@/dev/sample-data/contacts";

import { chooseFile } from "../support/browser/files";
import { test } from "../support/browser/fixtures";
import { captureScreen } from "../support/browser/screenshots";

const LONG_NAME = "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz y Fernández Montgomery";
const LONG_COMPANY = "Wolfeschlegelsteinhausen International Shipping and Logistics Company of the Bay";

function createCard(name, number) {
  return `BEGIN:VCARD\nVERSION:3.0\nFN:${name}\nTEL;TYPE=CELL:${number}\nEND:VCARD\n`;
}

test("contact list", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.openTab("Contacts");
  await captureScreen(phone, "contacts");
  await phone.page.getByRole("radio", { name: "Business" }).click();
  await captureScreen(phone, "contacts-business");
  await phone.page.getByRole("searchbox").fill("da");
  await captureScreen(phone, "contacts-search");
  await phone.page.getByRole("searchbox").fill("zzz");
  await captureScreen(phone, "contacts-no-results");
  await phone.pressButton("More contact options");
  await captureScreen(phone, "contacts-menu");
});

test("no contacts", async ({ openPhone }) => {
  const phone = await openPhone({ hasSampleData: false });
  await phone.openTab("Contacts");
  await captureScreen(phone, "contacts-empty");
});

test("contact detail and form", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("ContactDetail", { contactId: "contact-Maya Alvarez" });
  await captureScreen(phone, "contact-detail");
  await phone.pressButton("Edit contact");
  await captureScreen(phone, "contact-edit");
  await phone.page.getByRole("button", { name: "Add email" }).scrollIntoViewIfNeeded();
  await captureScreen(phone, "contact-edit-numbers");
});

test("new business", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("ContactEdit", { isBusiness: true });
  await phone.page.getByLabel("Phone", { exact: true }).fill("call me");
  await phone.pressButton("Save");
  await captureScreen(phone, "contact-new-error");
});

test("add to a contact", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("AddToContact", { number: "+15105550133" });
  await captureScreen(phone, "contact-add-to");
});

test("speed dial", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("SpeedDial");
  await phone.pressButton("Key 2: choose a contact");
  await phone.page.getByRole("searchbox").fill("jonah");
  await phone.pressButton("Jonah Okafor");
  await captureScreen(phone, "speed-dial-number");
  await phone.getByText("(650) 555-0143", { exact: true }).click();
  await captureScreen(phone, "speed-dial");
});

test("contact import", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("ContactImport");
  await captureScreen(phone, "contact-import");
  await chooseFile(phone, "Choose a file", { name: "notes.txt", content: "hello" });
  await captureScreen(phone, "contact-import-error");
  const content = [
    createCard("Ada Moreno", "(707) 555-0170"),
    createCard("Maya Alvarez", "4155550142"),
    createCard("Theo Lang", "(707) 555-0171"),
    "BEGIN:VCARD\nFN:Cut",
  ].join("");
  await chooseFile(phone, "Choose another file", { name: "contacts.vcf", content });
  await captureScreen(phone, "contact-import-preview");
  await phone.pressButton("Add 2 contacts");
  await captureScreen(phone, "contact-import-done");
});

test("contact list and detail with long names", async ({ openPhone }) => {
  const phone = await openPhone({ hasSampleData: false });
  const details = {
    emails: [
      { label: "Work", value: "maximiliana.wolfeschlegelsteinhausen@international-shipping.example.com" },
    ],
    note: "Met at the harbor festival. Prefers calls after six.",
  };
  const contact = { ...createSampleContact(LONG_NAME), isFavorite: true, company: LONG_COMPANY, details };
  await phone.evaluateOnPhone(({ fakes }, saved) => fakes.contacts.setContacts([saved]), contact);
  await phone.openTab("Contacts");
  await captureScreen(phone, "contacts-long-name");
  await phone.pressButton(LONG_NAME);
  await captureScreen(phone, "contact-detail-long-name");
});

test("contacts that do not load", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.openTab("Contacts");
  await phone.evaluateOnPhone(({ runtime }) => runtime.addressBook.store.setState({ status: "loading" }));
  await captureScreen(phone, "contacts-loading");
  await phone.evaluateOnPhone(({ runtime }) => runtime.addressBook.store.setState({ status: "failed" }));
  await captureScreen(phone, "contacts-error");
});

test("a deleted contact", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("ContactDetail", { contactId: "deleted" });
  await captureScreen(phone, "contact-not-found");
});
