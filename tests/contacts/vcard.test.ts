import fc from "fast-check";

import { createContactRecord } from "@/lib/contacts/contact-record";
import { splitCards } from "@/lib/contacts/vcard/content-lines";
import { formatCard } from "@/lib/contacts/vcard/format-vcard";
import { parseCard } from "@/lib/contacts/vcard/parse-vcard";

function parseFile(text: string) {
  return splitCards(text).map(parseCard);
}

function parseLines(version: string, ...lines: string[]) {
  return parseFile(["BEGIN:VCARD", `VERSION:${version}`, ...lines, "END:VCARD"].join("\r\n"))[0];
}

describe("reading", () => {
  test.each([
    {
      name: "a quoted-printable name with a soft line break",
      lines: ["2.1", "N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Kowalski;=C5=", "=81ukasz;;;"],
      expected: { givenName: "Łukasz", familyName: "Kowalski" },
    },
    {
      name: "a quoted-printable value in its declared charset",
      lines: ["2.1", "FN;CHARSET=ISO-8859-1;QUOTED-PRINTABLE:St=E9phane"],
      expected: { givenName: "Stéphane" },
    },
    {
      name: "the unnamed parameters of version 2.1",
      lines: ["2.1", "TEL;WORK;FAX:555-0101", "TEL;CELL;PREF:555-0102", "TEL;X-Boat:555-0103"],
      expected: { phones: [{ label: "Work fax" }, { label: "Mobile" }, { label: "Boat" }] },
    },
    {
      name: "commas and backslashes as text in version 2.1",
      lines: ["2.1", "N:Shah, Jr;Priya", "NOTE:C:\\new"],
      expected: { familyName: "Shah, Jr", note: "C:\\new" },
    },
    {
      name: "Apple's grouped labels",
      lines: ["3.0", "item1.TEL:555-0101", "item1.X-ABLabel:_$!<AssistantPhone>!$_"],
      expected: { phones: [{ label: "Assistant", value: "555-0101" }] },
    },
    {
      name: "Google's escaped colons and semicolons",
      lines: ["3.0", "FN:Maya", "URL:https\\://example.com", "NOTE:one\\; two"],
      expected: { urls: [{ value: "https://example.com" }], note: "one; two" },
    },
    {
      name: "a tel: URI with an extension",
      lines: ["4.0", 'TEL;VALUE=uri;TYPE="voice,cell":tel:+1-415-555-0142;ext=7'],
      expected: { phones: [{ label: "Mobile", value: "+14155550142,7" }] },
    },
    {
      name: "a birthday without a year",
      lines: ["4.0", "FN:Maya", "BDAY:--0229"],
      expected: { dates: [{ label: "Birthday", year: null, month: 2, day: 29 }] },
    },
    {
      name: "no date from a day that does not exist",
      lines: ["3.0", "FN:Maya", "BDAY:1990-02-30"],
      expected: { dates: [] },
    },
    {
      name: "a folded photo",
      lines: ["2.1", "FN:Maya", "PHOTO;ENCODING=BASE64;JPEG:AAAA", " BBBB", "CC==", ""],
      expected: { photoUri: "data:image/jpeg;base64,AAAABBBBCC==" },
    },
    {
      name: "no photo from a link",
      lines: ["4.0", "FN:Maya", "PHOTO:https://example.com/maya.jpg"],
      expected: { photoUri: null },
    },
  ])("reads $name", ({ lines: [version = "", ...lines], expected }) => {
    expect(parseLines(version, ...lines)).toMatchObject({ record: expected });
  });

  test("reads a card whose only name is a company as a business", () => {
    expect(parseLines("3.0", "FN:Harbor Dental", "ORG:Harbor Dental")).toMatchObject({
      isBusiness: true,
      record: { givenName: "", company: "Harbor Dental" },
    });
  });

  test.each(["\n", "\r\n", "\r", "\r\r\n"])("accepts the line ending %j", (lineEnding) => {
    const text = ["BEGIN:VCARD", "VERSION:3.0", "FN:Maya Al", " varez", "END:VCARD"].join(lineEnding);

    expect(parseFile(text)).toMatchObject([{ record: { givenName: "Maya Alvarez" } }]);
  });

  test.each([
    { damagedCard: "BEGIN:VCARD\nFN:Jonah\n", expected: "incomplete" },
    { damagedCard: "BEGIN:VCARD\nFN:Jonah\nstray text\nEND:VCARD\n", expected: "malformed" },
    { damagedCard: "BEGIN:VCARD\nFN:Ren\uFFFDe\nEND:VCARD\n", expected: "notUtf8" },
    { damagedCard: "BEGIN:VCARD\nVERSION:3.0\nEND:VCARD\n", expected: "empty" },
  ])("reports a card as $expected and reads the next one", ({ damagedCard, expected }) => {
    expect(parseFile(`${damagedCard}BEGIN:VCARD\nFN:Maya\nEND:VCARD`)).toMatchObject([
      { problem: expected },
      { record: { givenName: "Maya" } },
    ]);
  });
});

describe("writing", () => {
  test("an exported contact imports with every field", () => {
    const record = createContactRecord({
      prefix: "Dr.",
      givenName: "Maya",
      middleName: "Inés",
      familyName: "Alvarez",
      suffix: "PhD",
      nickname: "May",
      phoneticGivenName: "Maia",
      company: "Harbor Dental",
      department: "Surgery",
      jobTitle: "Dentist",
      note: "Line one\nLine two",
      phones: [
        { label: "Mobile", value: "(415) 555-0142" },
        { label: "Boat", value: "4155550143,12;34#" },
      ],
      emails: [{ label: "Work", value: "maya@example.com" }],
      urls: [{ label: "Other", value: "https://example.com/a,b" }],
      relations: [{ label: "Spouse", value: "Jonah" }],
      addresses: [
        {
          label: "Home",
          street: "1 Pier St",
          city: "Oakland",
          region: "CA",
          postcode: "94607",
          country: "US",
        },
      ],
      dates: [
        { label: "Birthday", year: null, month: 2, day: 29 },
        { label: "Anniversary", year: 2015, month: 6, day: 1 },
      ],
      photoUri: "data:image/jpeg;base64,AAAA",
      isFavorite: true,
    });

    expect(parseFile(formatCard({ record, isBusiness: true }, "AAAA"))).toEqual([
      { record, isBusiness: true },
    ]);
  });

  test("folds a photo into lines of at most 75 characters", () => {
    const record = createContactRecord({ givenName: "Maya" });

    const lines = formatCard({ record, isBusiness: false }, "A".repeat(400)).split("\r\n");

    expect(Math.max(...lines.map((line) => line.length))).toBe(75);
  });

  test("any text in a field stays in that field", () => {
    const fragments = [";", ",", ":", "\\", "\n", '"', "=", "n", " ", "é", "😀", "END:VCARD", "\nTEL:1"];
    const textArbitrary = fc
      .array(fc.constantFrom(...fragments), { maxLength: 40 })
      .map((parts) => `a${parts.join("")}z`);

    fc.assert(
      fc.property(textArbitrary, (text) => {
        const record = createContactRecord({ givenName: text, familyName: text, company: text, note: text });

        expect(parseFile(formatCard({ record, isBusiness: false }, null))).toEqual([
          { record, isBusiness: false },
        ]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
