import { RECOVERY_INTERVAL_MS } from "@/lib/video/media-link";
import { QUALITY_CHECK_INTERVAL_MS } from "@/lib/video/send-quality";
import { CONNECT_TIMEOUT_MS } from "@/lib/video/session";

import {
  advanceTime,
  createAnsweredPhone,
  createConnectedPhone,
  createServerCall,
} from "./transport-harness";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function listEnabledKinds({ connection }) {
  return connection.getSenders().flatMap(({ track }) => (track.enabled ? [track.kind] : []));
}

describe("controls", () => {
  test("muting stops the microphone and tells the other side", async () => {
    const phone = await createConnectedPhone();

    await phone.transport.setMuted(phone.callId, true);

    expect(listEnabledKinds(phone)).toEqual(["video"]);
    expect(phone.listSignals("media").at(-1)).toMatchObject({ isMuted: true });
  });

  test("turning the camera off keeps the sound", async () => {
    const phone = await createConnectedPhone();

    phone.setCameraOn(false);

    expect(listEnabledKinds(phone)).toEqual(["audio"]);
  });

  test("holding stops the camera, the microphone and the other side's sound", async () => {
    const phone = await createConnectedPhone();

    await phone.transport.holdCall(phone.callId);

    expect(listEnabledKinds(phone)).toEqual([]);
    expect(phone.connection.getReceivers()[0].track).toEqual({ kind: "audio", enabled: false });
  });

  test("resuming leaves a muted microphone muted", async () => {
    const phone = await createConnectedPhone();
    await phone.transport.setMuted(phone.callId, true);
    await phone.transport.holdCall(phone.callId);

    await phone.transport.resumeCall(phone.callId);

    expect(listEnabledKinds(phone)).toEqual(["video"]);
  });

  test("hanging up releases the camera, the microphone and the connection", async () => {
    const phone = await createConnectedPhone();

    await phone.transport.hangUpCall(phone.callId);
    await advanceTime();

    expect(phone.cameraState.stream).toBeNull();
    expect(phone.webRtc.openStreams.size).toBe(0);
    expect(phone.connection.connectionState).toBe("closed");
  });
});

describe("recovery", () => {
  test("repeats an offer that got no answer", async () => {
    const phone = await createAnsweredPhone();

    await advanceTime(RECOVERY_INTERVAL_MS);

    expect(phone.listSignals("offer").map(({ sequence }) => sequence)).toEqual([1, 1]);
  });

  test("restarts ICE with new credentials when the route is lost", async () => {
    const phone = await createConnectedPhone();
    const iceServers = [{ urls: ["turn:127.0.0.1"], username: "renewed", credential: "renewed" }];
    phone.signalling.loadConfiguration.mockResolvedValue({ iceServers });

    phone.connection.simulateConnectionState("disconnected");
    await advanceTime(RECOVERY_INTERVAL_MS);

    expect(phone.listSignals("offer").at(-1)).toMatchObject({ sequence: 2, sdp: "restart offer" });
    expect(phone.connection.configuration.iceServers).toEqual(iceServers);
  });

  test("makes no offer with credentials that arrive after the call has ended", async () => {
    const phone = await createConnectedPhone();
    let resolveConfiguration;
    phone.signalling.loadConfiguration.mockReturnValue(
      new Promise((resolve) => (resolveConfiguration = resolve)),
    );
    phone.connection.simulateConnectionState("disconnected");
    await advanceTime(RECOVERY_INTERVAL_MS);
    await phone.transport.hangUpCall(phone.callId);

    resolveConfiguration({ iceServers: [] });
    await advanceTime();

    expect(phone.listSignals("offer")).toHaveLength(1);
  });

  test("ignores the answer to an earlier offer", async () => {
    const phone = await createConnectedPhone();
    phone.connection.simulateConnectionState("disconnected");
    await advanceTime(RECOVERY_INTERVAL_MS);

    await phone.receiveSignal({ kind: "answer", sequence: 1, sdp: "stale answer" });

    expect(phone.connection.signalingState).toBe("have-local-offer");
  });

  test("keeps the call's duration across a reconnection", async () => {
    const phone = await createConnectedPhone();
    const { connectedAt } = phone.getCall();
    phone.connection.simulateConnectionState("disconnected");
    await advanceTime(1_000);

    phone.connection.simulateConnectionState("connected");
    await advanceTime(CONNECT_TIMEOUT_MS);

    expect(phone.getCall()).toMatchObject({ state: "active", connectedAt });
  });

  test("asks for the other side's media status after the socket reconnects", async () => {
    const phone = await createConnectedPhone();
    phone.signalling.listCalls.mockResolvedValue([createServerCall({ status: "active" })]);

    await phone.synchronizeCalls();

    expect(phone.listSignals("media_request")).toHaveLength(1);
  });

  test("repeats its media status on request", async () => {
    const phone = await createConnectedPhone();
    await phone.transport.holdCall(phone.callId);
    phone.signalling.sendSignal.mockClear();

    await phone.receiveSignal({ kind: "media_request" });

    expect(phone.listSignals("media")).toMatchObject([{ isHeld: true }]);
  });

  test("fails when the route stays lost", async () => {
    const phone = await createConnectedPhone();

    phone.connection.simulateConnectionState("failed");
    await advanceTime(CONNECT_TIMEOUT_MS);

    expect(phone.getCall()).toMatchObject({ state: "ended", endReason: "failed" });
  });
});

describe("send quality", () => {
  test("ignores the low estimate of a connection that has just opened", async () => {
    const { connection } = await createAnsweredPhone();
    connection.availableOutgoingBitrate = 300_000;
    await advanceTime(QUALITY_CHECK_INTERVAL_MS - 1);

    connection.simulateConnectionState("connected");
    await advanceTime(1);

    expect(connection.sendParameters.encodings[0].scaleResolutionDownBy).toBe(1);
  });

  test.each([
    { bitrates: [800_000], expected: 720 },
    { bitrates: [600_000], expected: 480 },
    { bitrates: [300_000], expected: 360 },
    { bitrates: [50_000], expected: 240 },
    { bitrates: [600_000, 900_000], expected: 480 },
    { bitrates: [50_000, 1_000_000], expected: 720 },
  ])("sends $expected lines after estimates of $bitrates bit/s", async ({ bitrates, expected }) => {
    const { connection } = await createConnectedPhone();

    for (const bitrate of bitrates) {
      connection.availableOutgoingBitrate = bitrate;
      await advanceTime(QUALITY_CHECK_INTERVAL_MS);
    }

    expect(720 / connection.sendParameters.encodings[0].scaleResolutionDownBy).toBe(expected);
  });
});
