import { AppState } from "react-native";

import { createActivityPresenter } from "@/adapters/system/android/call-presenter";
import { createAndroidPermissions } from "@/adapters/system/android/permissions";
import { createAndroidCallLog } from "@/adapters/system/android/system-call-log";
import { createAndroidTelephony } from "@/adapters/system/android/telephony";

import sampleCall from "./cellular-call-sample.json";

/** The permission functions of the native module, on a phone whose user refuses every prompt. */
function createTelecom({ grantedNames = [], canAskAgain = true, ...fields } = {}) {
  return {
    apiLevel: 35,
    declaresReadSms: true,
    isDialerRoleAvailable: async () => true,
    isDialerRoleHeld: async () => false,
    requestDialerRole: async () => {},
    areNotificationsEnabled: async () => true,
    requestPermissions: jest.fn(),
    async getPermissions(names) {
      const granted = names.every((name) => grantedNames.includes(name.replace("android.permission.", "")));
      return { granted, canAskAgain, status: granted ? "granted" : "denied" };
    },
    ...fields,
  };
}

describe("permissions", () => {
  test.each([
    ["storage needs no permission from Android 13", { apiLevel: 33 }, { storage: "granted" }],
    ["storage needs one before Android 13", { apiLevel: 32 }, { storage: "denied" }],
    ["nearby devices need none before Android 12", { apiLevel: 30 }, { nearbyDevices: "granted" }],
    [
      "an approximate location is enough",
      { grantedNames: ["ACCESS_COARSE_LOCATION"] },
      { location: "granted" },
    ],
    [
      "a build without READ_SMS needs only SEND_SMS",
      { declaresReadSms: false, grantedNames: ["SEND_SMS"] },
      { sms: "granted" },
    ],
    ["a permission that cannot be requested again is blocked", { canAskAgain: false }, { camera: "blocked" }],
    [
      "notifications turned off in settings are blocked",
      { apiLevel: 31, areNotificationsEnabled: async () => false },
      { notifications: "blocked" },
    ],
    [
      "a device without telephony has no dialer role",
      { isDialerRoleAvailable: async () => false },
      { dialerRole: "unavailable" },
    ],
  ])("%s", async (_name, phone, expected) => {
    expect(await createAndroidPermissions(createTelecom(phone)).getStatuses()).toMatchObject(expected);
  });

  test("requests a group's permissions together", async () => {
    const telecom = createTelecom();

    await createAndroidPermissions(telecom).requestPermission("callLog");

    expect(telecom.requestPermissions).toHaveBeenCalledWith([
      "android.permission.READ_CALL_LOG",
      "android.permission.WRITE_CALL_LOG",
    ]);
  });

  test("the role is blocked after two refusals", async () => {
    const permissions = createAndroidPermissions(createTelecom());

    await permissions.requestPermission("dialerRole");
    await permissions.requestPermission("dialerRole");

    expect(await permissions.getStatuses()).toMatchObject({ dialerRole: "blocked" });
  });
});

test.each([
  { type: 6, durationSec: 0, expected: "blocked" },
  { type: 7, durationSec: 0, expected: "in" },
  { type: 1_000, durationSec: 20, expected: "in" },
  { type: 1_000, durationSec: 0, expected: "missed" },
])("reads log type $type lasting $durationSec s as $expected", async ({ expected, ...row }) => {
  const log = createAndroidCallLog({ readCallLogRows: async () => [row] });

  expect(await log.readRows(null, 1)).toMatchObject([{ type: expected }]);
});

test.each([
  { appState: "active", action: "warn", expectedCount: 1 },
  { appState: "active", action: "silence", expectedCount: 0 },
  { appState: "background", action: "warn", expectedCount: 0 },
])(
  "opens the call screen $expectedCount times for $action in the $appState app",
  ({ appState, action, expectedCount }) => {
    const telecom = { showCallScreen: jest.fn(async () => {}) };
    AppState.currentState = appState;

    createActivityPresenter(telecom).announceCall({ ...sampleCall, screening: { decision: { action } } });

    expect(telecom.showCallScreen).toHaveBeenCalledTimes(expectedCount);
  },
);

describe("declining with a reply", () => {
  const REPLY = "In a meeting";

  function createRingingTelecom(fields) {
    return createTelecom({
      isDeviceLocked: async () => true,
      getCalls: async () => [sampleCall],
      declineCall: jest.fn(),
      sendSms: jest.fn(),
      ...fields,
    });
  }

  const declineWithReply = (telecom) => createAndroidTelephony(telecom).declineCall(sampleCall.id, REPLY);

  test("Telecom sends the reply on an unlocked phone", async () => {
    const telecom = createRingingTelecom({ isDeviceLocked: async () => false });

    await declineWithReply(telecom);

    expect(telecom.declineCall).toHaveBeenCalledWith(sampleCall.id, REPLY);
  });

  test("the app sends the reply from the call's SIM on a locked phone", async () => {
    const telecom = createRingingTelecom({ grantedNames: ["SEND_SMS"] });

    await declineWithReply(telecom);

    expect(telecom.declineCall).toHaveBeenCalledWith(sampleCall.id, null);
    expect(telecom.sendSms).toHaveBeenCalledWith(sampleCall.dialString, REPLY, sampleCall.simId);
  });

  test("without SEND_SMS, Telecom sends the reply after unlock", async () => {
    const telecom = createRingingTelecom({ requestUnlock: async () => true });

    await declineWithReply(telecom);

    expect(telecom.declineCall).toHaveBeenCalledWith(sampleCall.id, REPLY);
  });

  test("the call keeps ringing if the user cancels the unlock", async () => {
    const telecom = createRingingTelecom({ requestUnlock: async () => false });

    await expect(declineWithReply(telecom)).rejects.toThrow("Unlock your phone to reply.");
    expect(telecom.declineCall).not.toHaveBeenCalled();
  });

  test("a call that ends during the unlock is an error", async () => {
    const telecom = createRingingTelecom({ requestUnlock: async () => true, getCalls: async () => [] });

    await expect(declineWithReply(telecom)).rejects.toThrow("The call ended before your reply was sent.");
  });
});
