import { waitFor } from "@testing-library/react-native";

import { REMOTE_NUMBER, startWifiPhone } from "./support";

describe("an outgoing call", () => {
  test("goes to the E.164 form of the dialed number", async () => {
    const { dialNumber } = await startWifiPhone();

    expect((await dialNumber("2025550143")).session.remoteUser).toBe(REMOTE_NUMBER);
  });

  test("sends the digits after a pause once it connects", async () => {
    const { connectCall } = await startWifiPhone();

    expect((await connectCall("2025550143,123")).session.requests.dtmfDigits).toBe(",123");
  });

  test("skips a character after the pause that has no tone", async () => {
    const { connectCall } = await startWifiPhone();

    expect((await connectCall("2025550143,+44")).session.requests.dtmfDigits).toBe(",44");
  });

  test("stays muted when it was muted before the answer", async () => {
    const { dialNumber, transport } = await startWifiPhone();
    const { id, session } = await dialNumber();

    await transport.setMuted(id, true);
    session.simulateEvent({ type: "accepted" });

    expect(session.requests.isMuted).toBe(true);
  });

  test("sends no INVITE and frees the microphone when it is cancelled at once", async () => {
    const { transport, getCalls, sip, webRtc } = await startWifiPhone();
    const releaseStream = jest.spyOn(webRtc, "releaseStream");

    await transport.placeCall(REMOTE_NUMBER);
    await transport.hangUpCall(getCalls()[0].id);

    await waitFor(() => expect(releaseStream).toHaveBeenCalled());
    expect(sip.store.getState().sessions).toEqual([]);
  });

  test("frees the microphone when it is cancelled while the API does not respond", async () => {
    const { transport, getCalls, api, webRtc } = await startWifiPhone();
    api.setHandler("GET /operator/ice-configuration", () => new Promise(() => {}));
    await transport.placeCall(REMOTE_NUMBER);
    await waitFor(() => expect(webRtc.openStreams.size).toBe(1));

    await transport.hangUpCall(getCalls()[0].id);

    expect(webRtc.openStreams.size).toBe(0);
  });

  test("fails when the gateway refuses the registration", async () => {
    const { transport, getEndReason, sip, runtime, waitForStatus } = await startWifiPhone();
    sip.store.setState({ registrationResult: "refused" });
    runtime.operator.retryRegistration();
    await waitForStatus("failed");

    await transport.placeCall(REMOTE_NUMBER);

    await waitFor(() => expect(getEndReason()).toBe("failed"));
  });

  test("fails when the microphone cannot be opened", async () => {
    const { transport, getEndReason, webRtc } = await startWifiPhone();
    jest.spyOn(webRtc, "openMicrophone").mockRejectedValue(new Error("The microphone is in use"));

    await transport.placeCall(REMOTE_NUMBER);

    await waitFor(() => expect(getEndReason()).toBe("failed"));
  });
});

describe("an incoming call", () => {
  test("connects when it is answered", async () => {
    const { ringPhone, transport, getCalls } = await startWifiPhone();
    const { id } = await ringPhone();

    await transport.answerCall(id);

    expect(getCalls()).toMatchObject([{ transport: "sip", state: "active", dialString: REMOTE_NUMBER }]);
  });

  test("connects without TURN when the API does not respond", async () => {
    const { ringPhone, transport, getCalls, api } = await startWifiPhone();
    api.setHandler("GET /operator/ice-configuration", () => new Promise(() => {}));
    const { id } = await ringPhone();

    await transport.answerCall(id);

    expect(getCalls()).toMatchObject([{ state: "active" }]);
  });

  test("from a blocked number is declined without reaching the system", async () => {
    const { runtime, sip, voipPlatform } = await startWifiPhone();
    const reportCall = jest.spyOn(voipPlatform, "reportCall");
    await runtime.lists.addNumbers("blockedNumbers", [REMOTE_NUMBER]);

    const session = sip.simulateIncomingCall(REMOTE_NUMBER);

    await waitFor(() => expect(session.requests.refusal).toBe("declined"));
    expect(reportCall).not.toHaveBeenCalled();
  });

  test("gets a busy signal while another call rings, and is logged as missed", async () => {
    const { ringPhone, sip, runtime } = await startWifiPhone();
    await ringPhone();

    const session = sip.simulateIncomingCall("+12025550190");

    expect(session.requests.refusal).toBe("busy");
    await waitFor(async () =>
      expect(await runtime.callLog.readEntries(undefined, 10)).toContainEqual(
        expect.objectContaining({ number: "+12025550190", transport: "sip", direction: "missed" }),
      ),
    );
  });

  test("holds the first call when it is answered as a second one", async () => {
    const { connectCall, ringPhone, transport, getCalls } = await startWifiPhone();
    const first = await connectCall();
    const second = await ringPhone("+12025550190");

    await transport.answerCall(second.id);

    expect(getCalls().map(({ state }) => state)).toEqual(["held", "active"]);
    expect(first.session.requests.isHeld).toBe(true);
  });
});

describe("a connected call", () => {
  test("shows an interruption of its media until that recovers", async () => {
    const { connectCall, getCalls } = await startWifiPhone();
    const { session } = await connectCall();

    session.simulateEvent({ type: "mediaInterrupted" });
    expect(getCalls()[0].state).toBe("reconnecting");
    session.simulateEvent({ type: "mediaConnected" });
    expect(getCalls()[0].state).toBe("active");
  });

  test("is held when a cellular call is answered", async () => {
    const { connectCall, telephony } = await startWifiPhone();
    const { session } = await connectCall();

    await telephony.answerCall(await telephony.simulateIncomingCall("+12025550190"));

    await waitFor(() => expect(session.requests.isHeld).toBe(true));
  });

  test("mutes the microphone without waiting for a hold to be negotiated", async () => {
    const { connectCall, transport } = await startWifiPhone();
    const { id, session } = await connectCall();

    await transport.holdCall(id);

    expect(session.requests.isMuted).toBe(true);
  });

  test.each([true, false])("has isMuted %s again after a hold", async (isMuted) => {
    const { connectCall, transport } = await startWifiPhone();
    const { id, session } = await connectCall();
    await transport.setMuted(id, isMuted);
    await transport.holdCall(id);

    await transport.resumeCall(id);

    expect(session.requests.isMuted).toBe(isMuted);
  });

  test("frees the microphone when the other party hangs up", async () => {
    const { connectCall, webRtc } = await startWifiPhone();
    const { session } = await connectCall();

    session.simulateEvent({ type: "ended", endedBy: "remote" });

    expect(webRtc.openStreams.size).toBe(0);
  });

  test("is recorded when auto-record is on", async () => {
    const { connectCall, runtime, simulatedCapture } = await startWifiPhone();
    const startCapture = jest.spyOn(simulatedCapture, "startCapture").mockResolvedValue(undefined);
    await runtime.recordings.settings.save({ autoRecord: true });

    const { id } = await connectCall();

    await waitFor(() =>
      expect(startCapture).toHaveBeenCalledWith(id, expect.any(String), expect.any(Function)),
    );
  });

  test("ends on sign-out", async () => {
    const { connectCall, runtime } = await startWifiPhone();
    const { session } = await connectCall();

    await runtime.session.signOut();

    expect(session.requests.isEnded).toBe(true);
  });
});
