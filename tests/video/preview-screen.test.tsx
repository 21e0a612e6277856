import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { AR_ITEMS } from "@/lib/video/effects/ar-items";

import { pressControl } from "../support/interactions";
import { NUMBER } from "./transport-harness";
import { renderVideoApp } from "./video-app";

const renderPreview = (options = {}) =>
  renderVideoApp({ route: "VideoPreview", params: { number: NUMBER }, ...options });

test("asks a guest to sign in, without checking the number", async () => {
  const { api } = await renderPreview({ user: null });

  expect(await screen.findByText("Sign in to continue")).toBeVisible();
  expect(api.requests.filter(({ target }) => target.includes("video"))).toEqual([]);
});

test("places a normal call to an unregistered number", async () => {
  const { telephony } = await renderPreview({ isRegistered: false });

  await pressControl("button", "Make a normal call");

  await waitFor(() => expect(telephony.store.getState().calls).toMatchObject([{ dialString: NUMBER }]));
});

test("refuses the user's own number", async () => {
  await renderPreview({ user: { authSubject: NUMBER } });

  expect(await screen.findByText("That’s your number")).toBeVisible();
});

test("offers the contacts instead of the user's own number", async () => {
  await renderPreview({ user: { authSubject: NUMBER } });

  await pressControl("button", "Open Contacts");

  expect(await screen.findByRole("heading", { name: "Contacts" })).toBeVisible();
});

test.each(["Try again", "Make a normal call"])(
  "offers “%s” when the server cannot be reached",
  async (name) => {
    await renderPreview({ prepare: ({ api }) => api.setReachable(false) });

    expect(await screen.findByRole("button", { name })).toBeVisible();
  },
);

test.each(["camera", "microphone"])("shows the picture once the %s is allowed", async (permission) => {
  await renderPreview({ permissions: { [permission]: "denied" } });

  await pressControl("button", "Allow");

  expect(await screen.findByLabelText("Your video")).toBeVisible();
});

test("opens a camera that failed at first on the next attempt", async () => {
  const { camera } = await renderPreview({ prepare: (phone) => void (phone.camera.state.isBroken = true) });
  await screen.findByText("The camera didn’t start");
  camera.state.isBroken = false;

  await pressControl("button", "Try again");

  expect(await screen.findByLabelText("Your video")).toBeVisible();
});

test("shows the camera's own view while no effect is chosen", async () => {
  const { camera } = await renderPreview();

  expect(await screen.findByTestId("raw-camera-view")).toBeVisible();
  expect(camera.state.stream).toBeNull();
});

test("replaces the camera's own view with the processed stream once an effect is chosen", async () => {
  const { camera } = await renderPreview();

  fireEvent(await screen.findByLabelText("Beauty level"), "valueChange", 60);

  await waitFor(() => expect(camera.state.stream).not.toBeNull());
  expect(screen.queryByTestId("raw-camera-view")).toBeNull();
});

test("starts the call on the camera that the preview was flipped to", async () => {
  const { camera } = await renderPreview();
  await pressControl("button", "Flip camera");

  await pressControl("button", "Start video call");

  await waitFor(() => expect(camera.state.facing).toBe("environment"));
});

test("applies the chosen AR item to the camera", async () => {
  const { camera } = await renderPreview();

  await pressControl("radio", "Crown");

  expect(camera.state.itemTexture).toBe(AR_ITEMS.find(({ id }) => id === "crown").texture);
});

test("keeps the beauty level after a restart", async () => {
  const { restartRuntime } = await renderPreview();

  fireEvent(await screen.findByLabelText("Beauty level"), "valueChange", 60);

  expect((await act(restartRuntime)).video.effects.beautyStore.getState().level).toBe(60);
});

test("closes the camera and drops the AR item when the user goes back", async () => {
  const { camera } = await renderPreview();
  await pressControl("radio", "Crown");

  await pressControl("button", "Back");

  await waitFor(() => expect(camera.state).toMatchObject({ stream: null, itemTexture: null }));
});

test("closes the camera when another screen opens over the preview", async () => {
  const { camera, navigateTo } = await renderPreview();
  await pressControl("radio", "Crown");
  await waitFor(() => expect(camera.state.stream).not.toBeNull());

  await navigateTo("Recordings");

  await waitFor(() => expect(camera.state.stream).toBeNull());
});

test("hands the open camera over to the call", async () => {
  const { camera } = await renderPreview();
  await pressControl("radio", "Crown");
  await waitFor(() => expect(camera.state.stream).not.toBeNull());
  const previewStream = camera.state.stream;

  await pressControl("button", "Start video call");

  expect(await screen.findByText("Calling…")).toBeVisible();
  expect(camera.state.stream).toBe(previewStream);
});
