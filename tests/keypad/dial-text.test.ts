import { convertToDialString, extractDialString, parseTelLink } from "@/lib/keypad/dial-text";
import { toE164 } from "@/lib/numbers/phone-number";

test.each([
  { text: " (415) 555-0142\n", expected: "4155550142" },
  { text: "Call us: +1 415.555.0142", expected: "+14155550142" },
  { text: "415-555-0142 ext. 7", expected: "4155550142,7" },
  { text: "1-800-FLOWERS", expected: "18003569377" },
  { text: "٤١٥٥٥٥٠١٤٢", expected: "4155550142" },
  { text: "*123*1#", expected: "*123*1#" },
  { text: "Hello, there", expected: "" },
])("converts $text to a dial string", ({ text, expected }) => {
  expect(convertToDialString(text)).toBe(expected);
});

test.each([
  { text: "Meet at 5, or call (415) 555-0142 before 4", expected: "4155550142" },
  { text: "Call 415-555-0142 or 415-555-0143", expected: "4155550142" },
  { text: "Front desk: 415-555-0142 ext. 7", expected: "4155550142,7" },
  { text: "4155550142,123;456#", expected: "4155550142,123;456#" },
  { text: "Dial *123#", expected: "*123#" },
])("extracts $expected from the pasted text $text", ({ text, expected }) => {
  expect(extractDialString(text, "US")).toBe(expected);
});

test.each([
  { url: "tel:+12025550143", expected: "+12025550143" },
  { url: "tel:%2B1%20202-555-0143", expected: "+12025550143" },
  { url: "tel:202%C2%A0555%E2%80%910143", expected: "2025550143" },
  { url: "tel:*123%23", expected: "*123#" },
  { url: "tel:2025550143;ext=12", expected: "2025550143,12" },
  { url: "tel:5550143;phone-context=+1202", expected: "5550143" },
  { url: "tel:", expected: "" },
  { url: "https://example.com/tel:1", expected: null },
])("reads the link $url", ({ url, expected }) => {
  expect(parseTelLink(url)).toBe(expected);
});

test("parses a number between direction marks", () => {
  expect(toE164("\u202D(202) 555-0143\u202C", "US")).toBe("+12025550143");
});
