import { createCredentials, createTestNumber, expect, test } from "../support/browser/fixtures";
import { captureScreen } from "../support/browser/screenshots";
import {
  getNumber,
  getRemoteVideo,
  openSignedInPhone,
  pressSwitch,
  startVideoCall,
  waitForNewFrame,
} from "../support/browser/video";

/** Sample contacts, so that the screens show names. Each test has its own, since tests run in parallel. */
const NUMBERS = {
  jonah: "+14155550143",
  priya: "+14155550144",
  lukasz: "+14155550145",
  nora: "+14155550147",
};
const ITEM_LOAD_DELAY_MS = 5_000;

async function chooseItem({ page }, name) {
  await page.getByRole("radio", { name }).click();
  await page.waitForTimeout(ITEM_LOAD_DELAY_MS);
}

async function captureWithText(phone, text, name) {
  await expect(phone.getByText(text)).toBeVisible();
  await captureScreen(phone, name);
}

test("video preview states", async ({ openPhone }) => {
  const guest = await openPhone();
  await guest.navigateTo("VideoPreview", { number: NUMBERS.lukasz });
  await captureWithText(guest, "Sign in to continue", "video-signed-out");

  const phone = await openSignedInPhone(openPhone, { permissions: { camera: "denied" } });
  await phone.navigateTo("VideoPreview", { number: createTestNumber() });
  await captureWithText(phone, "Video isn’t available", "video-unregistered");

  await createCredentials(NUMBERS.lukasz);
  await phone.navigateTo("VideoPreview", { number: NUMBERS.lukasz });
  await captureWithText(phone, "Permission needed", "video-permission");

  await phone.pressButton("Allow");
  await chooseItem(phone, "Crown");
  await captureScreen(phone, "video-preview");
});

test("unanswered video call", async ({ openPhone }) => {
  const caller = await openSignedInPhone(openPhone);
  const callee = await openSignedInPhone(openPhone, { signedInAs: NUMBERS.nora });
  await startVideoCall(caller, getNumber(callee));
  await captureWithText(caller, "Ringing…", "video-ringing");

  await callee.pressButton("Decline");
  await captureWithText(caller, "Call declined", "video-declined");
});

test("connected video call", async ({ openPhone }) => {
  const caller = await openSignedInPhone(openPhone, { signedInAs: NUMBERS.jonah });
  const callee = await openSignedInPhone(openPhone, { signedInAs: NUMBERS.priya });
  await startVideoCall(caller, getNumber(callee));
  await callee.pressButton("Answer");
  await waitForNewFrame(caller);
  await callee.pressButton("Flip camera");
  await captureScreen(caller, "video-call");

  await pressSwitch(caller, "Effects");
  await chooseItem(caller, "Hearts");
  await captureScreen(caller, "video-call-effects");
  await chooseItem(caller, "None");
  await pressSwitch(caller, "Effects");

  await caller.evaluateOnPhone(({ runtime: { calls, recordings, video } }) => {
    video.store.setState({ sendQuality: "weak" });
    recordings.recorder.startRecording(calls.store.getState().calls[0].id);
  });
  await captureWithText(caller, /^Recording \d/, "video-call-recording");

  await pressSwitch(callee, "Camera off");
  await pressSwitch(callee, "Mute");
  await expect(getRemoteVideo(caller)).toBeHidden();
  await captureWithText(caller, "They’re muted", "video-call-camera-off");

  await callee.evaluateOnPhone(({ runtime: { calls } }) =>
    calls.getTransport("video").holdCall(calls.store.getState().calls[0].id),
  );
  await captureWithText(callee, "Resume call", "video-call-paused");

  await caller.page.close();
  await callee.pressButton("Resume call");
  await captureWithText(callee, "Reconnecting…", "video-call-reconnecting");
});
