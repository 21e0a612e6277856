import { chooseFile } from "../support/browser/files";
import { expect, test } from "../support/browser/fixtures";
import { captureScreen, captureWithText } from "../support/browser/screenshots";

const ROWS = [
  "2025550180,2025550190",
  "2025550181",
  "2025550180",
  "4155550142",
  "2.02555E+09",
  "33199001234",
  "+1900*",
];

test("block list import", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("BlockListImport");
  await captureScreen(phone, "block-list-import");

  await chooseFile(phone, "Choose a file", { name: "notes.txt", content: "No numbers here" });
  await expect(phone.getByText("Can’t import this file")).toBeVisible();
  await captureScreen(phone, "block-list-import-error");

  const content = ["Caller,Call-back", ...ROWS].join("\n");
  await chooseFile(phone, "Choose another file", { name: "spam.csv", content });
  await expect(phone.getByText("Column to import")).toBeVisible();
  await captureScreen(phone, "block-list-import-preview");

  await phone.getByText("Rounded by a spreadsheet").click();
  await captureScreen(phone, "block-list-import-skipped");
});

test("block list import while it reads the file", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.evaluateOnPhone(({ runtime }) => {
    const file = { name: "spam.csv", size: 1_000, readBytes: () => new Promise(() => {}) };
    runtime.services.files.pickFile = async () => file;
  });
  await phone.navigateTo("BlockListImport");
  await phone.pressButton("Choose a file");
  await captureWithText(phone, "Reading the file", "block-list-import-progress");
});

test("block list import with nothing new", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("BlockListImport");
  await chooseFile(phone, "Choose a file", { name: "spam.csv", content: "3125550118" });
  await captureWithText(phone, "Nothing to block", "block-list-import-nothing-new");
});
