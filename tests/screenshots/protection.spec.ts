import { expect, test } from "../support/browser/fixtures";
import { captureScreen } from "../support/browser/screenshots";

test("spam protection", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("SpamProtection");
  await captureScreen(phone, "protection");

  await phone.getByText("Offline list").scrollIntoViewIfNeeded();
  await captureScreen(phone, "protection-rules");

  await phone.page.getByRole("button", { name: /^Hidden numbers/ }).click();
  await captureScreen(phone, "protection-action");
});

test("spam protection on iOS", async ({ openPhone }) => {
  const phone = await openPhone({ platform: "ios" });
  await phone.navigateTo("SpamProtection");
  await captureScreen(phone, "protection-ios");
});

test("lists", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("BlockList");
  await captureScreen(phone, "protection-block-list");

  await phone.page.getByRole("radio", { name: "Prefixes" }).click();
  await phone.pressButton("Block a prefix");
  await captureScreen(phone, "protection-add-prefix");

  await phone.pressButton("Close");
  await phone.navigateTo("AllowList");
  await captureScreen(phone, "protection-allow-list-empty");
});

test("check a number", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("CheckNumber");
  await phone.page.getByLabel("Phone number").fill("(202) 555-0173");
  await phone.pressButton("Check");
  await expect(phone.getByText("It would ring with a warning")).toBeVisible();
  await captureScreen(phone, "protection-check");
});

test("my reports", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("MyReports");
  await captureScreen(phone, "protection-reports-empty");

  await phone.evaluateOnPhone(async ({ runtime }) => {
    await runtime.reports.reportNumber({ number: "+12025550173", category: "scam", note: "" });
    await runtime.reports.reportNumber({ number: "+12125550147", category: "loan", note: "" });
  });
  await captureScreen(phone, "protection-reports");
});
