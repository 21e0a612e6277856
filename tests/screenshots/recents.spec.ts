import { expect, test } from "../support/browser/fixtures";
import { LONG_NAME, saveContact } from "../support/browser/calls";
import { captureScreen } from "../support/browser/screenshots";

test("recents", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.openTab("Recents");
  await expect(phone.getByText("Scam 86").first()).toBeVisible();
  await captureScreen(phone, "recents-list");

  await phone.page.getByRole("button", { name: /^Private number/ }).click({ delay: 700 });
  await captureScreen(phone, "recents-selection");

  await phone.pressButton("Delete selected");
  await expect(phone.getByText("1 call deleted")).toBeVisible();
  await captureScreen(phone, "recents-undo");

  await phone.pressButton("Search calls");
  await phone.page.getByRole("searchbox").fill("zebra");
  await expect(phone.getByText("No matching calls")).toBeVisible();
  await captureScreen(phone, "recents-no-matches");
});

test("empty recents", async ({ openPhone }) => {
  const phone = await openPhone({ hasSampleData: false });
  await phone.openTab("Recents");
  await expect(phone.getByText("No calls yet")).toBeVisible();
  await captureScreen(phone, "recents-empty");
});

test("missed calls with a long name", async ({ openPhone }) => {
  const phone = await openPhone();
  await saveContact(phone, LONG_NAME, "+12025550173");
  await phone.openTab("Recents");
  await phone.page.getByRole("radio", { name: "Missed" }).click();
  await expect(phone.getByText(LONG_NAME)).toHaveCount(1);
  await captureScreen(phone, "recents-missed");
});

test("recents while the log loads, and after the read fails", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.evaluateOnPhone(({ runtime }) => {
    const read = new Promise((_resolve, reject) => (globalThis.failRead = reject));
    runtime.callLog.readEntries = () => read;
  });
  await phone.openTab("Recents");
  await captureScreen(phone, "recents-loading");

  await phone.page.evaluate(() => globalThis.failRead(new Error("disk I/O error")));
  await expect(phone.getByText("Try again", { exact: true })).toBeVisible();
  await captureScreen(phone, "recents-error");
});

test("grouped calls with a long name", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.evaluateOnPhone(({ fakes }) => fakes.contacts.setContacts([]));
  await saveContact(phone, LONG_NAME, "+14155550142");
  await phone.openTab("Recents");
  await phone.pressButton("Search calls");
  await phone.page.getByRole("searchbox").fill("Maximiliana");
  await expect(phone.getByText("(2)").first()).toBeVisible();
  await captureScreen(phone, "recents-grouped-long-name");
});
