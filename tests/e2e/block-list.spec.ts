import { readFile } from "node:fs/promises";

import { chooseFile } from "../support/browser/files";
import { expect, test } from "../support/browser/fixtures";

async function importNumber(openPhone) {
  const phone = await openPhone({ hasSampleData: false });
  await phone.navigateTo("BlockListImport");
  await chooseFile(phone, "Choose a file", { name: "spam.csv", content: "Phone\n(202) 555-0180\n" });
  await phone.pressButton("Block 1 number");
  await expect(phone.getByText("1 number blocked")).toBeVisible();
  return phone;
}

test("an imported number is blocked when it calls", async ({ openPhone }) => {
  const phone = await importNumber(openPhone);
  await phone.openTab("Recents");

  await phone.ringFrom("+12025550180");

  await expect(phone.getByText(/On your block list/)).toBeVisible();
});

test("the export holds an imported number", async ({ openPhone }) => {
  const phone = await importNumber(openPhone);
  await phone.navigateTo("BlockList");

  const [download] = await Promise.all([
    phone.page.waitForEvent("download"),
    phone.pressButton("Export block list"),
  ]);

  expect(await readFile(await download.path(), "utf8")).toContain("+12025550180");
});
