import { findSpokenContacts, findSpokenReplies } from "@/lib/voice-commands/matching";
import { normalizePhrase, parseCommand } from "@/lib/voice-commands/phrase";

test.each([
  { utterance: "Answer.", expected: { type: "answer" } },
  { utterance: "CALL Stéphane!", expected: { type: "call", name: "stephane" } },
  { utterance: "decline with I'm driving", expected: { type: "decline", reply: "im driving" } },
  { utterance: "Decline with: “I’m driving.”", expected: { type: "decline", reply: "im driving" } },
  { utterance: "decline with I am driving", expected: { type: "decline", reply: "im driving" } },
  { utterance: "don't answer", expected: null },
  { utterance: "answer the door", expected: null },
  { utterance: "call", expected: null },
  { utterance: "decline with", expected: null },
  { utterance: "", expected: null },
])("parses $utterance", ({ utterance, expected }) => {
  expect(parseCommand(utterance)).toEqual(expected);
});

function createContact(name: string, ...labels: string[]) {
  const phones = labels.map((label) => ({ label, number: `${name}: ${label}` }));
  return { id: name, name, phones, photoUri: null, isFavorite: false, birthday: null };
}

const contacts = [
  createContact("Maya Alvarez", "Work", "Mobile"),
  createContact("Maya Chen", "Home"),
  createContact("Nora O’Connor", "Mobile"),
  createContact("Mom ❤️", "Mobile"),
  createContact("Coffee & Rye", "Main"),
  createContact("Jonah Okafor"),
];

test.each([
  { name: "Maya", expected: ["Maya Alvarez: Mobile", "Maya Chen: Home"] },
  { name: "Alvarez Maya", expected: ["Maya Alvarez: Mobile"] },
  { name: "Maya at work", expected: ["Maya Alvarez: Work"] },
  { name: "O Connor", expected: ["Nora O’Connor: Mobile"] },
  { name: "mom", expected: ["Mom ❤️: Mobile"] },
  { name: "coffee and rye", expected: ["Coffee & Rye: Main"] },
  { name: "May", expected: [] },
  { name: "Jonah", expected: [] },
])("the spoken name $name means $expected", ({ name, expected }) => {
  expect(findSpokenContacts(contacts, normalizePhrase(name)).map(({ phone }) => phone.number)).toEqual(
    expected,
  );
});

const replies = [
  "I'm driving",
  "I'm driving home",
  "I'm in a meeting",
  "I'm in class",
  "Can't talk now. What's up?",
];

test.each([
  { reply: "I am driving", expected: ["I'm driving"] },
  { reply: "cannot talk", expected: ["Can't talk now. What's up?"] },
  { reply: "I'm in", expected: ["I'm in a meeting", "I'm in class"] },
  { reply: "can't", expected: [] },
  { reply: "go away", expected: [] },
])("the spoken reply $reply means $expected", ({ reply, expected }) => {
  const matches = findSpokenReplies(
    replies.map((text) => ({ id: text, text })),
    normalizePhrase(reply),
  );

  expect(matches.map(({ text }) => text)).toEqual(expected);
});
