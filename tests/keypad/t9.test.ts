import { createSampleContact } from "@/dev/sample-data/contacts";
import { findNameRange, findNumberRange } from "@/lib/keypad/highlight";
import { parseKeypadQuery } from "@/lib/keypad/query";
import { createT9Index, searchT9Index } from "@/lib/keypad/t9";

function searchNames(contacts, input, limit = 5) {
  const { digits, nationalDigits } = parseKeypadQuery(input, "US");
  return searchT9Index(createT9Index(contacts), digits, nationalDigits, limit).map(
    ({ contact }) => contact.name,
  );
}

test.each([
  { input: "585", expected: "Łukasz" },
  { input: "783", expected: "Stéphane" },
  { input: "783", expected: "Stéphane".normalize("NFD") },
  { input: "626", expected: "Nora O'Connor" },
  { input: "6292258", expected: "Maya Alvarez" },
  { input: "546", expected: "Mary-Jin" },
])("finds $expected with $input", ({ input, expected }) => {
  expect(searchNames([createSampleContact(expected, "1")], input)).toEqual([expected]);
});

test.each(["4155550142", "+14155550142", "1415555", "0142"])("finds a contact by the digits %s", (input) => {
  expect(searchNames([createSampleContact("Maya", "(415) 555-0142")], input)).toEqual(["Maya"]);
});

test("does not match from the middle of a word", () => {
  expect(searchNames([createSampleContact("Maya", "1")], "292")).toEqual([]);
});

test("ranks first names before later words and numbers", () => {
  const contacts = [
    createSampleContact("Bob", "(629) 555-0100"),
    createSampleContact("Ann May", "1"),
    createSampleContact("Maya", "1"),
  ];

  expect(searchNames(contacts, "629")).toEqual(["Maya", "Ann May", "Bob"]);
});

test("returns the number that matched", () => {
  const index = createT9Index([createSampleContact("Maya", "(415) 555-0142", "(510) 555-0177")]);

  expect(searchT9Index(index, "510", "510", 1)[0].phone.number).toBe("(510) 555-0177");
});

test.each([
  { name: "Maya Alvarez", digits: "258", expected: "Alv" },
  { name: "Maya Alvarez", digits: "62922", expected: "Maya A" },
  { name: "Nora O'Connor", digits: "626", expected: "O'Co" },
])("highlights $expected in $name", ({ name, digits, expected }) => {
  const { start, end } = findNameRange(name, digits);

  expect(name.slice(start, end)).toBe(expected);
});

test("highlights digits across a number's formatting", () => {
  expect(findNumberRange("(415) 555-0142", "41555")).toEqual({ start: 1, end: 8 });
});
