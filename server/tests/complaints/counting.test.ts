import { join } from "node:path";

import { expect, test } from "vitest";

import { deleteExpiredComplaintsJob } from "../../src/reputation/decay";
import { changeReportStatus } from "../../src/reputation/recompute";
import { complaints, numberReputations } from "../../src/reputation/tables";
import { importFile, importText } from "../support/complaints";
import { getReputation, reportAsNewUsers, SPAM_NUMBER } from "../support/reports";
import { startTestServer } from "../support/test-server";

const startTime = new Date("2027-01-10T12:00:00Z");
const { SAMPLE_DATA_DIRECTORY } = process.env;

/** Each row is `category,count,date` of SPAM_NUMBER. */
function importRows(server, ...rows) {
  return importText(
    server,
    ["number,category,count,date", ...rows.map((row) => `${SPAM_NUMBER},${row}`)].join("\n"),
  );
}

function readTables({ database }) {
  return Promise.all([database.select().from(complaints), database.select().from(numberReputations)]);
}

test("counts complaints as reports, and not as recent reporters", async () => {
  const server = await startTestServer({ startTime });

  await importRows(server, "scam,7,2027-01-10");

  expect(await getReputation(server)).toMatchObject({ score: 60, reportCount: 7, topCategory: "scam" });
});

test("adds complaints to users' reports", async () => {
  const server = await startTestServer({ startTime });
  await reportAsNewUsers(server, 1);

  await importRows(server, "ads,6,2027-01-10");

  expect(await getReputation(server)).toMatchObject({ score: 70, categoryCounts: { scam: 1, ads: 6 } });
});

test.each(["scam,7,2027-01-01", "scam,,2027-01-01", "scam,7,", ",,"])(
  "changes nothing when the row %s is imported again on a later day",
  async (row) => {
    const server = await startTestServer({ startTime });
    await importRows(server, row, row);
    const expected = await readTables(server);
    server.advanceTime({ days: 3 });

    await importRows(server, row, row);

    expect(await readTables(server)).toEqual(expected);
  },
);

test.each([
  { name: "an updated total", files: [["ads,12,2027-01-01"], ["ads,15,2027-01-09"]], expected: 15 },
  { name: "an older total", files: [["ads,15,2027-01-09"], ["ads,12,2027-01-01"]], expected: 15 },
  {
    name: "a total with a new category",
    files: [["ads,12,2027-01-01"], ["scam,12,2027-01-01"]],
    expected: 12,
  },
  { name: "a plain list after a total", files: [["ads,12,2027-01-01"], [",,"]], expected: 12 },
  { name: "totals by category", files: [["ads,2,2027-01-01", "scam,3,2027-01-04"]], expected: 5 },
  { name: "equal complaints in one file", files: [["ads,,2027-01-01", "ads,,2027-01-01"]], expected: 2 },
  {
    name: "overlapping complaint exports",
    files: [
      ["ads,,2027-01-01", "ads,,2027-01-02"],
      ["ads,,2027-01-02", "ads,,2027-01-02", "ads,,2027-01-03"],
    ],
    expected: 4,
  },
  {
    name: "a total and the complaints that it sums",
    files: [["ads,,2027-01-01", "scam,,2027-01-02"], ["other,2,2027-01-02"]],
    expected: 2,
  },
])("counts $expected for $name", async ({ files, expected }) => {
  const server = await startTestServer({ startTime });

  for (const rows of files) await importRows(server, ...rows);

  expect((await getReputation(server)).reportCount).toBe(expected);
});

test("falls back to a smaller, newer total when the larger one expires", async () => {
  const server = await startTestServer({ startTime });
  await importRows(server, "ads,40,2026-10-20");
  await importRows(server, "ads,5,2027-01-09");

  server.advanceTime({ days: 10 });

  expect((await getReputation(server)).reportCount).toBe(5);
});

test("leaves out rows that are older than 90 days", async () => {
  const server = await startTestServer({ startTime });

  const summary = await importRows(server, "ads,,2026-10-12", "ads,,2026-10-13");

  expect(summary).toMatchObject({ importedRowCount: 1, expiredRowCount: 1 });
});

test("deletes only expired complaints", async () => {
  const server = await startTestServer({ startTime });
  await importRows(server, "ads,,2026-10-20", "scam,,2027-01-09");
  server.advanceTime({ days: 20 });

  await deleteExpiredComplaintsJob.run(server.dependencies);

  expect(await server.database.select().from(complaints)).toMatchObject([{ category: "scam" }]);
});

test("does not restore complaints that a moderator removed", async () => {
  const server = await startTestServer({ startTime });
  await importRows(server, "scam,7,2027-01-01");
  const change = { number: SPAM_NUMBER, from: ["active"], to: "removed" };
  await server.database.transaction((transaction) => changeReportStatus(transaction, change, startTime));

  await importRows(server, "scam,7,2027-01-01");

  expect((await getReputation(server)).score).toBe(0);
});

test("keeps counts correct when reports and two imports run at once", async () => {
  const server = await startTestServer({ startTime });
  const numbers = [SPAM_NUMBER, ...Array.from({ length: 2_999 }, (_, index) => `+${12022000000 + index}`)];

  await Promise.all([
    importText(server, numbers.join("\n")),
    importText(server, numbers.toReversed().join("\n")),
    reportAsNewUsers(server, 20),
  ]);

  expect((await getReputation(server)).reportCount).toBe(21);
  expect(await server.database.$count(numberReputations)).toBe(3_000);
});

test.skipIf(!SAMPLE_DATA_DIRECTORY)("gives 381 numbers of the public complaint list a warning", async () => {
  const server = await startTestServer({ startTime });

  await importFile(server, join(SAMPLE_DATA_DIRECTORY, "complaints/us-complaints.csv"));

  const { items } = (await server.guest.get("/reputation/top")).body;
  expect(items.filter(({ score }) => score >= 60)).toHaveLength(381);
});
