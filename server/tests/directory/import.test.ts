import { describe, expect, test } from "vitest";

import { encodeOsmFile } from "../../dev/maps/osm-writer";
import { startDirectoryServer } from "./support";

const HEADER = "name,phone,category,address,lat,lon,verified\n";
const DENTIST_ROW = "Harbor Dental,(415) 555-0126,Dentist,1 Main Street,37.79,-122.4,yes\n";

async function approveEdit({ createUser }, businessId, proposed) {
  for (let count = 0; count < 3; count += 1) {
    await (await createUser()).client.post("/directory-edits").send({ businessId, proposed }).expect(201);
  }
}

describe("CSV", () => {
  test("stores every column of a row", async () => {
    const { importFile, searchBusinesses } = await startDirectoryServer();

    await importFile("a.csv", HEADER + DENTIST_ROW);

    expect(await searchBusinesses()).toMatchObject([
      {
        name: "Harbor Dental",
        number: "+14155550126",
        category: "dentist",
        address: "1 Main Street",
        lat: 37.79,
        lon: -122.4,
        verified: true,
        isFromOpenStreetMap: false,
      },
    ]);
  });

  test("reads semicolons with decimal commas", async () => {
    const { importFile, searchBusinesses } = await startDirectoryServer();

    await importFile(
      "a.csv",
      "\uFEFFName;Phone;Latitude;Longitude\r\nHarbor Dental;4155550126;37,79;-122,4\r\n",
    );

    expect(await searchBusinesses()).toMatchObject([{ lat: 37.79, lon: -122.4, category: "other" }]);
  });

  test.each([
    { row: ",4155550127,,,37,-122,", expected: "Skipped row 3: name is empty" },
    { row: "A,555,,,37,-122,", expected: 'Skipped row 3: number "555" is not a full phone number' },
    {
      row: "A,+442079460000,,,37,-122,",
      expected: "Skipped row 3: number +442079460000 is not a national number",
    },
    { row: "A,4155550127,,,-122,37,", expected: 'Skipped row 3: lat "-122"' },
    { row: "A,4155550127,,,0,0,", expected: "Skipped row 3: lat and lon are both 0" },
    { row: "A,4155550127,,,37,-122,maybe", expected: 'Skipped row 3: verified "maybe"' },
    { row: DENTIST_ROW, expected: 'Skipped "Harbor Dental": an earlier row' },
  ])("skips a row and reports: $expected", async ({ row, expected }) => {
    const { importFile } = await startDirectoryServer();

    const summary = await importFile("a.csv", HEADER + DENTIST_ROW + row);

    expect(summary).toMatchObject({ addedCount: 1, skippedCount: 1 });
    expect(summary.messages).toContainEqual(expect.stringContaining(expected));
  });

  test("keeps businesses that share a number", async () => {
    const { importFile, searchNames } = await startDirectoryServer();

    await importFile("a.csv", HEADER + DENTIST_ROW + DENTIST_ROW.replace("Dental", "Orthodontics"));

    expect(await searchNames({ q: "4155550126" })).toEqual(["Harbor Dental", "Harbor Orthodontics"]);
  });

  test("changes nothing when the same file is imported again", async () => {
    const { importFile } = await startDirectoryServer();
    await importFile("a.csv", HEADER + DENTIST_ROW);

    const summary = await importFile("a.csv", HEADER + DENTIST_ROW);

    expect(summary).toMatchObject({ addedCount: 0, updatedCount: 0, unchangedCount: 1 });
  });

  test.each([
    { from: "1 Main", to: "2 Main", expected: { address: "2 Main Street" } },
    { from: "Harbor", to: "Bay", expected: { name: "Bay Dental" } },
    { from: "0126", to: "0127", expected: { number: "+14155550127" } },
    { from: "37.79", to: "37.8", expected: { lat: 37.8 } },
  ])("updates the same listing to $expected", async ({ from, to, expected }) => {
    const { importFile, searchBusinesses } = await startDirectoryServer();
    await importFile("a.csv", HEADER + DENTIST_ROW);
    const [{ id }] = await searchBusinesses();

    await importFile("a.csv", HEADER + DENTIST_ROW.replace(from, to));

    expect(await searchBusinesses()).toMatchObject([{ id, ...expected }]);
  });

  test("adds a distant branch with the same name and number as a new listing", async () => {
    const { importFile, searchBusinesses } = await startDirectoryServer();
    await importFile("west.csv", HEADER + DENTIST_ROW);

    await importFile("east.csv", HEADER + DENTIST_ROW.replace("-122.4", "-74"));

    expect(await searchBusinesses()).toHaveLength(2);
  });

  test("keeps an approved edit and still updates the other fields", async () => {
    const server = await startDirectoryServer();
    await server.importFile("a.csv", HEADER + DENTIST_ROW);
    const [{ id }] = await server.searchBusinesses();
    await approveEdit(server, id, { number: "415 555 0199" });

    await server.importFile("a.csv", HEADER + DENTIST_ROW.replace("1 Main", "2 Main"));

    expect(await server.searchBusinesses()).toMatchObject([
      { id, number: "+14155550199", address: "2 Main Street", verified: false },
    ]);
  });
});

describe("OpenStreetMap", () => {
  const cafeNode = {
    type: "node",
    id: 1,
    lat: 37.79,
    lon: -122.4,
    tags: {
      name: "Little Heron",
      amenity: "cafe",
      phone: "+1-415-555-0161",
      "addr:housenumber": "5",
      "addr:street": "Front Street",
    },
  };
  const corners = [
    { type: "node", id: 2, lat: 37.7, lon: -122.5 },
    { type: "node", id: 3, lat: 37.8, lon: -122.3 },
  ];
  const hotelTags = { name: "Lighthouse Inn", tourism: "hotel", "contact:phone": "n/a; 415 555 0162" };

  test("imports a node with its category, address and credit", async () => {
    const { importFile, searchBusinesses } = await startDirectoryServer();

    await importFile("a.osm.pbf", encodeOsmFile([cafeNode]));

    expect(await searchBusinesses()).toMatchObject([
      {
        name: "Little Heron",
        number: "+14155550161",
        category: "cafe",
        address: "5 Front Street",
        isFromOpenStreetMap: true,
      },
    ]);
  });

  test.each([
    { title: "way", elements: [{ type: "way", id: 9, refs: [2, 3, 2], tags: hotelTags }] },
    {
      title: "relation",
      elements: [
        { type: "way", id: 9, refs: [2, 3, 2] },
        { type: "relation", id: 9, members: [{ type: "way", ref: 9 }], tags: hotelTags },
      ],
    },
  ])("positions a $title at the centre of its outline", async ({ elements }) => {
    const { importFile, searchBusinesses } = await startDirectoryServer();

    await importFile("a.osm.pbf", encodeOsmFile([...corners, ...elements]));

    expect(await searchBusinesses()).toMatchObject([{ number: "+14155550162", lat: 37.75, lon: -122.4 }]);
  });

  test("reports an outline whose nodes are missing", async () => {
    const { importFile } = await startDirectoryServer();

    const { messages } = await importFile(
      "a.osm.pbf",
      encodeOsmFile([{ type: "way", id: 9, refs: [2], tags: hotelTags }]),
    );

    expect(messages).toEqual(["Skipped way/9: the file holds none of its nodes"]);
  });

  test("clears verified when a new extract changes the number", async () => {
    const { importFile, searchBusinesses, createUser } = await startDirectoryServer();
    await importFile("a.osm.pbf", encodeOsmFile([cafeNode]));
    const [{ id }] = await searchBusinesses();
    const moderator = await createUser({ role: "moderator" });
    await moderator.client.put(`/businesses/${id}/verification`).send({ verified: true }).expect(200);

    await importFile(
      "a.osm.pbf",
      encodeOsmFile([{ ...cafeNode, tags: { ...cafeNode.tags, phone: "4155550163" } }]),
    );

    expect(await searchBusinesses()).toMatchObject([{ id, number: "+14155550163", verified: false }]);
  });

  test("refuses a truncated file and stores none of it", async () => {
    const { importFile, searchBusinesses } = await startDirectoryServer();
    const file = encodeOsmFile([cafeNode]);

    const result = importFile("a.osm.pbf", Buffer.concat([file, file.subarray(0, -5)]));

    await expect(result).rejects.toThrow("is not a complete .osm.pbf file");
    expect(await searchBusinesses()).toEqual([]);
  });
});
