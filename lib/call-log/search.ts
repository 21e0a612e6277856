import { and, isNotNull, or, sql, type SQL } from "drizzle-orm";

import { getNumberSuffix, NUMBER_SUFFIX_LENGTH } from "@/lib/contacts/number-index";
import { containsText, isAnyOf } from "@/lib/database/expressions";
import { parseKeypadQuery } from "@/lib/keypad/query";
import type { Core } from "@/lib/runtime/core";
import { normalizeForSearch } from "@/lib/text/normalize";

import { callLogEntries as entries } from "./tables";

const NUMBER_QUERY_PATTERN = /^[\d\s()+.-]+$/;

/** Names are not stored in the log, so this finds the logged numbers whose current name contains `text`. */
async function findNumbersByName({ database, addressBook }: Core, text: string): Promise<string[]> {
  const query = normalizeForSearch(text);
  const isMatch = (name: string | undefined) =>
    name !== undefined && normalizeForSearch(name).includes(query);
  const { contacts, findContact } = addressBook.store.getState();
  const suffixes = contacts
    .filter(({ name }) => isMatch(name))
    .flatMap(({ phones }) => phones.map(({ number }) => getNumberSuffix(number)));

  const hasSuffix = isAnyOf(sql`substr(${entries.number}, ${-NUMBER_SUFFIX_LENGTH})`, suffixes);
  const candidates = await database
    .selectDistinct({ number: entries.number, business: entries.business })
    .from(entries)
    .where(and(isNotNull(entries.number), or(hasSuffix, isNotNull(entries.business))));

  return candidates.flatMap(({ number, business }) =>
    number && (isMatch(business?.name) || isMatch(findContact(number)?.contact.name)) ? number : [],
  );
}

/** Matches the entries whose contact name, business name or number contains `text`. */
export async function createSearchCondition(core: Core, text: string): Promise<SQL | undefined> {
  const typedNumber = NUMBER_QUERY_PATTERN.test(text) ? text.replace(/[^\d+]/g, "") : "";
  const numberQuery = parseKeypadQuery(typedNumber, core.services.config.homeRegion);
  return or(
    isAnyOf(entries.number, await findNumbersByName(core, text)),
    containsText(entries.dialString, text),
    numberQuery ? containsText(entries.number, numberQuery.nationalDigits) : undefined,
  );
}
