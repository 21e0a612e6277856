import { readFileSync } from "node:fs";
import path from "node:path";

import { startApiServer } from "../support/browser/api-server";
import { expect, test } from "../support/browser/fixtures";

const { SAMPLE_DATA_DIRECTORY } = process.env;

test.skip(!SAMPLE_DATA_DIRECTORY, "SAMPLE_DATA_DIRECTORY is not set");

let server;
let mostReportedNumber;

test.beforeAll(async () => {
  const complaintsPath = path.resolve(SAMPLE_DATA_DIRECTORY, "complaints/us-complaints.csv");
  const rows = readFileSync(complaintsPath, "utf8")
    .trim()
    .split("\n")
    .slice(1)
    .map((line) => line.split(","));
  const decemberRows = rows.filter(([, , , date]) => date.startsWith("2026-12"));
  [[mostReportedNumber]] = decemberRows.sort((first, second) => second[2] - first[2]);

  const environment = { COMPLAINTS_PATH: complaintsPath, CURRENT_TIME: "2027-01-10T12:00:00Z" };
  server = await startApiServer({ entry: "tests/support/complaint-server.ts", environment });
});

test.afterAll(() => server?.stop());

test("a number from a real complaint list shows the warning online", async ({ openPhone }) => {
  const preparePage = (page) => page.route("**/reputation/top", (route) => route.abort());
  const phone = await openPhone({ apiUrl: server.url, preparePage });

  await phone.ringFrom(mostReportedNumber);

  await expect(phone.page.getByRole("heading", { name: /^Likely/ })).toBeVisible();
});

test("a number from a real complaint list shows the warning offline, after a restart", async ({
  openPhone,
}) => {
  const phone = await openPhone({ apiUrl: server.url });
  await phone.evaluateOnPhone(({ runtime }) => runtime.offlineList.refreshList());
  await phone.setNetworkType("none");
  await phone.page.reload();

  await phone.ringFrom(mostReportedNumber);

  await expect(phone.page.getByRole("heading", { name: /^Likely/ })).toBeVisible();
});
