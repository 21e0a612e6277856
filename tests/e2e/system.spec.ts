import { expect, test } from "../support/browser/fixtures";

const NUMBER = "+16465550187";
const FORMATTED_NUMBER = "(646) 555-0187";

function setExtensionBehavior(phone, behavior) {
  return phone.evaluateOnPhone(
    ({ fakes }, value) => fakes.callDirectoryExtension.store.setState({ behavior: value }),
    behavior,
  );
}

function readExtensionHistory(phone) {
  return phone.evaluateOnPhone(({ fakes }) => fakes.callDirectoryExtension.history);
}

test("Recents follows the system's log", async ({ openPhone }) => {
  const phone = await openPhone({ hasSampleData: false });
  await phone.openTab("Recents");

  await phone.evaluateOnPhone(
    ({ fakes }, dialString) => fakes.systemCallLog.addRows([{ dialString, startedAt: Date.now() }]),
    NUMBER,
  );
  await expect(phone.getByText(FORMATTED_NUMBER)).toBeVisible();

  await phone.evaluateOnPhone(({ fakes }) => fakes.systemCallLog.store.setState({ rows: [] }));
  await expect(phone.getByText(FORMATTED_NUMBER)).toHaveCount(0);
});

test("on iOS, a call goes through the system and appears in Recents", async ({ openPhone }) => {
  const phone = await openPhone({ platform: "ios", hasSampleData: false });
  await phone.evaluateOnPhone(({ runtime }, number) => runtime.keypad.openKeypad(number), NUMBER);
  await expect(phone.getByText("+1 646 555 0187")).toBeVisible();

  await phone.pressButton("Call");
  await expect
    .poll(() => phone.evaluateOnPhone(({ fakes }) => fakes.device.openedUrls))
    .toEqual([`tel:${NUMBER}`]);
  await phone.openTab("Recents");

  await expect(
    phone.page.getByRole("button", { name: `Call ${FORMATTED_NUMBER}`, exact: true }),
  ).toBeVisible();
});

test("on iOS, the user turns caller ID on in Settings", async ({ openPhone }) => {
  const phone = await openPhone({ platform: "ios" });
  await phone.navigateTo("BlockList");
  await phone.pressButton("Turn on");

  await phone.pressButton("Open Settings");
  await setExtensionBehavior(phone, "enabled");
  await phone.evaluateOnPhone(({ fakes }) => fakes.device.simulateResume());

  await expect(phone.getByText("Caller ID is on")).toBeVisible();
  // The offline list may still be downloading.
  await expect
    .poll(async () => (await readExtensionHistory(phone)).loadedTexts.at(-1))
    .toContain("\tLikely scam");
  expect((await readExtensionHistory(phone)).settingsOpenCount).toBe(1);
});

test("on iOS, a status that never arrives times out and can be retried", async ({ openPhone }) => {
  const phone = await openPhone({ platform: "ios" });
  await phone.navigateTo("CallDirectory");
  await setExtensionBehavior(phone, "unresponsive");
  await phone.evaluateOnPhone(({ runtime }) => runtime.system.callDirectory.updateList());
  await expect(phone.getByText("Couldn’t check Caller ID")).toBeVisible();
  await expect(phone.page.getByRole("button", { name: "Open Settings" })).toBeVisible();

  await setExtensionBehavior(phone, "enabled");
  await phone.pressButton("Try again");

  await expect(phone.getByText("Caller ID is on")).toBeVisible();
});

test("on iOS, blocking a contact says that the Phone app must block them too", async ({ openPhone }) => {
  const phone = await openPhone({ platform: "ios" });
  await phone.navigateTo("NumberDetail", { dialString: "+14155550142" });
  await expect(phone.getByText("Maya Alvarez").first()).toBeVisible();

  await phone.pressButton("Block");

  await expect(phone.getByText(/block it in the Phone app too/)).toBeVisible();
});
