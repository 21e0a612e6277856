import { act, screen, waitFor } from "@testing-library/react-native";

import { QUALITY_CHECK_INTERVAL_MS } from "@/lib/video/send-quality";

import { pressControl } from "../support/interactions";
import { NUMBER } from "./transport-harness";
import { renderConnectedCall, renderVideoApp } from "./video-app";

const REMOTE_VIDEO_LABEL = "Video of Maya Alvarez";

async function renderDialingCall() {
  const app = await renderVideoApp({ route: "VideoPreview", params: { number: NUMBER } });
  await pressControl("button", "Start video call");
  await waitFor(() => expect(app.webRtc.connections).toHaveLength(1));
  return app;
}

test("shows that the other phone is ringing", async () => {
  const { receiveEvent } = await renderDialingCall();

  await receiveEvent("video.ringing", { callId: "server-call" });

  expect(screen.getByText("Ringing…")).toBeVisible();
});

test.each([
  { reason: "declined", expected: "Call declined" },
  { reason: "busy", expected: "Line busy" },
  { reason: "no_answer", expected: "No answer" },
])("shows “$expected” and offers a normal call", async ({ reason, expected }) => {
  const { receiveEvent } = await renderDialingCall();

  await receiveEvent("video.ended", { callId: "server-call", reason });

  expect(screen.getByText(expected, { exact: false })).toBeVisible();
  expect(screen.getByRole("button", { name: "Normal call" })).toBeVisible();
});

test("shows both pictures once the call connects", async () => {
  await renderConnectedCall();

  expect(screen.getByLabelText(REMOTE_VIDEO_LABEL)).toBeVisible();
  expect(screen.getByLabelText("Your video")).toBeVisible();
});

test("flips to the back camera", async () => {
  const { camera } = await renderConnectedCall();

  await pressControl("button", "Flip camera");

  await waitFor(() => expect(camera.state.facing).toBe("environment"));
});

test("explains the missing picture when the other side turns the camera off", async () => {
  const { receiveSignal } = await renderConnectedCall();

  await receiveSignal({ kind: "media", isMuted: false, isCameraOn: false, isHeld: false });

  expect(screen.getByText("Their camera is off")).toBeVisible();
  expect(screen.queryByLabelText(REMOTE_VIDEO_LABEL)).toBeNull();
});

test("shows that the call is reconnecting", async () => {
  const { connection } = await renderConnectedCall();

  await act(async () => connection.simulateConnectionState("disconnected"));

  expect(screen.getByText("Reconnecting…")).toBeVisible();
});

test("warns of a weak connection", async () => {
  const { connection } = await renderConnectedCall();

  connection.availableOutgoingBitrate = 100_000;

  expect(
    await screen.findByText("Weak connection", {}, { timeout: 10 * QUALITY_CHECK_INTERVAL_MS }),
  ).toBeVisible();
});

test("pauses the video call when a cellular call is answered", async () => {
  const { camera, ringFrom, runtime, telephony } = await renderConnectedCall();
  const cellularCallId = await ringFrom("+12025550190");

  await act(() => telephony.answerCall(cellularCallId));

  await waitFor(() =>
    expect(runtime.calls.store.getState().calls[0]).toMatchObject({ transport: "video", state: "held" }),
  );
  expect(camera.state.stream.getTracks()).toEqual([{ kind: "video", enabled: false }]);
});

test("swaps back to a cellular call that is on hold", async () => {
  const { ringFrom, runtime, telephony } = await renderConnectedCall();
  const cellularCallId = await ringFrom("+12025550190");
  await act(() => telephony.answerCall(cellularCallId));
  await pressControl("button", "Swap");
  await screen.findByLabelText(REMOTE_VIDEO_LABEL);

  await pressControl("button", "Swap");

  await waitFor(() =>
    expect(runtime.calls.store.getState().calls.map(({ state }) => state)).toEqual(["held", "active"]),
  );
});

test("rejects a blocked caller without ringing, and logs the call", async () => {
  const { api, callPresenter, receiveInvite, runtime } = await renderVideoApp();
  await act(() => runtime.lists.addNumbers("blockedNumbers", [NUMBER]));

  await receiveInvite();

  await waitFor(() => expect(api.requests.at(-1)).toMatchObject({ body: { reason: "declined" } }));
  expect(callPresenter.store.getState().isCallScreenVisible).toBe(false);
  expect(await runtime.callLog.readEntries(undefined, 5)).toMatchObject([
    { transport: "video", direction: "rejected" },
  ]);
});

test("offers the system settings for a blocked microphone", async () => {
  const { permissions } = await renderConnectedCall({ permissions: { microphone: "blocked" } });

  await pressControl("button", "Allow the microphone for next time");

  expect(permissions.counts.systemSettingsOpened).toBe(1);
});
