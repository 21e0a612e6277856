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
  const ranges: TextRange[] = [];
  let start = foldedText.indexOf(foldedQuery);
  while (start !== -1) {
    const end = start + foldedQuery.length;
    ranges.push({ start, end });
    start = foldedText.indexOf(foldedQuery, end);
  }
  if (ranges.length === 0 || foldedText.length === text.length) return ranges;

  const sources = mapFoldedOffsets(text);
  return ranges
    .map((range) => ({
      start: sources[range.start]?.start ?? 0,
      end: sources[range.end - 1]?.end ?? text.length,
    }))
    .filter((range, index, sourceRanges) => range.start >= (sourceRanges[index - 1]?.end ?? 0));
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
export function createSnippet(
  segments: TranscriptSegment[],
  query: string,
): { text: string; range: TextRange } | null {
  const foldedQuery = foldQuery(query);
  for (const { text } of segments) {
    const [range] = foldedQuery === "" ? [] : findRanges(text, foldedQuery);
    if (!range) continue;
    const lead = text.slice(0, range.start);
    const shortLead =
      lead.length > SNIPPET_LEAD_LENGTH ? `…${lead.slice(-SNIPPET_LEAD_LENGTH).replace(/^\S*\s/, "")}` : lead;
    return {
      text: shortLead + text.slice(range.start),
      range: { start: shortLead.length, end: shortLead.length + range.end - range.start },
    };
  }
  return null;
}
