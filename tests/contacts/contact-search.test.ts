import { createContactIndex, searchContacts } from "@/lib/contacts/contact-search";

function createContact(name: string, number = "", company?: string) {
  const phones = number ? [{ label: "Mobile", number }] : [];
  return { id: name, name, company, phones, photoUri: null, isFavorite: false, birthday: null };
}

const index = createContactIndex([
  createContact("Stéphane Dubois", "+33 1 99 00 12 34"),
  createContact("24h Locksmith"),
  createContact("Łukasz Kowalski", "(202) 555-0143"),
  createContact("Nora O’Connor", "", "Harbor Dental"),
  createContact("anna Marsh"),
  createContact("Omar Haddad"),
  createContact("Maria Lin"),
  createContact("王小明"),
]);

test("sorts without regard to case and accents, with other initials last", () => {
  expect(index.map(({ section }) => section)).toEqual(["A", "L", "M", "N", "O", "S", "#", "#"]);
});

test.each([
  { query: "lukasz", expected: ["Łukasz Kowalski"] },
  { query: "STEPH", expected: ["Stéphane Dubois"] },
  { query: "o'connor", expected: ["Nora O’Connor"] },
  { query: "dubois steph", expected: ["Stéphane Dubois"] },
  { query: "harbor", expected: ["Nora O’Connor"] },
  { query: "小明", expected: ["王小明"] },
  { query: "555-01", expected: ["Łukasz Kowalski"] },
  { query: "+1 202 555 0143", expected: ["Łukasz Kowalski"] },
  { query: "24", expected: ["24h Locksmith"] },
  { query: "mar", expected: ["Maria Lin", "anna Marsh", "Omar Haddad"] },
  { query: "[a-z]*", expected: [] },
])("the query $query finds $expected", ({ query, expected }) => {
  expect(searchContacts(index, query, "US").map(({ contact }) => contact.name)).toEqual(expected);
});
