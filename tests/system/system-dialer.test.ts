import { waitFor } from "@testing-library/react-native";

import { createSystemDialer } from "@/lib/system/system-dialer";

import { startTestIphone } from "./support";

test.each([
  ["+12025550143", "tel:+12025550143"],
  ["*123*1#", "tel:%2A123%2A1%23"],
  ["2025550143,123;456#", "tel:2025550143,123;456%23"],
])("hands %s to the system as %s", async (dialString, expected) => {
  const { runtime, device } = await startTestIphone();

  await runtime.services.telephony.placeCall(dialString);

  expect(device.openedUrls).toEqual([expected]);
});

test("logs the call without opening a call screen", async () => {
  const { runtime, callPresenter } = await startTestIphone();

  await runtime.services.telephony.placeCall("2025550143");

  await waitFor(async () =>
    expect(await runtime.callLog.readEntries(undefined, 10)).toMatchObject([
      { number: "+12025550143", direction: "out" },
    ]),
  );
  expect(callPresenter.store.getState().isCallScreenVisible).toBe(false);
});

test("reports no call when the user cancels the system's confirmation", async () => {
  const dialer = createSystemDialer({ openTelUrl: async () => false, generateUuid: () => "call-1" });
  const listener = jest.fn();
  dialer.subscribe(listener);

  await dialer.placeCall("2025550143");

  expect(listener).not.toHaveBeenCalled();
});
