import { parseFeed, type AtomFeed, type MediaNs, type RssFeed } from "feedsmith";
import { compile } from "html-to-text";

/** An RSS item or an Atom entry, with its text decoded but its URLs and date still unchecked. */
export interface FeedEntry {
  title?: string;
  source?: string;
  link?: string;
  imageUrl?: string;
  date?: string;
  enclosures: { url?: string; type?: string }[];
  durationSec?: number;
}

const convertHtmlToText = compile({
  wordwrap: false,
  selectors: [
    { selector: "a", options: { ignoreHref: true } },
    { selector: "img", format: "skip" },
  ],
});

/** RSS does not say whether a title is HTML. Publishers send both, so only a tag or an entity marks it as such. */
function readRssText(text: string | undefined): string | undefined {
  return text && /<\/\w+>|<\w+[^<>]*\/>|&#?\w+;/.test(text) ? convertHtmlToText(text) : text;
}

function readAtomText(text: AtomFeed.Text | undefined): string | undefined {
  return text?.type?.endsWith("html") ? convertHtmlToText(text.value) : text?.value;
}

function findWidestImageUrl(media: MediaNs.ItemOrFeed | undefined): string | undefined {
  const imageContents = (media?.contents ?? []).filter(({ medium, type }) =>
    (medium ?? type ?? "image").startsWith("image"),
  );
  const images = [...(media?.thumbnails ?? []), ...imageContents];
  return images.sort((first, second) => (second.width ?? 0) - (first.width ?? 0))[0]?.url;
}

function listRssEntries(feed: RssFeed.Feed<string>): FeedEntry[] {
  const source = readRssText(feed.title);
  return (feed.items ?? []).map((item) => ({
    title: readRssText(item.title),
    source,
    link: item.link ?? (item.guid?.isPermaLink ? item.guid.value : undefined),
    imageUrl: item.itunes?.image ?? findWidestImageUrl(item.media) ?? feed.itunes?.image,
    date: item.pubDate ?? item.dc?.dates?.[0],
    enclosures: item.enclosures ?? [],
    durationSec: item.itunes?.duration,
  }));
}

function listAtomEntries(feed: AtomFeed.Feed<string>): FeedEntry[] {
  const source = readAtomText(feed.title);
  return (feed.entries ?? []).map(({ links = [], ...entry }) => ({
    title: readAtomText(entry.title),
    source,
    link: links.find(({ rel = "alternate" }) => rel === "alternate")?.href,
    imageUrl: entry.itunes?.image ?? findWidestImageUrl(entry.media) ?? feed.itunes?.image,
    date: entry.published ?? entry.updated,
    enclosures: links.filter(({ rel }) => rel === "enclosure").map(({ href, type }) => ({ url: href, type })),
    durationSec: entry.itunes?.duration,
  }));
}

export function listFeedEntries(xml: string): FeedEntry[] {
  const { format, feed } = parseFeed(xml);
  if (format === "rss") return listRssEntries(feed);
  if (format === "atom") return listAtomEntries(feed);
  throw new TypeError(`The feed format must be rss or atom, received ${format}`);
}
