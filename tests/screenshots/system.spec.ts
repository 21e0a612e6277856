import { expect, test } from "../support/browser/fixtures";
import { captureScreen, captureWithText } from "../support/browser/screenshots";

const STATES = [
  { behavior: "disabled", title: "Caller ID is off" },
  { behavior: "failing", title: "The list didn’t load" },
  { behavior: "enabled", title: "Caller ID is on" },
  { behavior: "unresponsive", title: "Couldn’t check Caller ID" },
];

test("call directory", async ({ openPhone }) => {
  const phone = await openPhone({ platform: "ios" });
  await phone.navigateTo("CallDirectory");

  for (const { behavior, title } of STATES) {
    await phone.evaluateOnPhone(({ fakes }, newBehavior) => {
      fakes.callDirectoryExtension.store.setState({ behavior: newBehavior });
      fakes.device.simulateResume();
    }, behavior);
    await expect(phone.getByText(title)).toBeVisible({ timeout: 20_000 });
    await captureScreen(phone, `call-directory-${behavior}`);
  }
});

test("empty Recents on iOS", async ({ openPhone }) => {
  const phone = await openPhone({ platform: "ios", hasSampleData: false });
  await phone.openTab("Recents");
  await captureWithText(phone, "No calls yet", "recents-empty-ios");
});
