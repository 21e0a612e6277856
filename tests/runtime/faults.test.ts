import { waitFor } from "@testing-library/react-native";
import { addDays, subYears } from "date-fns";

import { listRequests } from "../support/interactions";
import { startTestPhone } from "../support/test-phone";

const BLOCKED_NUMBER = "+12025550143";
const OTHER_NUMBER = "+12025550144";

function rejectWrite() {
  return Promise.reject(new Error("database or disk is full"));
}

const FAULTS = {
  "a corrupt cache": async ({ storage, secureStorage }) => {
    await storage.setItem("offline-list", '{"updatedAt":1,"items":[null');
    await storage.setItem("screening-settings", '{"spamThreshold":"high"}');
    await secureStorage.setItem("session", '{"token":"x","user":{}}');
  },
  "a full disk": async ({ storage, connection }) => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    storage.setItem = rejectWrite;
    await connection.execute("pragma query_only = on", []);
  },
  "a wrong clock": () => jest.useFakeTimers({ now: subYears(Date.now(), 20), advanceTimers: true }),
  "a captive portal": ({ api }) => {
    api.setHandler("GET /.*", () => new Response("<html>", { headers: { "Content-Type": "text/html" } }));
  },
};

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe.each(Object.keys(FAULTS))("with %s", (faultName) => {
  async function startFaultyPhone() {
    const phone = await startTestPhone();
    await phone.runtime.lists.addNumbers("blockedNumbers", [BLOCKED_NUMBER]);
    await FAULTS[faultName](phone);
    return { ...phone, runtime: await phone.restartRuntime() };
  }

  test("the phone rings", async () => {
    const { runtime, telephony } = await startFaultyPhone();

    telephony.simulateIncomingCall(OTHER_NUMBER);

    await waitFor(() => expect(runtime.calls.store.getState().calls).toMatchObject([{ state: "ringing" }]));
  });

  test("the phone dials", async () => {
    const { runtime } = await startFaultyPhone();

    await runtime.calls
      .getTransport(await runtime.operator.selectTransport(OTHER_NUMBER))
      .placeCall(OTHER_NUMBER);

    expect(runtime.calls.store.getState().calls).toMatchObject([{ state: "dialing" }]);
  });

  test("the phone blocks", async () => {
    const { telephony } = await startFaultyPhone();

    telephony.simulateIncomingCall(BLOCKED_NUMBER);

    await waitFor(() => expect(telephony.store.getState().calls).toEqual([]));
  });
});

test("keeps the valid settings when one stored setting is invalid", async () => {
  const { runtime } = await startTestPhone({
    prepare: ({ storage }) =>
      storage.setItem("screening-settings", '{"spamThreshold":"high","hiddenAction":"block"}'),
  });

  expect(runtime.screeningSettings.getState()).toMatchObject({ spamThreshold: 60, hiddenAction: "block" });
});

test.each([
  { dayCount: 0, expected: 1 },
  { dayCount: 1, expected: 2 },
])("has downloaded the offline list $expected times after $dayCount days", async ({ dayCount, expected }) => {
  const { runtime, api } = await startTestPhone();
  await runtime.offlineList.refreshListIfStale();
  jest.useFakeTimers({ now: addDays(Date.now(), dayCount), advanceTimers: true });

  await runtime.offlineList.refreshListIfStale();

  expect(listRequests(api, "GET /reputation/top")).toHaveLength(expected);
});
