import ICAL from "ical.js";

import { getDisplayName } from "../contact-record";
import { convertToVersion3, unfoldLines } from "./content-lines";
import type { CardProperty } from "./properties";
import { readCard, type Card } from "./read-card";

export type CardProblem = "incomplete" | "malformed" | "notUtf8" | "empty";

export type ParsedCard = Card | { problem: CardProblem };

/** Each card is parsed on its own, so that a damaged one does not lose the others. */
export function parseCard(cardText: string): ParsedCard {
  const lines = unfoldLines(cardText);
  if (!lines) return { problem: "incomplete" };
  if (lines.some((line) => line.includes("\uFFFD"))) return { problem: "notUtf8" };
  try {
    const [, properties] = ICAL.parse(convertToVersion3(lines)) as [string, CardProperty[]];
    const card = readCard(properties);
    return getDisplayName(card.record) === "" ? { problem: "empty" } : card;
  } catch {
    return { problem: "malformed" };
  }
}
