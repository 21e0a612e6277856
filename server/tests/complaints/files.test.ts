import { expect, test } from "vitest";

import { createDayParser } from "../../src/complaints/dates";
import { mapCategory, parseCount } from "../../src/complaints/format";
import { complaints } from "../../src/reputation/tables";
import { importFile, importText } from "../support/complaints";
import { SPAM_NUMBER } from "../support/reports";
import { startTestServer } from "../support/test-server";

const startTime = new Date("2027-01-10T12:00:00Z");
const HEADER = "number,category,count,date";
const ROW = "+12025550190,debt,3,2026-12-24";

function readComplaints({ database }) {
  const { number, category, count, createdAt } = complaints;
  return database.select({ number, category, count, createdAt }).from(complaints);
}

test.each([
  { name: "our header", content: `${HEADER}\n${ROW}\n` },
  { name: "no header", content: ROW },
  { name: "no header and another column order", content: "2025550190;24.12.2026;3;debt" },
  { name: "a BOM and CRLF", content: `\uFEFF${HEADER}\r\n${ROW}\r\n` },
  {
    name: "UTF-16 and tabs",
    content: Buffer.from(`\uFEFF${HEADER}\n${ROW}`.replaceAll(",", "\t"), "utf16le"),
  },
  {
    name: "semicolons",
    content: "Phone Number;Category;Count;Date\n(202) 555-0190;Debt, old;3,0;24/12/2026",
  },
  { name: "a title and blank rows", content: `Complaints,,,\n\n${HEADER}\n,,,\n${ROW}\n\n` },
  { name: "a number kept as text", content: `${HEADER}\n="+12025550190",debt,3,46380` },
])("reads a file with $name", async ({ content }) => {
  const server = await startTestServer({ startTime });

  const { skippedRowCount } = await importText(server, content);

  expect(skippedRowCount).toBe(0);
  expect(await readComplaints(server)).toEqual([
    { number: SPAM_NUMBER, category: "loan", count: 3, createdAt: new Date("2026-12-24") },
  ]);
});

test.each([
  {
    name: "FTC",
    content: `Company_Phone_Number,Created_Date,Violation_Date,Consumer_Area_Code,Subject
2025550190,2026-12-26 00:01:02,2026-12-24 13:10:00,312,"Calls pretending to be government, businesses, or family"
2025550190,2026-12-24 18:00:00,,415,"Calls pretending to be government, businesses, or family"`,
    expected: "scam",
  },
  {
    name: "FCC",
    content: `Ticket ID,Date of Issue,Issue,Caller ID Number,Advertiser Business Number
1,12/24/2026,Telemarketing (including do not call and spoofing),202-555-0190,None
2,12/24/2026,Telemarketing (including do not call and spoofing),202-555-0190,312-555-0118`,
    expected: "ads",
  },
])("reads the $name's export", async ({ content, expected }) => {
  const server = await startTestServer({ startTime });

  await importText(server, content);

  expect(await readComplaints(server)).toEqual([
    { number: SPAM_NUMBER, category: expected, count: 2, createdAt: new Date("2026-12-24") },
  ]);
});

test.each([
  { row: "911,scam,1,2026-12-24", expected: 'number "911" is not a full phone number' },
  { row: ",scam,1,2026-12-24", expected: "number is empty" },
  { row: "1.20256E+10,scam,1,2026-12-24", expected: "scientific notation" },
  { row: "2025550191,scam,2.5,2026-12-24", expected: 'count "2.5" is not a whole number' },
  { row: "2025550191,scam,1,2026-02-30", expected: 'date "2026-02-30" is not a date' },
  { row: "2025550191,scam,1,2027-02-01", expected: "is in the future" },
  { row: "2025550191,scam,1,234,2026-12-24", expected: "the row has 5 cells" },
])("skips $row with its reason, and imports the rest", async ({ row, expected }) => {
  const server = await startTestServer({ startTime });

  const { lines, ...summary } = await importText(server, `${HEADER}\n\n${row}\n${ROW}`);

  expect(summary).toMatchObject({ importedRowCount: 1, skippedRowCount: 1 });
  expect(lines.find((line) => line.startsWith("Skipped row 3: "))).toContain(expected);
});

test.each([
  { name: "ambiguous dates", content: `${HEADER}\n2025550190,scam,1,1/2/2027`, expected: "--date-order" },
  { name: "no number column", content: "name,city\nAda,Reno", expected: "has no header" },
  { name: "an early open quote", content: `${HEADER}\n2025550190,"scam,1,`, expected: "is not valid CSV" },
  {
    name: "a late open quote",
    content: `${HEADER}\n${`${ROW}\n`.repeat(9_000)}"`,
    expected: "is not valid CSV",
  },
])("refuses a file with $name, and stores nothing", async ({ content, expected }) => {
  const server = await startTestServer({ startTime });

  await expect(importText(server, content)).rejects.toThrow(expected);
  expect(await readComplaints(server)).toEqual([]);
});

test("names a file that does not exist", async () => {
  await expect(importFile(await startTestServer(), "missing.csv")).rejects.toThrow(
    "missing.csv cannot be read",
  );
});

test.each([
  { source: "a later row", lastRow: "911,,,24/12/2026", options: {} },
  { source: "the option", lastRow: "", options: { dateOrder: "day-first" } },
])("takes the order of an ambiguous date from $source", async ({ lastRow, options }) => {
  const server = await startTestServer({ startTime });

  await importText(server, `${HEADER}\n2025550190,scam,1,11/12/2026\n${lastRow}`, options);

  expect(await readComplaints(server)).toMatchObject([{ createdAt: new Date("2026-12-11") }]);
});

test("names the columns that it ignores", async () => {
  const { lines } = await importText(await startTestServer(), "phone,when\n2025550190,2026-12-24");

  expect(lines).toEqual(['Reading number from column 1. Ignoring ["when"].']);
});

test.each([
  "2026-12-04",
  "2026/12/4",
  "20261204",
  "2026-12-04 23:59:00",
  "2026-12-03T20:00:00-08:00",
  "12/4/26",
  "12/04/2026 11:15 PM",
  "4 Dec 2026",
  "04-Dec-26",
  "December 4, 2026",
  "46360.5",
])("parses the date %s", (text) => {
  expect(createDayParser("month-first")(text)).toBe("2026-12-04");
});

test.each(["1234", "1,234", "1.234", "1 234", "1234.0", "1.234,00"])("parses the count %s", (text) => {
  expect(parseCount(text)).toBe(1234);
});

test.each([
  { text: "telemarketer", expected: "ads" },
  { text: "Reducing your debt (credit cards, mortgage, student loans)", expected: "loan" },
  { text: "Impersonation", expected: "scam" },
  { text: "survey", expected: "survey" },
  { text: "robocall", expected: "other" },
  { text: "", expected: "other" },
])("maps the category $text to $expected", ({ text, expected }) => {
  expect(mapCategory(text)).toBe(expected);
});
