import { describe, expect, test } from "vitest";

import { createSampleMusicFeed, createSampleNewsFeed } from "../../dev/today/sample-feeds";
import { createSampleForecast } from "../../dev/today/sample-forecast";
import { createTodayGateways } from "../../src/today/gateways";
import { refreshFeeds } from "../../src/today/refresh-feeds";
import { startTestServer } from "../support/test-server";
import { startTodayServer } from "./upstream";

function createBodies(overrides = {}) {
  const now = new Date();
  return {
    "/v1/forecast": JSON.stringify(createSampleForecast(-122, now)),
    "/news": createSampleNewsFeed("harbor-post", now),
    "/more-news": createSampleNewsFeed("consumer-desk", now),
    "/music": createSampleMusicFeed(),
    ...overrides,
  };
}

test("gives a guest the weather, news and music cards", async () => {
  const { getCards } = await startTodayServer(createBodies());

  expect(Object.keys(await getCards())).toEqual(["weather", "news", "music"]);
});

test("has no cards when the operator configured no source", async () => {
  const { guest } = await startTestServer(createTodayGateways({}));

  await guest.get("/today?lat=1&lon=1").expect(200, { cards: [], hasWeatherSource: false });
});

test("names the setting that holds an invalid feed address", () => {
  expect(() => createTodayGateways({ NEWS_FEED_URLS: "news.example/rss" })).toThrow(/Set NEWS_FEED_URLS/);
});

test.each(["lat=37.8", "lat=&lon=", "lat=91&lon=0", "lat=0&lon=west"])(
  "refuses the query %s",
  async (query) => {
    const { guest } = await startTestServer();

    await guest.get(`/today?${query}`).expect(400);
  },
);

describe("weather", () => {
  test("is omitted without a position", async () => {
    const { getCards } = await startTodayServer(createBodies());

    expect(Object.keys(await getCards({}))).toEqual(["news", "music"]);
  });

  test("is requested for a position rounded to 0.1 degrees", async () => {
    const { getCards, upstreamRequests } = await startTodayServer(createBodies());

    await getCards({ lat: 37.78912, lon: -122.41234 });

    expect(upstreamRequests.at(-1).search).toContain("latitude=37.8&longitude=-122.4&");
  });

  test("is requested once for concurrent and later requests from one area", async () => {
    const { getCards, upstreamRequests } = await startTodayServer(createBodies());
    upstreamRequests.length = 0;

    await Promise.all([getCards(), getCards()]);
    await getCards({ lat: 37.81, lon: -122.39 });

    expect(upstreamRequests).toHaveLength(1);
  });

  test("is requested again after 15 minutes", async () => {
    const { getCards, advanceTime, dependencies } = await startTodayServer(createBodies());
    await getCards();

    advanceTime({ minutes: 16 });

    expect((await getCards()).weather.fetchedAt).toBe(dependencies.getCurrentTime().toISOString());
  });

  test.each([
    { failure: "answers 503", body: undefined },
    { failure: "answers with other JSON", body: '{"error":true}' },
    { failure: "never answers", body: () => {} },
  ])("leaves the other cards when its source $failure", async ({ body }) => {
    const { getCards } = await startTodayServer(createBodies({ "/v1/forecast": body }));

    expect(Object.keys(await getCards())).toEqual(["news", "music"]);
  });

  test.each([
    { hours: 5, expected: true },
    { hours: 7, expected: false },
  ])("outlasts a failing source by $hours hours: $expected", async ({ hours, expected }) => {
    const bodies = createBodies();
    const { getCards, advanceTime } = await startTodayServer(bodies);
    await getCards();

    delete bodies["/v1/forecast"];
    advanceTime({ hours });

    expect("weather" in (await getCards())).toBe(expected);
  });

  test("returns a minute after its source recovers", async () => {
    const bodies = createBodies({ "/v1/forecast": undefined });
    const { getCards, advanceTime } = await startTodayServer(bodies);
    await getCards();

    Object.assign(bodies, createBodies());
    advanceTime({ seconds: 61 });

    expect(await getCards()).toHaveProperty("weather");
  });
});

describe("feeds", () => {
  test("are merged, newest first", async () => {
    const { getCards } = await startTodayServer(createBodies());

    const sources = (await getCards()).news.payload.map(({ source }) => source);

    expect(sources.slice(0, 3)).toEqual(["Harbor Post", "Consumer Desk", "Harbor Post"]);
  });

  test.each([
    { failure: "answers 503", body: undefined },
    { failure: "is a web page", body: "<html></html>" },
    { failure: "is over 10 MB", body: createSampleNewsFeed("harbor-post", new Date()) + " ".repeat(11e6) },
  ])("are still served when another one $failure", async ({ body }) => {
    const { getCards } = await startTodayServer(createBodies({ "/news": body }));

    expect((await getCards()).news.payload.map(({ source }) => source)).toEqual([
      "Consumer Desk",
      "Consumer Desk",
    ]);
  });

  test("keep their last content while they fail", async () => {
    const bodies = createBodies();
    const { getCards, advanceTime, dependencies } = await startTodayServer(bodies);
    const { music: expected } = await getCards();

    delete bodies["/music"];
    advanceTime({ hours: 1 });
    await refreshFeeds(dependencies);

    expect((await getCards()).music).toEqual(expected);
  });

  test.each([
    { minutes: 10, expected: "Slow Morning" },
    { minutes: 16, expected: "Fast Morning" },
  ])("show $expected $minutes minutes after the title changed", async ({ minutes, expected }) => {
    const bodies = createBodies();
    const { getCards, advanceTime, dependencies } = await startTodayServer(bodies);
    await getCards();

    bodies["/music"] = bodies["/music"].replace("Slow", "Fast");
    advanceTime({ minutes });
    await refreshFeeds(dependencies);

    expect((await getCards()).music.payload[0].title).toBe(expected);
  });

  test.each([
    { encoding: "UTF-8 with a byte order mark", encode: (xml) => Buffer.from(`\uFEFF${xml}`) },
    { encoding: "UTF-16", encode: (xml) => Buffer.from(`\uFEFF${xml}`, "utf16le") },
    { encoding: "ISO-8859-1", encode: (xml) => Buffer.from(xml.replace("utf-8", "ISO-8859-1"), "latin1") },
  ])("are decoded from $encoding", async ({ encode }) => {
    const body = encode(createSampleMusicFeed().replace("Slow Morning", "Café"));
    const { getCards } = await startTodayServer({ "/music": body });

    expect((await getCards({})).music.payload[0].title).toBe("Café");
  });
});
