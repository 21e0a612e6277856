import { describe, expect, test } from "vitest";

import { startDirectoryServer } from "./support";

const ORIGIN = { lat: 37.79, lon: -122.4 };

async function readAllNames(guest, query) {
  const names = [];
  let cursor;
  do {
    const { body } = await guest
      .get("/businesses")
      .query({ ...query, cursor })
      .expect(200);
    names.push(...body.items.map((business) => business.name));
    cursor = body.nextCursor ?? undefined;
  } while (cursor);
  return names;
}

describe("matching", () => {
  const listings = [
    "Maya's Kitchen",
    "Café Lumière",
    "100% Juice",
    "1000 Cranes",
    "Snake_Case Books",
    "Coffee & Rye",
    "Straße Bäckerei",
    "서울식당",
    { name: "Bright Smiles", category: "dentist", number: "+16285550188" },
    { name: "Northgate", category: "fuel" },
  ];

  test.each([
    { q: "kitchen", expected: ["Maya's Kitchen"] },
    { q: "KIT", expected: ["Maya's Kitchen"] },
    { q: "k", expected: ["Maya's Kitchen"] },
    { q: "itche", expected: ["Maya's Kitchen"] },
    { q: "kitchen mayas", expected: ["Maya's Kitchen"] },
    { q: "Maya’s", expected: ["Maya's Kitchen"] },
    { q: "lumiere", expected: ["Café Lumière"] },
    { q: "júice", expected: ["100% Juice"] },
    { q: "strasse", expected: ["Straße Bäckerei"] },
    { q: "coffee and rye", expected: ["Coffee & Rye"] },
    { q: "식당", expected: ["서울식당"] },
    { q: "kitchn", expected: ["Maya's Kitchen"] },
    { q: "mayas ktichen", expected: ["Maya's Kitchen"] },
    { q: "dentist", expected: ["Bright Smiles"] },
    { q: "gas station", expected: ["Northgate"] },
    { q: "dentsit", expected: ["Bright Smiles"] },
    { q: "(628) 555", expected: ["Bright Smiles"] },
    { q: "+1 628 555 0188", expected: ["Bright Smiles"] },
    { q: "555-0188", expected: ["Bright Smiles"] },
    { q: "011", expected: [] },
    { q: "1000", expected: ["1000 Cranes"] },
    { q: "%", expected: ["100% Juice"] },
    { q: "100%", expected: ["100% Juice"] },
    { q: "_", expected: ["Snake_Case Books"] },
    { q: "\\", expected: [] },
    { q: "'", expected: [] },
    { q: "'; drop table businesses; --", expected: [] },
  ])("q=$q finds $expected", async ({ q, expected }) => {
    const { searchNames } = await startDirectoryServer(listings);

    expect(await searchNames({ q })).toEqual(expected);
  });

  test("leaves out similar spellings when the query matches as typed", async () => {
    const { searchNames } = await startDirectoryServer(["Pita House", "Pisa Tower"]);

    expect(await searchNames({ q: "pita" })).toEqual(["Pita House"]);
  });

  test("filters by several categories and by their synonyms", async () => {
    const { searchNames } = await startDirectoryServer([
      { name: "A", category: "cafe" },
      { name: "B", category: "bar" },
      { name: "C", category: "bank" },
    ]);

    expect(await searchNames({ category: "Café,pub" })).toEqual(["A", "B"]);
  });
});

describe("T9 mode", () => {
  const listings = [
    "Maya's Kitchen",
    "Café Lumière",
    "1000 Cranes",
    "서울식당",
    "International Business Center",
  ];

  test.each([
    { q: "6292", expected: ["Maya's Kitchen"] },
    { q: "5482", expected: ["Maya's Kitchen"] },
    { q: "62927548", expected: ["Maya's Kitchen"] },
    { q: "2927", expected: [] },
    { q: "2233586", expected: ["Café Lumière"] },
    { q: "1000272", expected: ["1000 Cranes"] },
    { q: "287463772368", expected: ["International Business Center"] },
    { q: "468376284662528746377", expected: ["International Business Center"] },
    { q: "+6292", expected: [] },
  ])("q=$q finds $expected", async ({ q, expected }) => {
    const { searchNames } = await startDirectoryServer(listings);

    expect(await searchNames({ q, mode: "t9" })).toEqual(expected);
  });

  test("is off by default", async () => {
    const { searchNames } = await startDirectoryServer(listings);

    expect(await searchNames({ q: "6292" })).toEqual([]);
  });

  test("ranks name starts, then word starts, then numbers", async () => {
    const { searchNames } = await startDirectoryServer([
      { name: "Acme", number: "+14155556292" },
      "Casa Maya",
      "Maya's Kitchen",
    ]);

    expect(await searchNames({ q: "6292", mode: "t9" })).toEqual(["Maya's Kitchen", "Casa Maya", "Acme"]);
  });

  test("sorts by distance", async () => {
    const { searchNames } = await startDirectoryServer([{ name: "Maya's Kitchen", lat: 38 }, "Casa Maya"]);

    expect(await searchNames({ ...ORIGIN, q: "6292", mode: "t9", sort: "distance" })).toEqual([
      "Casa Maya",
      "Maya's Kitchen",
    ]);
  });
});

describe("order", () => {
  test("ranks the exact name, then name starts, word starts and substrings", async () => {
    const expected = ["Art", "Artisan Bread", "Fine Art Prints", "Corner Mart"];
    const { searchNames } = await startDirectoryServer(expected.toReversed());

    expect(await searchNames({ q: "art" })).toEqual(expected);
  });

  test("sorts by distance and gives each distance in metres", async () => {
    const { searchBusinesses } = await startDirectoryServer([
      { name: "Far", lat: 37.8 },
      { name: "Near", lat: 37.791 },
    ]);

    expect(await searchBusinesses({ ...ORIGIN, sort: "distance" })).toMatchObject([
      { name: "Near", distanceM: 111 },
      { name: "Far", distanceM: 1112 },
    ]);
  });

  test("measures distance across the antimeridian", async () => {
    const { searchNames } = await startDirectoryServer([
      { name: "Same side", lat: 52, lon: 178 },
      { name: "Other side", lat: 52, lon: -179.9 },
    ]);

    expect(await searchNames({ lat: 52, lon: 179.9, sort: "distance" })).toEqual(["Other side", "Same side"]);
  });

  test("falls back to relevance when distance order has no position", async () => {
    const { searchNames } = await startDirectoryServer(["Fine Art", "Art Shop"]);

    expect(await searchNames({ q: "art", sort: "distance" })).toEqual(["Art Shop", "Fine Art"]);
  });

  test("finds the nearest matches beyond thousands of nearer businesses", async () => {
    const nearby = Array.from({ length: 1_500 }, (_, index) => ({
      name: `Filler ${index}`,
      lat: 37.79 + index / 1e5,
    }));
    const { searchNames } = await startDirectoryServer([
      ...nearby,
      { name: "Lobster East", lon: -70 },
      { name: "Lobster West", lon: -100 },
    ]);

    expect(await searchNames({ ...ORIGIN, q: "lobster", sort: "distance" })).toEqual([
      "Lobster West",
      "Lobster East",
    ]);
  });
});

describe("paging", () => {
  const listings = ["Pizza", "Best Pizza", "Deeppizza"].flatMap((stem) =>
    [1, 2, 3, 4, 5].map((index) => ({
      name: `${stem} ${index}`,
      number: "+14155574992",
      lat: 37.79 + (index % 2) / 100,
    })),
  );

  test.each([
    { title: "relevance tiers", query: { q: "pizza" } },
    { title: "equal distances", query: { q: "pizza", sort: "distance", ...ORIGIN } },
    { title: "T9 tiers", query: { q: "74992", mode: "t9" } },
    { title: "a corrected typo", query: { q: "pizzza" } },
  ])("pages through $title without a gap or a repeat", async ({ query }) => {
    const { guest, searchNames } = await startDirectoryServer(listings);

    const pagedNames = await readAllNames(guest, { ...query, limit: 4 });

    expect(pagedNames).toHaveLength(listings.length);
    expect(pagedNames).toEqual(await searchNames(query));
  });
});

test.each([
  "lat=&lon=",
  "lat=1",
  "lat=91&lon=0",
  "sort=price",
  "cursor=abc",
  "limit=0",
  "limit=51",
  "mode=voice",
  "q=a%00",
  `q=${"a".repeat(101)}`,
])("refuses %s with a 400", async (queryText) => {
  const { guest } = await startDirectoryServer();

  expect((await guest.get(`/businesses?${queryText}`)).status).toBe(400);
});

test.each(["lat=1e-320&lon=1e-320", "lat=89.99999999&lon=1e-320", "lat=90&lon=180"])(
  "sorts by distance from the extreme position %s",
  async (position) => {
    const { guest } = await startDirectoryServer(["Harbor Dental"]);

    expect((await guest.get(`/businesses?sort=distance&${position}`)).body.items).toHaveLength(1);
  },
);
