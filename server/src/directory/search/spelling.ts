import { arrayOverlaps, desc, sql } from "drizzle-orm";

import type { QueryExecutor } from "../../database/connection";
import { businessWords } from "../tables";

const CORRECTABLE_WORD_PATTERN = /^\p{L}{4,24}$/u;
const MAX_CORRECTION_COUNT = 4;

/**
 * Returns `word` and each string that lacks one of its characters. Two words that differ by one insertion,
 * deletion, substitution or transposition share at least one of these strings.
 */
function listDeletions(word: string): string[] {
  const characters = [...word];
  return [...new Set([word, ...characters.map((_, index) => characters.toSpliced(index, 1).join(""))])];
}

/** Makes `words` available as corrections. */
export async function addVocabulary(executor: QueryExecutor, words: Iterable<string>): Promise<void> {
  // Sorted inserts cannot deadlock with each other.
  const entries = [...new Set(words)]
    .filter((word) => CORRECTABLE_WORD_PATTERN.test(word))
    .sort()
    .map((word) => ({ word, deletions: listDeletions(word) }));
  await executor.execute(sql`
    insert into ${businessWords} (word, deletions)
    select * from json_to_recordset(${JSON.stringify(entries)}) as entry(word text, deletions text[])
    on conflict do nothing`);
}

/** Returns the directory's words that are one typo away from `word`, the most similar first. */
export async function findCorrections(executor: QueryExecutor, word: string): Promise<string[]> {
  if (!CORRECTABLE_WORD_PATTERN.test(word)) return [];
  const rows = await executor
    .select({ word: businessWords.word })
    .from(businessWords)
    .where(arrayOverlaps(businessWords.deletions, listDeletions(word)))
    .orderBy(desc(sql`similarity(${businessWords.word}, ${word})`), businessWords.word)
    .limit(MAX_CORRECTION_COUNT);
  return rows.map((row) => row.word);
}
