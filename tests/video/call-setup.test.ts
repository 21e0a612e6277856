import { ConnectionError } from "@/lib/api/errors";

import {
  advanceTime,
  createAnsweredPhone,
  createDialingPhone,
  createPhone,
  createRingingPhone,
  createServerCall,
  ICE_CONFIGURATION,
  NUMBER,
  RING_TIMEOUT_MS,
} from "./transport-harness";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("an outgoing call", () => {
  test.each([
    { reason: "declined", expected: "declined" },
    { reason: "busy", expected: "busy" },
    { reason: "no_answer", expected: "noAnswer" },
  ])("ends as $expected when the server reports $reason", async ({ reason, expected }) => {
    const phone = await createDialingPhone();

    await phone.receiveEvent("video.ended", { callId: phone.serverId, reason });

    expect(phone.getCall()).toMatchObject({ state: "ended", endReason: expected });
  });

  test("ends unanswered after the ring timeout", async () => {
    const phone = await createDialingPhone();

    await advanceTime(RING_TIMEOUT_MS);

    expect(phone.getCall().endReason).toBe("noAnswer");
    expect(phone.signalling.endCall).toHaveBeenCalledWith(phone.serverId, "no_answer");
  });

  test("sends no signal before the callee offers", async () => {
    const phone = await createDialingPhone();

    await advanceTime(RING_TIMEOUT_MS - 1);

    expect(phone.signalling.sendSignal).not.toHaveBeenCalled();
  });

  test("answers the callee's offer", async () => {
    const phone = await createDialingPhone();

    await phone.receiveSignal({ kind: "offer", sequence: 1, sdp: "offer" }, phone.serverId);

    expect(phone.listSignals("answer")).toEqual([{ kind: "answer", sequence: 1, sdp: "answer" }]);
  });

  test("fails when the server cannot be reached", async () => {
    const phone = await createPhone();
    phone.signalling.startCall.mockRejectedValue(new ConnectionError("offline"));

    await phone.transport.placeCall(NUMBER);
    await advanceTime();

    expect(phone.getCall()).toMatchObject({ state: "ended", endReason: "failed" });
  });

  test("is ended on the server when the user hangs up before the server has answered", async () => {
    const phone = await createPhone();
    let resolveStart;
    phone.signalling.startCall.mockReturnValue(new Promise((resolve) => (resolveStart = resolve)));
    await phone.transport.placeCall(NUMBER);
    await phone.transport.hangUpCall(phone.getCall().id);

    resolveStart({ call: createServerCall({ direction: "outgoing" }), iceConfiguration: ICE_CONFIGURATION });
    await advanceTime();

    expect(phone.signalling.endCall).toHaveBeenLastCalledWith("server-call", "hung_up");
    expect(phone.cameraState.stream).toBeNull();
  });

  test("joins the other side's simultaneous call without ringing", async () => {
    const phone = await createPhone();
    const call = createServerCall({ status: "active" });
    phone.signalling.startCall.mockImplementation(async () => {
      phone.handleEvent({ type: "video.invite", data: createServerCall() });
      return { call, iceConfiguration: ICE_CONFIGURATION };
    });

    await phone.transport.placeCall(NUMBER);
    await advanceTime();

    expect(phone.reports.map(({ state }) => state)).toEqual(["dialing", "reconnecting"]);
    expect(phone.signalling.sendSignal).toHaveBeenCalledWith(
      call.id,
      expect.objectContaining({ kind: "offer" }),
    );
  });

  test("keeps a joined call when its invite arrives after the server's response", async () => {
    const phone = await createPhone();
    const call = createServerCall({ status: "active" });
    phone.signalling.startCall.mockResolvedValue({ call, iceConfiguration: ICE_CONFIGURATION });
    await phone.transport.placeCall(NUMBER);
    await advanceTime();

    await phone.receiveEvent("video.invite", createServerCall());

    expect(phone.signalling.endCall).not.toHaveBeenCalled();
    expect(phone.getCall().state).toBe("reconnecting");
  });
});

describe("an incoming call", () => {
  test("rings without opening the camera or the microphone", async () => {
    const phone = await createRingingPhone();

    expect(phone.getCall()).toMatchObject({ state: "ringing", transport: "video", dialString: NUMBER });
    expect(phone.cameraState.stream).toBeNull();
    expect(phone.webRtc.openStreams.size).toBe(0);
  });

  test("is missed when the caller hangs up", async () => {
    const phone = await createRingingPhone();

    await phone.receiveEvent("video.ended", { callId: "server-call", reason: "hung_up" });

    expect(phone.getCall().endReason).toBe("missed");
  });

  test("is refused as busy, and logged as missed, during another call", async () => {
    const phone = await createRingingPhone({ isBusy: true });

    expect(phone.signalling.endCall).toHaveBeenCalledWith("server-call", "busy");
    expect(phone.reports).toMatchObject([{ state: "ended", endReason: "missed" }]);
  });

  test("stops ringing, and is not missed, when another phone of the user answers", async () => {
    const phone = await createRingingPhone();

    await phone.receiveEvent("video.answered", { callId: "server-call" });

    expect(phone.getCall()).toMatchObject({ state: "ended", endReason: "completed" });
    expect(phone.signalling.endCall).not.toHaveBeenCalled();
  });

  test("is answered with sound only when the camera permission is blocked", async () => {
    const phone = await createAnsweredPhone({ cameraStatus: "blocked" });

    expect(phone.connection.getSenders().map(({ track }) => track.kind)).toEqual(["audio"]);
    expect(phone.store.getState().hasCamera).toBe(false);
  });
});

describe("after the socket reconnects", () => {
  test("a call that was missed offline is logged once, with its own time", async () => {
    const phone = await createPhone();
    const missedCall = createServerCall({ status: "missed" });
    phone.signalling.listCalls.mockResolvedValue([missedCall]);

    await phone.synchronizeCalls();
    await phone.synchronizeCalls();

    expect(phone.reports).toMatchObject([
      { endReason: "missed", startedAt: Date.parse(missedCall.createdAt) },
    ]);
  });

  test("an invite that is still open rings", async () => {
    const phone = await createPhone();
    phone.signalling.listCalls.mockResolvedValue([createServerCall()]);

    await phone.synchronizeCalls();

    expect(phone.getCall().state).toBe("ringing");
  });

  test("a declined call does not ring again", async () => {
    const phone = await createRingingPhone();
    await phone.transport.declineCall(phone.getCall().id);
    phone.signalling.listCalls.mockResolvedValue([createServerCall({ status: "ringing" })]);

    await phone.synchronizeCalls();

    expect(phone.getCall().endReason).toBe("declined");
  });

  test("a call that the server no longer has is ended", async () => {
    const phone = await createAnsweredPhone();

    await phone.synchronizeCalls();

    expect(phone.getCall().state).toBe("ended");
  });
});
