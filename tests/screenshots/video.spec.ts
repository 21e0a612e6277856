import { createCredentials, createTestNumber, expect, test } from "../support/browser/fixtures";
import { captureScreen, captureWithText } from "../support/browser/screenshots";
import {
  getNumber,
  getRemoteVideo,
  openSignedInPhone,
  pressSwitch,
  setContacts,
  startVideoCall,
  waitForNewFrame,
} from "../support/browser/video";

const LONG_NAME = "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz y Fernández Montgomery";
const REPORTER_COUNT = 3;
/** Loading the face model has no visible end. */
const ITEM_LOAD_DELAY_MS = 5_000;

async function chooseItem({ page }, name) {
  await page.getByRole("radio", { name }).click();
  await page.waitForTimeout(ITEM_LOAD_DELAY_MS);
}

/** Opens the preview of a call to a new registered user, who is a contact if `name` is given. */
async function openPreview(phone, name?) {
  const number = (await createCredentials()).user.authSubject;
  if (name) await setContacts(phone, [{ name, number }]);
  await phone.navigateTo("VideoPreview", { number });
}

async function reportAsScam(number) {
  for (let index = 0; index < REPORTER_COUNT; index += 1) {
    const { token } = await createCredentials();
    await fetch(`${process.env.TEST_API_URL}/reports`, {
      method: "POST",
      headers: { "Content-Type": "application/json", Authorization: `Bearer ${token}` },
      body: JSON.stringify({ number, category: "scam" }),
    });
  }
}

async function ringCallee(openPhone, { callerName = "Jonah Okafor", calleeOptions = {} } = {}) {
  const caller = await openSignedInPhone(openPhone);
  const callee = await openSignedInPhone(openPhone, calleeOptions);
  await setContacts(caller, [{ name: "Priya Shah", number: getNumber(callee) }]);
  await setContacts(callee, [{ name: callerName, number: getNumber(caller) }]);
  await startVideoCall(caller, getNumber(callee));
  return { caller, callee };
}

test("video preview of a call that cannot be placed", async ({ openPhone }) => {
  const phone = await openSignedInPhone(openPhone);
  const number = createTestNumber();
  await setContacts(phone, [{ name: LONG_NAME, number }]);
  await phone.navigateTo("VideoPreview", { number });
  await captureWithText(phone, "Video isn’t available", "video-unregistered");

  await phone.navigateTo("VideoPreview", { number: getNumber(phone) });
  await captureWithText(phone, "That’s your number", "video-own-number");

  const pendingRoutes = [];
  await phone.page.route("**/video-registrations/*", (route) => void pendingRoutes.push(route));
  await openPreview(phone, "Nora O’Connor");
  await captureScreen(phone, "video-loading");
  await phone.setNetworkType("none");
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await captureWithText(phone, "Try again", "video-offline");

  await phone.evaluateOnPhone(({ runtime }) => runtime.session.signOut());
  await captureWithText(phone, "Sign in to continue", "video-signed-out");
});

test("video preview", async ({ openPhone }) => {
  const phone = await openSignedInPhone(openPhone, { permissions: { camera: "denied" } });
  await openPreview(phone, "Łukasz Nowak");
  await captureWithText(phone, "Permission needed", "video-permission");

  await phone.pressButton("Allow");
  await expect(phone.page.getByLabel("Your video")).toBeVisible();
  await phone.evaluateOnPhone(({ runtime }) => runtime.video.camera.reportFailure());
  await captureWithText(phone, "The camera didn’t start", "video-camera-failed");

  await phone.pressButton("Try again");
  await chooseItem(phone, "Crown");
  await captureScreen(phone, "video-preview");
});

test("video preview of a reported number, then during another call", async ({ openPhone }) => {
  const phone = await openSignedInPhone(openPhone);
  const number = (await createCredentials()).user.authSubject;
  await reportAsScam(number);
  await phone.navigateTo("VideoPreview", { number });
  await captureWithText(phone, "They will see your face", "video-preview-spam");

  await phone.ringFrom("+14155550142");
  await phone.pressButton("Answer");
  await phone.evaluateOnPhone(({ runtime }) => runtime.services.callPresenter.showMainScreen());
  await captureWithText(phone, "You’re on a call", "video-preview-in-call");
});

test("unanswered video call", async ({ openPhone }) => {
  const { caller, callee } = await ringCallee(openPhone);
  await captureWithText(caller, "Ringing…", "video-ringing");
  await captureWithText(callee, "Incoming video call", "video-incoming");

  await callee.pressButton("Decline");
  await captureWithText(caller, "Call declined", "video-declined");
});

test("connected video call", async ({ openPhone }) => {
  const { caller, callee } = await ringCallee(openPhone);
  await callee.pressButton("Answer");
  await waitForNewFrame(caller);
  await callee.pressButton("Flip camera");
  await captureScreen(caller, "video-call");

  await caller.evaluateOnPhone(({ runtime: { calls, recordings, video } }) => {
    video.store.setState({ sendQuality: "weak" });
    recordings.recorder.startRecording(calls.store.getState().calls[0].id);
  });
  await pressSwitch(callee, "Camera off");
  await pressSwitch(callee, "Mute");
  await expect(getRemoteVideo(caller)).toBeHidden();
  await captureWithText(caller, "They’re muted", "video-call-camera-off");

  await pressSwitch(caller, "Effects");
  await chooseItem(caller, "Hearts");
  await captureScreen(caller, "video-call-effects");
});

test("interrupted video call, without camera access", async ({ openPhone }) => {
  const calleeOptions = { permissions: { camera: "blocked" } };
  const { caller, callee } = await ringCallee(openPhone, { callerName: LONG_NAME, calleeOptions });
  await callee.pressButton("Answer");
  await waitForNewFrame(callee);
  await captureWithText(callee, "Allow the camera", "video-call-no-camera");

  await callee.evaluateOnPhone(({ runtime: { calls } }) =>
    calls.getTransport("video").holdCall(calls.store.getState().calls[0].id),
  );
  await captureWithText(callee, "Resume call", "video-call-paused");

  await callee.pressButton("Resume call");
  await callee.ringFrom("+12025550190");
  await callee.pressButton(/^(Hold (and|&) )?answer$/i);
  await callee.pressButton("Swap");
  await captureWithText(callee, "Allow the camera", "video-call-with-held-call");

  await caller.page.close();
  await captureWithText(callee, "Reconnecting…", "video-call-reconnecting");
});
