import { formatBlockList } from "@/lib/block-list-files/format-block-list";
import { createImportPreview, MAX_FILE_SIZE_MB } from "@/lib/block-list-files/import-preview";
import { MAX_ROW_COUNT, readNumberTable } from "@/lib/block-list-files/table";
import type { PickedFile } from "@/lib/services/files";
import { readImportFile } from "@/lib/text/import-file";

import { createPickedFile, readSampleFile, testWithSampleData } from "../contacts/picked-file";

const NUMBERS = ["+14155550142", "+12025550173"];

async function previewFile(file: PickedFile, context = {}) {
  const table = readNumberTable(await readImportFile(file, MAX_FILE_SIZE_MB));
  return createImportPreview(table, table.numberColumns[0].index, {
    homeRegion: "US",
    blockedNumbers: new Set(),
    blockedPrefixes: new Set(),
    allowedNumbers: new Set(),
    blocksFullNumbersOnly: false,
    isContact: () => false,
    ...context,
  });
}

function previewText(content: string | Buffer, context = {}) {
  return previewFile(createPickedFile(content), context);
}

test.each([
  { name: "one number a line", content: "(415) 555-0142\n+1 202 555 0173\n" },
  { name: "one line", content: "4155550142, 2025550173" },
  {
    name: "a header and other columns",
    content: "id,date,phone\n1,2026-01-03,4155550142\n2,2026-02-04,2025550173",
  },
  {
    name: "semicolons under a title",
    content: "sep=;\r\nSpam, 2026\r\n\r\nName;Tel\r\nA;4155550142\r\nB;2025550173\r\n;\r\n",
  },
  { name: "UTF-16 with tabs", content: Buffer.from("\uFEFFa\t4155550142\r\nb\t2025550173", "utf16le") },
  { name: "Windows-1252 labels", content: Buffer.from("Café,4155550142\nRené,2025550173", "latin1") },
  { name: "text markers", content: `"=""+14155550142"""\n'2025550173` },
  { name: "number formats", content: '"4,155,550,142"\n2025550173.00' },
  { name: "exact scientific notation", content: "4.155550142E+09\n2.025550173E+09" },
  { name: "direction marks", content: "\u202A+1 (415) 555‑0142\u202C\n\u00A02025550173" },
  {
    name: "a timestamp before the named column",
    content: "time,caller\n1767225600,4155550142\n1767225700,2025550173",
  },
])("reads $name", async ({ content }) => {
  expect(await previewText(content)).toMatchObject({ numbers: NUMBERS, skippedRows: [] });
});

test.each(["country_code,number\n33,0199001234", "country,number\nFR,01 99 00 12 34", "0033199001234"])(
  "reads the country of a foreign number from %j",
  async (content) => {
    expect((await previewText(content)).numbers).toEqual(["+33199001234"]);
  },
);

test("leaves a foreign number that lost its plus sign for the user to confirm", async () => {
  expect(await previewText("33199001234")).toMatchObject({
    numbers: [],
    numbersWithoutPlus: ["+33199001234"],
  });
});

test.each([
  { cell: "2.02555E+09", expected: "rounded" },
  { cell: "555-0173", expected: "invalid" },
  { cell: '"2025550173, 2025550174"', expected: "invalid" },
  { cell: "+1*", expected: "homeCountry" },
  { cell: "911", expected: "emergency" },
  { cell: "", expected: "missing" },
  { cell: "+1 415 555 0142", expected: "duplicate" },
])("skips $cell as $expected", async ({ cell, expected }) => {
  const { skippedRows } = await previewText(`phone,label\n4155550142,a\n\n${cell},b`);

  expect(skippedRows).toMatchObject([{ rowNumber: 4, reason: expected }]);
});

test.each([
  { context: { blockedNumbers: new Set(NUMBERS) }, expected: "alreadyBlocked" },
  { context: { allowedNumbers: new Set(NUMBERS) }, expected: "allowed" },
  { context: { isContact: () => true }, expected: "contact" },
])("skips a number as $expected", async ({ context, expected }) => {
  expect(await previewText("4155550142", context)).toMatchObject({
    numbers: [],
    skippedRows: [{ reason: expected }],
  });
});

test.each(["+1900*", "22395"])("skips %s where only full numbers can be blocked", async (cell) => {
  const { skippedRows } = await previewText(`phone\n4155550142\n${cell}`, { blocksFullNumbersOnly: true });

  expect(skippedRows).toMatchObject([{ text: cell, reason: "unsupported" }]);
});

test.each([
  { content: " \n", expected: "empty" },
  { content: "name\nMaya", expected: "No phone numbers" },
  { content: "PK\u0003\u0004\u0000", expected: "save the list as CSV" },
  { content: '4155550142,a\n2025550173,"b\n2025550174,c', expected: "Row 2 has a quotation mark" },
  { content: "4155550142\n".repeat(MAX_ROW_COUNT + 1), expected: "more than 100,000 rows" },
])("refuses a file with the message $expected", async ({ content, expected }) => {
  await expect(previewText(content)).rejects.toThrow(expected);
});

test("no exported cell starts a formula", () => {
  expect(formatBlockList(NUMBERS, ["+1900"])).toBe(
    `number\r\n"'+14155550142"\r\n"'+12025550173"\r\n"'+1900*"\r\n`,
  );
});

test("an exported list of only short codes imports again", async () => {
  expect((await previewText(formatBlockList(["3922"], []))).numbers).toEqual(["3922"]);
});

test("an exported list imports again", async () => {
  expect(await previewText(formatBlockList(NUMBERS, ["+1900"]))).toEqual({
    numbers: NUMBERS,
    prefixes: ["+1900"],
    numbersWithoutPlus: [],
    skippedRows: [],
  });
});

testWithSampleData.each([
  { name: "us-do-not-call", expected: { rowCount: 15_000, reasons: ["duplicate", "invalid"] } },
  { name: "fr-community", expected: { rowCount: 23, reasons: ["invalid"] } },
  { name: "example-numbers", expected: { rowCount: 1140, reasons: ["duplicate"] } },
])("accounts for every row of the public list $name", async ({ name, expected }) => {
  const { numbers, numbersWithoutPlus, skippedRows } = await previewFile(
    readSampleFile(`number-lists/${name}.csv`),
  );

  expect({
    rowCount: numbers.length + numbersWithoutPlus.length + skippedRows.length,
    reasons: [...new Set(skippedRows.map(({ reason }) => reason))].sort(),
  }).toEqual(expected);
});
