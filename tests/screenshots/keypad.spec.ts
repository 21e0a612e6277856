import { test } from "../support/browser/fixtures";
import { captureScreen } from "../support/browser/screenshots";

test("keypad", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.openTab("Keypad");
  await captureScreen(phone, "keypad-empty");
});
