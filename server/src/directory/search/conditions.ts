import { sql, type SQL } from "drizzle-orm";
import { AsYouType, type CountryCode } from "libphonenumber-js/max";

import { findKnownCategory } from "../categories";
import { NAME_ORDER, T9_NAME_ORDER, type SortOrder } from "./ordered-scan";
import { MAX_T9_LENGTH } from "./t9";
import { buildSearchName, splitWords } from "./words";

const MAX_WORD_COUNT = 8;
/** A trigram index cannot find a shorter string inside a word. */
const MIN_SUBSTRING_LENGTH = 3;
const PHONE_NUMBER_PATTERN = /^\+?[\d\s().\-–]+$/;

export const SEARCH_MODES = ["text", "t9"] as const;
export type SearchMode = (typeof SEARCH_MODES)[number];

interface Tier {
  condition: SQL;
  /** Whether `condition` is a range of the index of `nameOrder`. */
  isNameRange?: boolean;
}

/** Conditions on `search_name`, `t9_name`, `category` and `number`. */
export interface MatchConditions {
  /** Selects every match. */
  any: SQL;
  /** Subsets of the matches that rank before the rest, the best first. */
  preferredTiers: Tier[];
  /** The order inside a tier, unless results are sorted by distance. */
  nameOrder: SortOrder;
}

function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, "\\$&");
}

function joinConditions(conditions: SQL[], operator: "and" | "or"): SQL {
  return sql`(${sql.join(conditions, sql.raw(` ${operator} `))})`;
}

function matchWordStart(word: string): SQL {
  return sql`search_name like ${`% ${escapeLikePattern(word)}%`}`;
}

/** Matches `word` anywhere in the name, or as the name of the business's category. */
function matchWord(word: string): SQL {
  const nameCondition =
    word.length < MIN_SUBSTRING_LENGTH
      ? matchWordStart(word)
      : sql`search_name like ${`%${escapeLikePattern(word)}%`}`;
  return sql`(${nameCondition} or category = ${findKnownCategory(word) ?? word})`;
}

export function splitQuery(query: string): string[] {
  return [...new Set(splitWords(query))].slice(0, MAX_WORD_COUNT);
}

function buildNameConditions(query: string): MatchConditions {
  const words = splitQuery(query);
  if (words.length === 0) return { any: sql`false`, preferredTiers: [], nameOrder: NAME_ORDER };
  const hasEveryWord = joinConditions(words.map(matchWord), "and");
  // A phrase such as "gas station" names a category, although its words alone do not.
  const category = words.length > 1 ? findKnownCategory(words.join("_")) : undefined;
  return {
    any: category ? joinConditions([hasEveryWord, sql`category = ${category}`], "or") : hasEveryWord,
    preferredTiers: [
      {
        condition: sql`search_name like ${`${escapeLikePattern(buildSearchName(query))}%`}`,
        isNameRange: true,
      },
      { condition: joinConditions(words.map(matchWordStart), "and") },
    ],
    nameOrder: NAME_ORDER,
  };
}

function buildNumberConditions(query: string, homeRegion: CountryCode) {
  const digits = query.replace(/\D/g, "");
  // AsYouType removes a trunk or international prefix from an incomplete number.
  const formatter = new AsYouType(homeRegion);
  formatter.input(query);
  const start = sql`number like ${`${formatter.getNumberValue() ?? digits}%`}`;
  return { start, any: joinConditions([start, sql`number like ${`%${digits}%`}`], "or") };
}

/** Names rank before numbers, because thousands of numbers contain any few digits. */
function buildT9Conditions(digits: string, homeRegion: CountryCode): MatchConditions {
  const namePattern = ` ${digits.slice(0, MAX_T9_LENGTH)}%`;
  const wordStart = sql`t9_name like ${`%${namePattern}`}`;
  return {
    any: joinConditions([wordStart, buildNumberConditions(digits, homeRegion).any], "or"),
    preferredTiers: [
      { condition: sql`t9_name like ${namePattern}`, isNameRange: true },
      { condition: wordStart },
    ],
    nameOrder: T9_NAME_ORDER,
  };
}

export function buildMatchConditions(
  query: string,
  mode: SearchMode,
  homeRegion: CountryCode,
): MatchConditions {
  if (query === "") return { any: sql`true`, preferredTiers: [], nameOrder: NAME_ORDER };

  const digits = query.replace(/\D/g, "");
  if (!PHONE_NUMBER_PATTERN.test(query) || digits.length < MIN_SUBSTRING_LENGTH)
    return buildNameConditions(query);
  if (mode === "t9" && query === digits) return buildT9Conditions(digits, homeRegion);

  const numberConditions = buildNumberConditions(query, homeRegion);
  return {
    any: joinConditions([numberConditions.any, buildNameConditions(query).any], "or"),
    preferredTiers: [{ condition: numberConditions.start }],
    nameOrder: NAME_ORDER,
  };
}

/** `alternatives` holds, for each word of the query, the word and its corrections. */
export function buildCorrectedConditions(alternatives: string[][]): MatchConditions {
  const matchAlternatives = (words: string[]) => joinConditions(words.map(matchWord), "or");
  return {
    any: joinConditions(alternatives.map(matchAlternatives), "and"),
    preferredTiers: [],
    nameOrder: NAME_ORDER,
  };
}
