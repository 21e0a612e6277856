import { expect, test } from "../support/browser/fixtures";

const NUMBER = "+16465550187";
const FORMATTED_NUMBER = "(646) 555-0187";

function setExtensionBehavior(phone, behavior) {
  return phone.evaluateOnPhone(
    ({ fakes }, value) => fakes.callDirectoryExtension.store.setState({ behavior: value }),
    behavior,
  );
}

test("Recents follows the system's log", async ({ openPhone }) => {
  const phone = await openPhone({ hasSampleData: false });
  await phone.openTab("Recents");

  await phone.evaluateOnPhone(
    ({ fakes }, dialString) => fakes.systemCallLog.addRows([{ dialString, startedAt: Date.now() }]),
    NUMBER,
  );
  await expect(phone.getByText(FORMATTED_NUMBER)).toBeVisible();

  await phone.evaluateOnPhone(({ fakes }) => fakes.systemCallLog.deleteRows([1]));
  await expect(phone.getByText(FORMATTED_NUMBER)).toHaveCount(0);
});

test("on iOS, a call goes through the system and appears in Recents", async ({ openPhone }) => {
  const phone = await openPhone({ platform: "ios", hasSampleData: false });
  await phone.evaluateOnPhone(({ fakes }, number) => fakes.device.simulateLink(`tel:${number}`), NUMBER);

  await phone.pressButton("Call");
  await phone.openTab("Recents");

  await expect(phone.getByText(FORMATTED_NUMBER)).toBeVisible();
  expect(await phone.evaluateOnPhone(({ fakes }) => fakes.device.openedUrls)).toEqual([`tel:${NUMBER}`]);
});

test("on iOS, the user turns caller ID on in Settings", async ({ openPhone }) => {
  const phone = await openPhone({ platform: "ios" });
  await phone.navigateTo("CallDirectory");

  await phone.pressButton("Open Settings");
  await setExtensionBehavior(phone, "enabled");
  await phone.evaluateOnPhone(({ fakes }) => fakes.device.simulateResume());

  await expect(phone.getByText("Caller ID is on")).toBeVisible();
  const { settingsOpenCount, loadedTexts } = await phone.evaluateOnPhone(
    ({ fakes }) => fakes.callDirectoryExtension.history,
  );
  expect(settingsOpenCount).toBe(1);
  expect(loadedTexts.at(-1)).toContain("\tLikely scam");
});

test("on iOS, a status that never arrives times out and can be retried", async ({ openPhone }) => {
  const phone = await openPhone({ platform: "ios" });
  await phone.navigateTo("CallDirectory");
  await setExtensionBehavior(phone, "unresponsive");
  await phone.evaluateOnPhone(({ runtime }) => runtime.system.callDirectory.updateList());
  await expect(phone.getByText("Your iPhone didn’t answer")).toBeVisible();
  await expect(phone.page.getByRole("button", { name: "Open Settings" })).toBeVisible();

  await setExtensionBehavior(phone, "enabled");
  await phone.pressButton("Try again");

  await expect(phone.getByText("Caller ID is on")).toBeVisible();
});
