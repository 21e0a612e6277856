import { max } from "date-fns";
import { LRUCache } from "lru-cache";

import type { Dependencies } from "../dependencies";
import { selectNewestItems } from "./parse-feed";
import type { TodayCard } from "./schemas";
import { todayFeeds } from "./tables";

const CARDS_TTL_MS = 30_000;

type Feed = typeof todayFeeds.$inferSelect;

function getLastFetchTime(feeds: Feed[]): string {
  return max(feeds.map((feed) => feed.fetchedAt)).toISOString();
}

async function queryFeedCards({ database, feedSource }: Dependencies): Promise<TodayCard[]> {
  const feeds = await database.select().from(todayFeeds);
  const newsFeeds = feeds.filter(({ url }) => feedSource.newsUrls.includes(url));
  const musicFeeds = feeds.filter(({ url }) => feedSource.musicUrls.includes(url));
  const headlines = selectNewestItems(newsFeeds.flatMap(({ content }) => content.headlines));
  const tracks = selectNewestItems(musicFeeds.flatMap(({ content }) => content.tracks));

  const cards: TodayCard[] = [];
  if (headlines.length > 0)
    cards.push({ kind: "news", payload: headlines, fetchedAt: getLastFetchTime(newsFeeds) });
  if (tracks.length > 0)
    cards.push({ kind: "music", payload: tracks, fetchedAt: getLastFetchTime(musicFeeds) });
  return cards;
}

/** Returns a function that lists the news and music cards. It never contacts a feed: only the job does. */
export function createFeedCardLoader(dependencies: Dependencies): () => Promise<TodayCard[]> {
  const cache = new LRUCache<"cards", TodayCard[]>({
    max: 1,
    ttl: CARDS_TTL_MS,
    ttlResolution: 0,
    perf: { now: () => dependencies.getCurrentTime().getTime() },
    fetchMethod: () => queryFeedCards(dependencies),
  });
  return () => cache.forceFetch("cards");
}
