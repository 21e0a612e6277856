import { mapInChunks } from "@/lib/runtime/chunks";
import type { ContactService } from "@/lib/services/contacts";

import type { BusinessChoices } from "../business";
import { getDisplayName, type ContactRecord } from "../contact-record";
import { formatCard } from "./format-vcard";
import type { Card } from "./read-card";

export const VCARD_MIME_TYPE = "text/x-vcard";

export interface ImportResult {
  /** Has an entry for each contact that was created. */
  businessChoices: BusinessChoices;
  /** The names of the contacts that were created without their unreadable photo. */
  namesWithoutPhoto: string[];
  failedNames: string[];
}

/** Creates a contact for each card. One that fails does not stop the others. */
export async function importCards(
  service: ContactService,
  cards: Card[],
  onProgress: (fraction: number) => void,
): Promise<ImportResult> {
  const result: ImportResult = { businessChoices: {}, namesWithoutPhoto: [], failedNames: [] };

  async function createContact(record: ContactRecord): Promise<string> {
    try {
      return await service.createContact(record);
    } catch (error) {
      if (record.photoUri === null) throw error;
      const contactId = await service.createContact({ ...record, photoUri: null });
      result.namesWithoutPhoto.push(getDisplayName(record));
      return contactId;
    }
  }

  for (const [index, { record, isBusiness }] of cards.entries()) {
    try {
      result.businessChoices[await createContact(record)] = isBusiness;
    } catch {
      result.failedNames.push(getDisplayName(record));
    }
    onProgress((index + 1) / cards.length);
  }
  return result;
}

/** The text of a vCard file. A photo that the device cannot read, such as one that is not synced yet, is left out. */
export async function exportCards(service: ContactService, cards: Card[]): Promise<string> {
  const photos = new Map<Card, string | null>();
  for (const card of cards) {
    const { photoUri } = card.record;
    if (photoUri) photos.set(card, await service.readPhoto(photoUri).catch(() => null));
  }
  return (await mapInChunks(cards, (card) => formatCard(card, photos.get(card) ?? null))).join("");
}
