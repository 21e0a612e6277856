import { expect, test } from "../support/browser/fixtures";
import { LONG_NAME, saveContact } from "../support/browser/calls";
import { captureScreen } from "../support/browser/screenshots";

test("keypad", async ({ openPhone }) => {
  const phone = await openPhone();
  await expect(phone.getByText("Maya Alvarez")).toBeVisible();
  await captureScreen(phone, "keypad-recent");

  for (const digit of "6292") await phone.pressButton(digit);
  await expect(phone.getByText("Maya's Kitchen")).toBeVisible();
  await captureScreen(phone, "keypad-matches");

  await phone.pressButton("Number options");
  await captureScreen(phone, "keypad-menu");
});

test("keypad on a new phone without the dialer role", async ({ openPhone }) => {
  const phone = await openPhone({ hasSampleData: false, permissions: { dialerRole: "denied" } });
  await expect(phone.getByText("Not protected")).toBeVisible();
  await captureScreen(phone, "keypad-empty");
});

test("keypad with a flagged number", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.evaluateOnPhone(({ runtime }) => runtime.offlineList.refreshList());
  await phone.evaluateOnPhone(({ runtime }) => runtime.keypad.openKeypad("2025550173"));
  await captureScreen(phone, "keypad-flagged");

  await phone.pressButton("Call");
  await expect(phone.getByText("Call anyway")).toBeVisible();
  await captureScreen(phone, "keypad-confirmation");
});

test("keypad on iOS, with a long name and a long dial string", async ({ openPhone }) => {
  const phone = await openPhone({ platform: "ios" });
  await saveContact(phone, LONG_NAME, "+442079460958");
  await phone.evaluateOnPhone(({ runtime }) => runtime.keypad.openKeypad("+442079460958,123;4567#"));
  await captureScreen(phone, "keypad-long");
});
