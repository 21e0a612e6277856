import { readFileSync } from "node:fs";
import { join } from "node:path";

import { describe, expect, test } from "vitest";

import { startTodayServer } from "./upstream";

const { SAMPLE_DATA_DIRECTORY } = process.env;

async function getCardsFrom(path, fileName) {
  const { getCards } = await startTodayServer({
    [path]: readFileSync(join(SAMPLE_DATA_DIRECTORY, "feeds", fileName)),
  });
  return getCards();
}

describe.skipIf(!SAMPLE_DATA_DIRECTORY)("files from real publishers", () => {
  test.each([
    { fileName: "guardian.rss", source: "The Guardian" },
    { fileName: "heise.atom", source: "heise developer neueste Meldungen" },
    { fileName: "encoding.rss", source: "Jornal de Notícias - Últimas Notícias" },
  ])("$fileName gives dated, linked headlines from $source", async ({ fileName, source }) => {
    const { news } = await getCardsFrom("/news", fileName);

    expect(news.payload.length).toBeGreaterThanOrEqual(15);
    for (const headline of news.payload) {
      expect(headline).toMatchObject({
        source,
        title: expect.not.stringMatching(/[<\uFFFD]|&\w+;/),
        url: expect.stringMatching(/^https?:/),
        publishedAt: expect.any(String),
      });
    }
  });

  test("the widest of an item's pictures is chosen", async () => {
    const { news } = await getCardsFrom("/news", "guardian.rss");

    expect(news.payload[0].imageUrl).toContain("w=460&q=55");
  });

  test("a podcast gives audio tracks with durations", async () => {
    const { music } = await getCardsFrom("/music", "itunes-missing-image.rss");

    expect(music.payload).toEqual(
      Array(20).fill(expect.objectContaining({ mediaKind: "audio", durationSec: expect.any(Number) })),
    );
  });

  test("an Open-Meteo response gives a forecast with UTC hours", async () => {
    const { weather } = await getCardsFrom("/v1/forecast", "open-meteo-forecast.json");

    expect(weather.payload.current).toMatchObject({
      condition: "partlyCloudy",
      temperatureC: 17.7,
      isDay: true,
    });
    expect(weather.payload.hours[0]).toMatchObject({
      startsAt: "2026-10-02T22:00:00.000Z",
      temperatureC: 11.8,
    });
    expect(weather.payload.days[1]).toMatchObject({ date: "2026-10-04", condition: "fog", highC: 20.2 });
  });
});
