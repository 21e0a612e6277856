import { expect, test } from "../support/browser/fixtures";
import { captureScreen } from "../support/browser/screenshots";

test("keypad", async ({ openPhone }) => {
  const phone = await openPhone();
  await expect(phone.getByText("Maya Alvarez")).toBeVisible();
  await captureScreen(phone, "keypad-recent");

  for (const digit of "6292") await phone.pressButton(digit);
  await captureScreen(phone, "keypad-matches");

  await phone.pressButton("Number options");
  await captureScreen(phone, "keypad-menu");
});

test("keypad on a new phone without the dialer role", async ({ openPhone }) => {
  const phone = await openPhone({ hasSampleData: false, permissions: { dialerRole: "denied" } });
  await expect(phone.getByText("Not protected")).toBeVisible();
  await captureScreen(phone, "keypad-empty");
});
