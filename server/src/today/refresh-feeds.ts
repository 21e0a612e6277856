import { subMinutes } from "date-fns";
import { gt, notInArray } from "drizzle-orm";

import type { Dependencies } from "../dependencies";
import type { Job } from "../jobs/job";
import { parseFeedContent } from "./parse-feed";
import { todayFeeds } from "./tables";

const FEED_MAX_AGE_MINUTES = 15;

async function refreshFeed({ database, feedSource, getCurrentTime }: Dependencies, url: string) {
  const columns = {
    content: parseFeedContent(await feedSource.fetchFeed(url), url),
    fetchedAt: getCurrentTime(),
  };
  await database
    .insert(todayFeeds)
    .values({ url, ...columns })
    .onConflictDoUpdate({ target: todayFeeds.url, set: columns });
}

/** Reads each feed that is new or due. A feed that fails keeps its last content, and stays due. */
export async function refreshFeeds(dependencies: Dependencies): Promise<void> {
  const { database, feedSource, logger, getCurrentTime } = dependencies;
  const urls = [...new Set([...feedSource.newsUrls, ...feedSource.musicUrls])];
  await database.delete(todayFeeds).where(notInArray(todayFeeds.url, urls));

  const freshFeeds = await database
    .select({ url: todayFeeds.url })
    .from(todayFeeds)
    .where(gt(todayFeeds.fetchedAt, subMinutes(getCurrentTime(), FEED_MAX_AGE_MINUTES)));
  const dueUrls = urls.filter((url) => !freshFeeds.some((feed) => feed.url === url));

  await Promise.all(
    dueUrls.map((url) =>
      refreshFeed(dependencies, url).catch((error: unknown) => {
        const { host, pathname } = new URL(url);
        logger.warn({ error, feed: host + pathname }, "Feed refresh failed");
      }),
    ),
  );
}

export const refreshFeedsJob: Job = {
  name: "refresh_today_feeds",
  schedule: "*/2 * * * *",
  run: refreshFeeds,
};
