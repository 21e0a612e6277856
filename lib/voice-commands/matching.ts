import type { Contact, ContactMatch } from "@/lib/contacts/contact";
import { getPrimaryPhone } from "@/lib/contacts/primary-phone";
import type { QuickReply } from "@/lib/messages/quick-replies";

import { normalizePhrase } from "./phrase";

/** True if `spokenName` has only words of `name`, or is a run of them that the recognizer split differently. */
function isSpokenName(name: string, spokenName: string): boolean {
  const words = normalizePhrase(name).split(" ");
  if (spokenName.split(" ").every((word) => words.includes(word))) return true;
  const spokenLetters = spokenName.replace(/ /g, "");
  if (!words.join("").includes(spokenLetters)) return false;
  return words.some((_, start) =>
    words.some((_, end) => words.slice(start, end + 1).join("") === spokenLetters),
  );
}

function findByName(contacts: Contact[], spokenName: string): ContactMatch[] {
  return contacts.flatMap((contact) => {
    const phone = getPrimaryPhone(contact);
    return phone && isSpokenName(contact.name, spokenName) ? { contact, phone } : [];
  });
}

/** Handles a trailing label, as in "maya at work". */
function findByNameAndLabel(contacts: Contact[], spokenName: string): ContactMatch[] {
  const [, name, label] = spokenName.match(/^(.+?) (?:at |on )?(mobile|home|work)$/) ?? [];
  if (!name) return [];
  return findByName(contacts, name).flatMap(({ contact }) =>
    contact.phones
      .filter((phone) => phone.label.toLowerCase() === label)
      .map((phone) => ({ contact, phone })),
  );
}

/** The numbers that the normalized `spokenName` can mean. Only whole words match, so "may" is not Maya. */
export function findSpokenContacts(contacts: Contact[], spokenName: string): ContactMatch[] {
  const matches = findByName(contacts, spokenName);
  return matches.length > 0 ? matches : findByNameAndLabel(contacts, spokenName);
}

/** Those of `choices` that the normalized `spokenName` can mean. A full name excludes the longer ones that contain it. */
export function findSpokenChoices(choices: ContactMatch[], spokenName: string): ContactMatch[] {
  const exactMatches = choices.filter(({ contact }) => normalizePhrase(contact.name) === spokenName);
  if (exactMatches.length > 0) return exactMatches;
  return choices.filter(({ contact }) => isSpokenName(contact.name, spokenName));
}

/** The quick reply that equals the normalized `spokenReply`, or else those that start with it. */
export function findSpokenReplies(replies: QuickReply[], spokenReply: string): QuickReply[] {
  const exactReply = replies.find(({ text }) => normalizePhrase(text) === spokenReply);
  if (exactReply) return [exactReply];
  // One word is too little to send a message on.
  if (!spokenReply.includes(" ")) return [];
  return replies.filter(({ text }) => normalizePhrase(text).startsWith(`${spokenReply} `));
}
