import { expect, test } from "../support/browser/fixtures";
import { captureScreen } from "../support/browser/screenshots";

test("settings", async ({ openPhone }) => {
  const phone = await openPhone({ permissions: { sms: "denied" } });
  await phone.navigateTo("Settings");
  await captureScreen(phone, "settings");
});

test("settings on iOS", async ({ openPhone }) => {
  const phone = await openPhone({ platform: "ios", signedInAs: true });
  await phone.navigateTo("Settings");
  await captureScreen(phone, "settings-ios");
});

test("sign-in", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("SignIn");
  await phone.page.getByLabel("Mobile number").fill("(415) 555-0188");
  await captureScreen(phone, "sign-in-number");

  await phone.pressButton("Send code");
  await phone.page.getByLabel("Six-digit code").fill("000000");
  await phone.pressButton("Verify");
  await expect(phone.getByText("That code is wrong or has expired.")).toBeVisible();
  await captureScreen(phone, "sign-in-wrong-code");
});
