import { getDisplayName } from "@/lib/contacts/contact-record";
import { previewContactImport } from "@/lib/contacts/vcard/import-preview";

import { createPickedFile, readSampleFile, testWithSampleData } from "./picked-file";

const CARD = "BEGIN:VCARD\r\nVERSION:3.0\r\nN:Dubois;Stéphane;;;\r\nTEL:+1 415 555 0142\r\nEND:VCARD\r\n";

function createContact(number: string) {
  const phones = [{ label: "Mobile", number }];
  return { id: "1", name: "Stéphane Dubois", phones, photoUri: null, isFavorite: false, birthday: null };
}

test.each(["utf8", "utf16le"] as const)("reads %s with a byte order mark", async (encoding) => {
  const { cards } = await previewContactImport(createPickedFile(Buffer.from(`\uFEFF${CARD}`, encoding)), []);

  expect(cards.map(({ record }) => getDisplayName(record))).toEqual(["Stéphane Dubois"]);
});

test("skips a card whose name and numbers are already a contact", async () => {
  const preview = await previewContactImport(createPickedFile(CARD), [createContact("(415) 555-0142")]);

  expect(preview).toEqual({
    cards: [],
    skippedCards: [{ cardNumber: 1, name: "Stéphane Dubois", reason: "duplicate" }],
  });
});

test("imports a namesake with another number", async () => {
  const { cards } = await previewContactImport(createPickedFile(CARD), [createContact("(415) 555-0199")]);

  expect(cards).toHaveLength(1);
});

test("names the cause for a file that is not a vCard", async () => {
  await expect(previewContactImport(createPickedFile("name,phone"), [])).rejects.toThrow(
    "isn’t a contacts file",
  );
});

test("refuses an oversized file without reading it", async () => {
  const file = { name: "large.vcf", size: 51 * 1024 * 1024, readBytes: jest.fn() };

  await expect(previewContactImport(file, [])).rejects.toThrow("larger than 50 MB");
  expect(file.readBytes).not.toHaveBeenCalled();
});

testWithSampleData.each([
  { name: "ANDROID", expected: { phoneCounts: [0, 0, 1, 4, 3, 1], photoCount: 1 } },
  { name: "GMAIL", expected: { phoneCounts: [2], photoCount: 0 } },
  { name: "IPHONE", expected: { phoneCounts: [7], photoCount: 1 } },
])("reads every contact of a real $name export", async ({ name, expected }) => {
  const { cards } = await previewContactImport(readSampleFile(`vcard/John_Doe_${name}.vcf`), []);

  expect({
    phoneCounts: cards.map(({ record }) => record.phones.length),
    photoCount: cards.filter(({ record }) => record.photoUri).length,
  }).toEqual(expected);
});
