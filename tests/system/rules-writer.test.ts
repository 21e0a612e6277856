import { waitFor } from "@testing-library/react-native";

import { startTestPhone } from "../support/test-phone";
import { createReputation, setOfflineList } from "./support";

const NUMBER = "+12025550143";

function waitForRules({ nativeScreening }, expectedText) {
  return waitFor(() => expect(nativeScreening.store.getState().rulesText).toContain(expectedText));
}

test("writes the server's address and the home region on start", async () => {
  const phone = await startTestPhone();

  await waitForRules(phone, "apiUrl=http://api.test\nhomeRegion=US\n");
});

test.each([
  [
    "a blocked number",
    ({ lists }) => lists.addNumbers("blockedNumbers", [NUMBER]),
    `blockedNumbers= ${NUMBER} `,
  ],
  [
    "a setting",
    ({ screeningSettings }) => screeningSettings.save({ hiddenAction: "block" }),
    "hiddenAction=block",
  ],
  [
    "an emergency call",
    ({ screeningSettings }) => screeningSettings.save({ lastEmergencyCallAt: 5 }),
    "lastEmergencyCallAt=5",
  ],
  [
    "a report",
    ({ reports }) => reports.reportNumber({ number: NUMBER, category: "ads", note: "" }),
    ` ${NUMBER}:ads `,
  ],
  [
    "a new offline list",
    (runtime) => setOfflineList(runtime, [createReputation(NUMBER)]),
    ` ${NUMBER}:90:12:scam `,
  ],
])("rewrites the file after %s", async (_name, applyChange, expectedText) => {
  const phone = await startTestPhone();

  await applyChange(phone.runtime);

  await waitForRules(phone, expectedText);
});

test("repeats a failed write when the app resumes", async () => {
  const warning = jest.spyOn(console, "warn").mockImplementation(() => {});
  const phone = await startTestPhone();
  phone.nativeScreening.store.setState({ isDiskFull: true });
  await phone.runtime.lists.addNumbers("blockedNumbers", [NUMBER]);
  await waitFor(() => expect(warning).toHaveBeenCalled());

  phone.nativeScreening.store.setState({ isDiskFull: false });
  phone.device.simulateResume();

  await waitForRules(phone, NUMBER);
  warning.mockRestore();
});

test("the background refresh has written a stale list's replacement when it ends", async () => {
  const { runtime, api, backgroundRefresh, nativeScreening } = await startTestPhone();
  await runtime.offlineList.refreshListIfStale();
  runtime.offlineList.store.setState({ updatedAt: 0 });
  api.setHandler("GET /reputation/top", () => ({ items: [createReputation(NUMBER)] }));

  await backgroundRefresh.simulateRun();

  expect(nativeScreening.store.getState().rulesText).toContain(NUMBER);
});
