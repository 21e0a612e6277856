import { waitFor } from "@testing-library/react-native";

import { createFakeVoipPlatform } from "@/dev/fakes/operator/voip-platform";
import { createSampleContact } from "@/dev/sample-data/contacts";
import { createCall } from "@/lib/calls/call";
import { createEmitter } from "@/lib/services/subscription";
import { withSystemAudio } from "@/lib/voip/system-audio";

import { REMOTE_NUMBER, startWifiPhone } from "./support";

describe("the system's view of a call", () => {
  test("has the contact's name and the ringtone", async () => {
    const { ringPhone, getSystemCalls } = await startWifiPhone({
      contacts: [createSampleContact("Maya Alvarez", REMOTE_NUMBER)],
    });

    await ringPhone();

    expect(getSystemCalls()).toMatchObject([
      { title: "Maya Alvarez", subtitle: "Wi-Fi call", tone: "ringtone" },
    ]);
  });

  test("gains a spam warning when the lookup answers", async () => {
    const { ringPhone, api, getSystemCalls } = await startWifiPhone();
    api.addReports(REMOTE_NUMBER, "scam", 3);

    await ringPhone();

    await waitFor(() => expect(getSystemCalls()[0].title).toBe("Likely scam · (202) 555-0143"));
  });

  test("causes no lookup of a contact's number", async () => {
    const { ringPhone, api } = await startWifiPhone({
      contacts: [createSampleContact("Maya Alvarez", REMOTE_NUMBER)],
    });

    await ringPhone();

    expect(api.requests.filter(({ target }) => target.includes(REMOTE_NUMBER))).toEqual([]);
  });

  test("has the call-waiting tone during another call", async () => {
    const { connectCall, ringPhone, getSystemCalls } = await startWifiPhone();
    await connectCall();

    await ringPhone("+12025550190");

    expect(getSystemCalls().at(-1).tone).toBe("callWaiting");
  });

  test("has ringback until the network sends audio", async () => {
    const { dialNumber, getSystemCalls } = await startWifiPhone();
    const { session } = await dialNumber();
    expect(getSystemCalls()[0].tone).toBe("ringback");

    session.simulateEvent({ type: "remoteAudio", track: {} });

    expect(getSystemCalls()[0].tone).toBe("silence");
  });

  test("ends as missed when the caller cancels", async () => {
    const { ringPhone, voipPlatform } = await startWifiPhone();
    const { session } = await ringPhone();

    session.simulateEvent({ type: "ended", endedBy: "remote" });

    expect(voipPlatform.endReasons).toEqual(["missed"]);
  });

  test("leaves out cellular calls", async () => {
    const { telephony, getCalls, getSystemCalls } = await startWifiPhone();

    await telephony.simulateIncomingCall(REMOTE_NUMBER);

    await waitFor(() => expect(getCalls()).toHaveLength(1));
    expect(getSystemCalls()).toEqual([]);
  });
});

describe("an action from the system", () => {
  test("answers a ringing call", async () => {
    const { ringPhone, voipPlatform, getSystemCalls } = await startWifiPhone();
    const { id } = await ringPhone();

    voipPlatform.simulateAction({ callId: id, type: "answer" });

    await waitFor(() => expect(getSystemCalls()).toMatchObject([{ state: "active", tone: "silence" }]));
  });

  test.each([
    { action: { type: "hold" }, expected: { isHeld: true } },
    { action: { type: "mute" }, expected: { isMuted: true } },
    { action: { type: "dtmf", digits: "12#" }, expected: { dtmfDigits: "12#" } },
    { action: { type: "end" }, expected: { isEnded: true } },
  ])("applies $action.type to a connected call", async ({ action, expected }) => {
    const { connectCall, voipPlatform } = await startWifiPhone();
    const { id, session } = await connectCall();

    voipPlatform.simulateAction({ callId: id, ...action });

    await waitFor(() => expect(session.requests).toMatchObject(expected));
  });

  test("ends a dialing call that loses the audio", async () => {
    const { dialNumber, voipPlatform, getEndReason } = await startWifiPhone();
    const { id } = await dialNumber();

    voipPlatform.simulateAction({ callId: id, type: "hold" });

    await waitFor(() => expect(getEndReason()).toBe("cancelled"));
  });
});

describe("the audio route", () => {
  test("is the one that the system reports, not the one requested", async () => {
    const { connectCall, transport, voipPlatform, getCalls } = await startWifiPhone();
    const { id } = await connectCall();
    const availableRoutes = ["earpiece", "speaker", "bluetooth"];

    await transport.setAudioRoute(id, "speaker");
    await voipPlatform.simulateAudioState({ route: "bluetooth", availableRoutes });

    expect(getCalls()).toMatchObject([{ audioRoute: "bluetooth", availableAudioRoutes: availableRoutes }]);
  });

  test.each([
    { route: "earpiece", expected: "speaker" },
    { route: "bluetooth", expected: "bluetooth" },
  ])("of a video call that the system starts on $route is $expected", async ({ route, expected }) => {
    const platform = createFakeVoipPlatform();
    const reports = createEmitter();
    withSystemAudio({ subscribe: reports.subscribe }, platform).subscribe(() => {});
    reports.emit(
      createCall({ id: "1", transport: "video", direction: "out", dialString: "", audioRoute: "speaker" }),
    );

    await platform.simulateAudioState({ route });

    expect(platform.store.getState().audioState.route).toBe(expected);
  });
});
