import { listFeedEntries, type FeedEntry } from "./feed-entries";
import type { Headline, Track } from "./schemas";

const MAX_ITEM_COUNT = 20;
const MAX_TEXT_LENGTH = 200;

export interface FeedContent {
  headlines: Headline[];
  tracks: Track[];
}

/** Returns one line of text that PostgreSQL can store. */
function normalizeText(text = ""): string {
  return text
    .replaceAll(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .slice(0, MAX_TEXT_LENGTH)
    .toWellFormed();
}

function resolveWebUrl(reference: string | undefined, feedUrl: string): string | null {
  const url = reference ? URL.parse(reference, feedUrl) : null;
  return url?.protocol === "https:" || url?.protocol === "http:" ? url.href : null;
}

function parseDate(text = ""): string | null {
  const date = new Date(text);
  return date.getUTCFullYear() >= 1970 && date.getUTCFullYear() <= 9999 ? date.toISOString() : null;
}

function findEnclosureUrl(entry: FeedEntry, mediaType: string, feedUrl: string): string | null {
  const enclosure = entry.enclosures.find(({ type }) => type?.includes(`${mediaType}/`));
  return resolveWebUrl(enclosure?.url, feedUrl);
}

/** Returns the newest items, each URL once. Undated items come last, in their original order. */
export function selectNewestItems<Item extends Headline>(items: Item[]): Item[] {
  const uniqueItems = [...new Map(items.map((item) => [item.url, item])).values()];
  return uniqueItems
    .sort((first, second) => (second.publishedAt ?? "").localeCompare(first.publishedAt ?? ""))
    .slice(0, MAX_ITEM_COUNT);
}

/** Reads an RSS, Atom or podcast feed. An entry needs a title, and an http(s) link or media file. */
export function parseFeedContent(xml: string, feedUrl: string): FeedContent {
  const headlines: Headline[] = [];
  const tracks: Track[] = [];

  for (const entry of listFeedEntries(xml)) {
    const item = {
      title: normalizeText(entry.title),
      source: normalizeText(entry.source),
      imageUrl: resolveWebUrl(entry.imageUrl, feedUrl) ?? findEnclosureUrl(entry, "image", feedUrl),
      publishedAt: parseDate(entry.date),
    };
    if (!item.title) continue;

    const linkUrl = resolveWebUrl(entry.link, feedUrl);
    if (linkUrl) headlines.push({ ...item, url: linkUrl });

    const audioUrl = findEnclosureUrl(entry, "audio", feedUrl);
    const url = audioUrl ?? findEnclosureUrl(entry, "video", feedUrl);
    const durationSec = entry.durationSec ?? null;
    if (url) tracks.push({ ...item, url, mediaKind: audioUrl ? "audio" : "video", durationSec });
  }
  return { headlines: selectNewestItems(headlines), tracks: selectNewestItems(tracks) };
}
