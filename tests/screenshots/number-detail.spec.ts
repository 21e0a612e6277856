import { expect, test } from "../support/browser/fixtures";
import { LONG_NAME, saveContact } from "../support/browser/calls";
import { captureScreen } from "../support/browser/screenshots";

test("a reported number", async ({ openPhone }) => {
  const phone = await openPhone({ permissions: { sms: "denied" } });
  await phone.navigateTo("NumberDetail", { dialString: "+12025550173" });
  await expect(phone.getByText("Loan", { exact: true })).toBeVisible();
  await captureScreen(phone, "number-scam");

  await phone.pressButton("Report");
  await phone.page.getByRole("radio", { name: /^Scam/ }).click();
  await captureScreen(phone, "number-report");

  await phone.pressButton("Send report");
  await phone.pressButton("Block");
  await captureScreen(phone, "number-reported-and-blocked");
});

test("other numbers", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("NumberDetail", { dialString: "+14155550126" });
  await expect(phone.getByText("No spam reports")).toBeVisible();
  await captureScreen(phone, "number-business");

  await saveContact(phone, LONG_NAME, "+15105550133");
  await phone.navigateTo("NumberDetail", { dialString: "+15105550133" });
  await captureScreen(phone, "number-contact");

  await phone.pressButton("More actions");
  await captureScreen(phone, "number-menu");
  await phone.pressButton("Close");

  await phone.setNetworkType("none");
  await phone.navigateTo("NumberDetail", { dialString: "+12025550191" });
  await expect(phone.getByText("Can’t check reports")).toBeVisible();
  await captureScreen(phone, "number-offline");
});

test("a number while its lookup runs", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.route("**/reputation/*0191", () => {});
  await phone.navigateTo("NumberDetail", { dialString: "+12025550191" });
  await captureScreen(phone, "number-loading");
});
