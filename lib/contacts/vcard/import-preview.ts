import type { Contact } from "@/lib/contacts/contact";
import { mapInChunks } from "@/lib/runtime/chunks";
import type { PickedFile } from "@/lib/services/files";
import { ImportFileError, readImportFile } from "@/lib/text/import-file";

import { getDisplayName } from "../contact-record";
import { splitSearchWords } from "../contact-search";
import { splitCards } from "./content-lines";
import { parseCard, type CardProblem } from "./parse-vcard";
import type { Card } from "./read-card";

const MAX_FILE_SIZE_MB = 50;

/** Enough digits to tell numbers apart, and few enough to leave out any country or trunk prefix. */
const COMPARED_DIGIT_COUNT = 8;

export interface SkippedCard {
  /** The card's position in the file, from 1. */
  cardNumber: number;
  name: string | null;
  reason: CardProblem | "duplicate";
}

export interface ContactImportPreview {
  cards: Card[];
  skippedCards: SkippedCard[];
}

function getNameKey(name: string): string {
  return splitSearchWords(name).join(" ");
}

function getDigitsKey(number: string): string {
  return number.replace(/\D/g, "").slice(-COMPARED_DIGIT_COUNT);
}

/** A card is a duplicate if a contact has its name and all of its numbers. */
function createDuplicateCheck(contacts: Contact[]) {
  const contactsByName = new Map<string, Contact[]>();
  for (const contact of contacts) {
    const nameKey = getNameKey(contact.name);
    contactsByName.set(nameKey, [...(contactsByName.get(nameKey) ?? []), contact]);
  }
  return ({ record }: Card) =>
    (contactsByName.get(getNameKey(getDisplayName(record))) ?? []).some(({ phones }) =>
      record.phones.every(({ value }) =>
        phones.some(({ number }) => getDigitsKey(number) === getDigitsKey(value)),
      ),
    );
}

/** Sorts the cards of a vCard file into those that an import would add to `contacts` and those it would skip. */
export async function previewContactImport(
  file: PickedFile,
  contacts: Contact[],
  onProgress?: (fraction: number) => void,
): Promise<ContactImportPreview> {
  const cardTexts = splitCards(await readImportFile(file, MAX_FILE_SIZE_MB));
  if (cardTexts.length === 0) {
    throw new ImportFileError(
      "This isn’t a contacts file. Export your contacts as a vCard (.vcf) and choose that.",
    );
  }

  const isDuplicate = createDuplicateCheck(contacts);
  const preview: ContactImportPreview = { cards: [], skippedCards: [] };
  (await mapInChunks(cardTexts, parseCard, onProgress)).forEach((card, index) => {
    const cardNumber = index + 1;
    if ("problem" in card) preview.skippedCards.push({ cardNumber, name: null, reason: card.problem });
    else if (!isDuplicate(card)) preview.cards.push(card);
    else preview.skippedCards.push({ cardNumber, name: getDisplayName(card.record), reason: "duplicate" });
  });
  return preview;
}
