import { expect, test } from "../support/browser/fixtures";
import { captureScreen } from "../support/browser/screenshots";

test("recents", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.openTab("Recents");
  await expect(phone.getByText("Scam 86").first()).toBeVisible();
  await captureScreen(phone, "recents");

  await phone.page.getByRole("button", { name: /^Private number/ }).click({ delay: 700 });
  await captureScreen(phone, "recents-selection");

  await phone.pressButton("Delete selected");
  await expect(phone.getByText("1 call deleted")).toBeVisible();
  await captureScreen(phone, "recents-undo");

  await phone.pressButton("Search calls");
  await phone.page.getByRole("searchbox").fill("zebra");
  await captureScreen(phone, "recents-no-matches");
});

test("empty recents", async ({ openPhone }) => {
  const phone = await openPhone({ hasSampleData: false });
  await phone.openTab("Recents");
  await expect(phone.getByText("No calls yet")).toBeVisible();
  await captureScreen(phone, "recents-empty");
});
