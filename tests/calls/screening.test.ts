import { waitFor } from "@testing-library/react-native";

import { createSampleContact } from "@/dev/sample-data/contacts";
import { placeEmergencyCall } from "@/lib/calls/emergency";

import { createLogEntry, insertLogEntries, readLogEntries } from "../support/call-log";
import { startTestPhone } from "../support/test-phone";

const NUMBER = "+12025550143";
const BLOCK_SCAMS = {
  categoryActions: { scam: "block", ads: "warn", loan: "warn", survey: "warn", other: "warn" },
};

/** Rings the phone, and returns the decision that the call manager publishes. */
function screenCallFrom({ runtime, telephony }, dialString) {
  return new Promise((resolve) => {
    runtime.calls.onCallChange(({ call }) => call.direction === "in" && resolve(call.screening.decision));
    telephony.simulateIncomingCall(dialString);
  });
}

test("rejects a blocked number without showing it, and logs it as rejected", async () => {
  const phone = await startTestPhone();
  await phone.runtime.lists.addNumbers("blockedNumbers", [NUMBER]);

  await screenCallFrom(phone, "2025550143");

  await waitFor(() => expect(phone.telephony.store.getState().calls).toEqual([]));
  expect(phone.callPresenter.store.getState().isCallScreenVisible).toBe(false);
  expect(await readLogEntries(phone.runtime)).toMatchObject([
    { direction: "rejected", screeningReason: "blockList" },
  ]);
});

test("does not block a call that was answered while it was being screened", async () => {
  const { runtime, telephony } = await startTestPhone();
  await runtime.lists.addNumbers("blockedNumbers", [NUMBER]);

  await telephony.answerCall(telephony.simulateIncomingCall(NUMBER));

  await waitFor(() => expect(runtime.calls.store.getState().calls).toMatchObject([{ state: "active" }]));
});

test("keeps the block list across a restart", async () => {
  const phone = await startTestPhone();
  await phone.runtime.lists.addNumbers("blockedNumbers", [NUMBER]);

  const runtime = await phone.restartRuntime();

  expect(await screenCallFrom({ ...phone, runtime }, NUMBER)).toEqual({
    action: "block",
    reason: "blockList",
  });
});

test("silences the ringer for a silenced call", async () => {
  const phone = await startTestPhone();
  await phone.runtime.screeningSettings.save({ hiddenAction: "silence" });

  await screenCallFrom(phone, "");

  await waitFor(() => expect(phone.telephony.history.silencedCallIds).toHaveLength(1));
});

test("waits for the lookup when a category is set to block", async () => {
  const phone = await startTestPhone();
  await phone.runtime.offlineList.refreshList();
  await phone.runtime.screeningSettings.save(BLOCK_SCAMS);
  phone.api.addReports(NUMBER, "scam", 3);

  expect(await screenCallFrom(phone, NUMBER)).toEqual({ action: "block", reason: "spamScore" });
});

test("lets the call ring when the lookup does not answer in time", async () => {
  const phone = await startTestPhone();
  await phone.runtime.screeningSettings.save(BLOCK_SCAMS);
  let answerLookup;
  const answer = new Promise((resolve) => (answerLookup = resolve));
  phone.api.setHandler("GET /reputation/{number}", () => answer);

  const decision = await screenCallFrom(phone, NUMBER);
  answerLookup(phone.api.getReputation(NUMBER));

  expect(decision).toEqual({ action: "allow", reason: "noRule" });
});

test("suspends blocking after an emergency call", async () => {
  const phone = await startTestPhone();
  await phone.runtime.screeningSettings.save({ hiddenAction: "block" });
  await placeEmergencyCall(phone.runtime, "911");
  phone.telephony.simulateRemoteHangUp();

  expect(await screenCallFrom(phone, "")).toEqual({ action: "allow", reason: "emergencyCallback" });
});

test("lets a high-score caller ring, with a warning, 10 minutes after an emergency call", async () => {
  const phone = await startTestPhone({ prepare: ({ api }) => api.addReports(NUMBER, "scam", 5) });
  await phone.runtime.offlineList.refreshList();
  await phone.runtime.screeningSettings.save({ ...BLOCK_SCAMS, lastEmergencyCallAt: Date.now() - 600_000 });

  expect(await screenCallFrom(phone, NUMBER)).toEqual({ action: "warn", reason: "emergencyCallback" });
});

test.each([
  { secondsAgo: 5, expected: "block" },
  { secondsAgo: 120, expected: "allow" },
])("a repeat call after $secondsAgo seconds gets $expected", async ({ secondsAgo, expected }) => {
  const phone = await startTestPhone();
  await phone.runtime.screeningSettings.save({ notInContactsAction: "block", allowsRepeatCalls: true });
  await insertLogEntries(phone.runtime, [
    createLogEntry({ direction: "rejected", startedAt: Date.now() - secondsAgo * 1_000 }),
  ]);

  expect(await screenCallFrom(phone, NUMBER)).toMatchObject({ action: expected });
});

test.each([
  { dialString: "+12025550143", expected: "contact" },
  { dialString: "12025550143", expected: "contact" },
  { dialString: "2025550143", expected: "contact" },
  { dialString: "+14155550177", expected: "contact" },
  { dialString: "+442025550143", expected: "noRule" },
])("matches a call from $dialString as $expected", async ({ dialString, expected }) => {
  const phone = await startTestPhone({
    contacts: [createSampleContact("Maya", "(202) 555-0143", "415 555 0177")],
  });

  expect(await screenCallFrom(phone, dialString)).toMatchObject({ reason: expected });
});

test.each(["(202) 555-0143 x12", "202-555-01GD", "\u202D(202) 555-0143\u202C"])(
  "matches a contact whose number is saved as %j",
  async (savedNumber) => {
    const phone = await startTestPhone({ contacts: [createSampleContact("Maya", savedNumber)] });

    expect(await screenCallFrom(phone, NUMBER)).toMatchObject({ reason: "contact" });
  },
);

test.each([
  { dialString: "+442079460000", expected: "block" },
  { dialString: "+18765550143", expected: "block" },
  { dialString: "+18005550143", expected: "allow" },
])("the international rule gives $expected for $dialString", async ({ dialString, expected }) => {
  const phone = await startTestPhone();
  await phone.runtime.screeningSettings.save({ internationalAction: "block" });

  expect(await screenCallFrom(phone, dialString)).toMatchObject({ action: expected });
});
