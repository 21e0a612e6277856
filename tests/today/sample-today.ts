function createTrack(title, mediaKind = "audio") {
  return {
    title,
    mediaKind,
    url: `https://music.test/${title}`,
    source: "Sessions",
    imageUrl: null,
    publishedAt: null,
    durationSec: 60,
  };
}

/** Answers `GET /today` with news and music, and with weather when the request has a position. */
export function serveToday({ api }) {
  api.setHandler("GET /today", ({ query }) => {
    const fetchedAt = new Date().toISOString();
    const current = {
      condition: "clear",
      isDay: true,
      temperatureC: 16,
      apparentTemperatureC: null,
      humidityPercent: null,
      windSpeedKmh: null,
    };
    const headline = {
      title: "Late <b>ferries</b>",
      url: "https://news.test/ferries",
      source: "Post",
      imageUrl: null,
      publishedAt: null,
    };
    const cards = [
      { kind: "news", fetchedAt, payload: [headline] },
      {
        kind: "music",
        fetchedAt,
        payload: [createTrack("First"), createTrack("Clip", "video"), createTrack("Second")],
      },
      ...(query.lat
        ? [{ kind: "weather", fetchedAt, payload: { utcOffsetSec: 0, current, hours: [], days: [] } }]
        : []),
    ];
    return { cards, hasWeatherSource: true };
  });
}
