import type { Config } from "../../src/config/config";
import { createTodayGateways, type TodayGateways } from "../../src/today/gateways";
import { startSamplePublisher } from "./publisher";
import { SAMPLE_FEED_TITLES } from "./sample-content";

/** The real gateways, pointed at a publisher of sample content in this process. */
export async function createTodayFakes({ host }: Config): Promise<TodayGateways> {
  const publisherUrl = await startSamplePublisher(host);
  const newsUrls = Object.keys(SAMPLE_FEED_TITLES).map((feed) => `${publisherUrl}/news/${feed}`);
  return createTodayGateways({
    OPEN_METEO_URL: publisherUrl,
    NEWS_FEED_URLS: newsUrls.join(" "),
    MUSIC_FEED_URLS: `${publisherUrl}/music`,
  });
}
