import { describe, expect, test } from "vitest";

import { parseFeedContent } from "../../src/today/parse-feed";

const FEED_URL = "https://news.example/feeds/main.xml";

function parseRssItems(items) {
  return parseFeedContent(
    `<rss version="2.0"><channel><title>Post</title>${items}</channel></rss>`,
    FEED_URL,
  );
}

describe("headlines", () => {
  test.each([
    { title: "Fish &amp; chips", expected: "Fish & chips" },
    { title: "<![CDATA[It&#8217;s <b>here</b>]]>", expected: "It’s here" },
    { title: "Why 2 &lt; 3 and the &lt;dialog&gt; element", expected: "Why 2 < 3 and the <dialog> element" },
    { title: "<![CDATA[Safe<script>alert(1)</script>]]>", expected: "Safe" },
    { title: "Two\n   lines\u0000", expected: "Two lines" },
  ])("reads the title $title as plain text", ({ title, expected }) => {
    const { headlines } = parseRssItems(`<item><title>${title}</title><link>/a</link></item>`);

    expect(headlines[0].title).toBe(expected);
  });

  test.each(["javascript:alert(1)", "tel:+19005550100", "file:///notes.txt", "intent://scan", ""])(
    "omits an item whose link is '%s'",
    (link) => {
      expect(parseRssItems(`<item><title>A</title><link>${link}</link></item>`).headlines).toEqual([]);
    },
  );

  test("resolves a relative link against the feed's address", () => {
    const { headlines } = parseRssItems("<item><title>A</title><link>../story</link></item>");

    expect(headlines[0].url).toBe("https://news.example/story");
  });

  test("drops an image that is not http(s)", () => {
    const { headlines } = parseRssItems(
      '<item><title>A</title><link>/a</link><enclosure url="file:///a.png" type="image/png"/></item>',
    );

    expect(headlines[0].imageUrl).toBeNull();
  });

  test("lists the newest first, and items with an invalid date last", () => {
    const { headlines } = parseRssItems(`
      <item><title>Undated</title><link>/a</link><pubDate>soon</pubDate></item>
      <item><title>Old</title><link>/b</link><pubDate>Mon, 04 Jan 2027 10:00:00 GMT</pubDate></item>
      <item><title>New</title><link>/c</link><pubDate>Mon, 04 Jan 2027 06:00:00 -0500</pubDate></item>`);

    expect(headlines.map(({ title }) => title)).toEqual(["New", "Old", "Undated"]);
  });

  test("keeps markup in an Atom text title as it is written", () => {
    const { headlines } = parseFeedContent(
      `<feed xmlns="http://www.w3.org/2005/Atom"><title>Post</title><id>1</id>
        <entry><title type="text">Use &lt;b&gt;x&lt;/b&gt;</title><link href="/a"/></entry></feed>`,
      FEED_URL,
    );

    expect(headlines[0].title).toBe("Use <b>x</b>");
  });
});

describe("tracks", () => {
  test.each([
    { type: "audio/mpeg", expected: ["audio"] },
    { type: "video/mp4", expected: ["video"] },
    { type: "application/pdf", expected: [] },
  ])("reads a $type enclosure as $expected", ({ type, expected }) => {
    const { tracks } = parseRssItems(`<item><title>A</title><enclosure url="/a" type="${type}"/></item>`);

    expect(tracks.map(({ mediaKind }) => mediaKind)).toEqual(expected);
  });
});

test("rejects a web page", () => {
  expect(() => parseFeedContent("<html><body>Not found</body></html>", FEED_URL)).toThrow(/format/);
});
