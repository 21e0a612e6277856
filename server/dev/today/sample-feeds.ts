import { subHours } from "date-fns";
import { generateRssFeed } from "feedsmith";

import {
  SAMPLE_ARTICLES,
  SAMPLE_FEED_TITLES,
  SAMPLE_TRACK_DURATION_SEC,
  SAMPLE_TRACKS,
} from "./sample-content";

export function createSampleNewsFeed(feed: string, now: Date): string {
  const items = SAMPLE_ARTICLES.map((article, index) => ({
    ...article,
    link: `/articles/${index}`,
    pubDate: subHours(now, article.ageHours),
    enclosures: article.themeId ? [{ url: `/media/${article.themeId}.webp`, type: "image/webp" }] : [],
  }));
  return generateRssFeed({
    title: SAMPLE_FEED_TITLES[feed],
    items: items.filter((item) => item.feed === feed),
  });
}

export function createSampleMusicFeed(): string {
  const items = SAMPLE_TRACKS.map(({ title, fileName, themeId }) => ({
    title,
    enclosures: [{ url: `/media/${fileName}`, type: fileName.endsWith(".mp4") ? "video/mp4" : "audio/mpeg" }],
    itunes: { image: `/media/${themeId}.webp`, duration: SAMPLE_TRACK_DURATION_SEC },
  }));
  return generateRssFeed({ title: "Ringwell Sessions", items });
}
