import { readFile } from "node:fs/promises";

import sharp from "sharp";

import { chooseFile } from "../support/browser/files";
import { expect, test } from "../support/browser/fixtures";

test("a new contact keeps its photo through an export and an import on another phone", async ({
  openPhone,
}) => {
  const firstPhone = await openPhone({ hasSampleData: false });
  const photo = await sharp({ create: { width: 2000, height: 2000, channels: 3, background: "teal" } })
    .png()
    .toBuffer();
  await firstPhone.openTab("Contacts");
  await firstPhone.pressButton("Add a contact");
  await chooseFile(firstPhone, "Add photo", { name: "ada.png", mimeType: "image/png", content: photo });
  await expect(firstPhone.getByText("Change photo")).toBeVisible();
  await firstPhone.page.getByLabel("First name").fill("Ada");
  await firstPhone.pressButton("Save");
  const pendingDownload = firstPhone.page.waitForEvent("download");
  await firstPhone.pressButton("Share contact");
  const content = await readFile(await (await pendingDownload).path());

  const secondPhone = await openPhone({ hasSampleData: false });
  await secondPhone.navigateTo("ContactImport");
  await chooseFile(secondPhone, "Choose a file", { name: "ada.vcf", content });
  await secondPhone.pressButton("Add 1 contact");
  await secondPhone.pressButton("Done");
  await secondPhone.openTab("Contacts");

  const image = secondPhone.page.getByRole("button", { name: "Ada", exact: true }).locator("img");
  await expect(image).toHaveJSProperty("naturalWidth", 720);
});

test("the index jumps to a letter", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.openTab("Contacts");
  const index = phone.page.getByRole("slider", { name: "Jump to letter" });
  const { height } = await index.boundingBox();

  await index.click({ position: { x: 14, y: height - 4 } });

  await expect(phone.getByText("Yusuf Demir")).toBeInViewport();
});
