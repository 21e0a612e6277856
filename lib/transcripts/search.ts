import { normalizeForSearch } from "@/lib/text/normalize";

import type { TranscriptSegment } from "./tables";

/** Offsets into a segment's text; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface TranscriptMatch extends TextRange {
  segmentIndex: number;
}

/** Search ignores case, accents and the shape of apostrophes. */
export function foldText(text: string): string {
  return normalizeForSearch(text).replaceAll("’", "'");
}

export function foldQuery(query: string): string {
  return foldText(query.trim().replace(/\s+/g, " "));
}

/** Maps each offset of the folded text to the character it came from, since folding can change a length ("œ"). */
function mapFoldedOffsets(text: string): TextRange[] {
  return [...text.matchAll(/\P{M}\p{M}*/gu)].flatMap(({ 0: character, index }) =>
    Array<TextRange>(foldText(character).length).fill({ start: index, end: index + character.length }),
  );
}

function findRanges(text: string, foldedQuery: string): TextRange[] {
  const foldedText = foldText(text);
  let offset = foldedText.indexOf(foldedQuery);
  if (offset === -1) return [];

  const sourceRanges = mapFoldedOffsets(text);
  const ranges: TextRange[] = [];
  while (offset !== -1) {
    const endOffset = offset + foldedQuery.length;
    const range = {
      start: sourceRanges[offset]?.start ?? 0,
      end: sourceRanges[endOffset - 1]?.end ?? text.length,
    };
    if (range.start >= (ranges.at(-1)?.end ?? 0)) ranges.push(range);
    offset = foldedText.indexOf(foldedQuery, endOffset);
  }
  return ranges;
}

/** Finds every occurrence of `query`, which is literal text, in order. */
export function findMatches(segments: TranscriptSegment[], query: string): TranscriptMatch[] {
  const foldedQuery = foldQuery(query);
  if (foldedQuery === "") return [];
  return segments.flatMap(({ text }, segmentIndex) =>
    findRanges(text, foldedQuery).map((range) => ({ ...range, segmentIndex })),
  );
}

const SNIPPET_LEAD_LENGTH = 14;

/** Returns the first match's segment, shortened at the start so that one line shows the match. */
export function createSnippet(segments: TranscriptSegment[], query: string): { text: string; range: TextRange } | null {
  const foldedQuery = foldQuery(query);
  for (const { text } of segments) {
    const [range] = foldedQuery === "" ? [] : findRanges(text, foldedQuery);
    if (!range) continue;
    const lead = text.slice(0, range.start);
    const shortLead = lead.length > SNIPPET_LEAD_LENGTH ? `…${lead.slice(-SNIPPET_LEAD_LENGTH).replace(/^\S*\s/, "")}` : lead;
    return {
      text: shortLead + text.slice(range.start),
      range: { start: shortLead.length, end: shortLead.length + range.end - range.start },
    };
  }
  return null;
}
