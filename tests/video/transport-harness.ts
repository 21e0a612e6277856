import { createVideoFakes } from "@/dev/fakes/video";
import { loadPermissions } from "@/lib/permissions/permissions";
import { loadEffects } from "@/lib/video/effects/effects";
import { openLocalMedia } from "@/lib/video/local-media";
import { createSharedCamera } from "@/lib/video/shared-camera";
import { createVideoTransport } from "@/lib/video/transport";

export const NUMBER = "+14155550142";
export const RING_TIMEOUT_MS = 45_000;
export const ICE_CONFIGURATION = { iceServers: [], iceTransportPolicy: "all" };

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

export function createServerCall(fields = {}) {
  return {
    id: "server-call",
    direction: "incoming",
    number: NUMBER,
    status: "calling",
    createdAt: "2027-01-01T10:00:00.000Z",
    ringTimeoutMs: RING_TIMEOUT_MS,
    ...fields,
  };
}

/** The video transport on fake devices and a mocked server. Needs Jest's fake timers. */
export async function createPhone({ isBusy = false, cameraStatus = "granted" } = {}) {
  const { webRtc, camera: cameraService } = createVideoFakes();
  const permissions = await loadPermissions({
    getStatuses: async () => ({ microphone: "granted", camera: cameraStatus }),
  });
  const storage = { getItem: async () => null, setItem: async () => undefined };
  const camera = createSharedCamera(cameraService, await loadEffects(storage, cameraService));
  const signalling = {
    startCall: jest.fn(async (id) => ({
      call: createServerCall({ id, direction: "outgoing" }),
      iceConfiguration: ICE_CONFIGURATION,
    })),
    answerCall: jest.fn(async () => ICE_CONFIGURATION),
    loadConfiguration: jest.fn(async () => ICE_CONFIGURATION),
    listCalls: jest.fn(async () => []),
    confirmRinging: jest.fn(),
    sendSignal: jest.fn(),
    endCall: jest.fn(),
    resendEnds: jest.fn(),
  };
  let idCount = 0;
  const video = createVideoTransport({
    webRtc,
    signalling,
    openLocalMedia: () => openLocalMedia({ webRtc, camera, permissions }),
    generateUuid: () => `id-${(idCount += 1)}`,
    isBusy: () => isBusy,
  });
  const reports = [];
  video.transport.subscribe((call) => reports.push(call));

  async function receiveEvent(type, data) {
    video.handleEvent({ type, data });
    await advanceTime();
  }

  return {
    ...video,
    webRtc,
    cameraState: cameraService.state,
    signalling,
    reports,
    receiveEvent,
    receiveSignal: (signal, callId = "server-call") => receiveEvent("video.signal", { callId, signal }),
    getCall: () => reports.at(-1),
    listSignals: (kind) =>
      signalling.sendSignal.mock.calls.map(([, signal]) => signal).filter((signal) => signal.kind === kind),
  };
}

export async function createDialingPhone(options = {}) {
  const phone = await createPhone(options);
  await phone.transport.placeCall(NUMBER);
  await advanceTime();
  return { ...phone, serverId: phone.signalling.startCall.mock.calls[0][0] };
}

export async function createRingingPhone(options = {}) {
  const phone = await createPhone(options);
  await phone.receiveEvent("video.invite", createServerCall());
  return phone;
}

export async function createAnsweredPhone(options = {}) {
  const phone = await createRingingPhone(options);
  await phone.transport.answerCall(phone.getCall().id);
  await advanceTime();
  return { ...phone, connection: phone.webRtc.connections[0] };
}

export async function createConnectedPhone(options = {}) {
  const phone = await createAnsweredPhone(options);
  await phone.receiveSignal({ kind: "answer", sequence: 1, sdp: "answer" });
  phone.connection.simulateConnectionState("connected");
  return { ...phone, callId: phone.getCall().id };
}
