import { expect } from "./fixtures";

export const getNumber = (phone) => phone.credentials.user.authSubject;
export const getRemoteVideo = ({ page }) => page.getByLabel(/^Video of /);
export const pressSwitch = ({ page }, name) => page.getByRole("switch", { name, exact: true }).click();

export async function openSignedInPhone(openPhone, options = {}) {
  const phone = await openPhone({ signedInAs: true, ...options });
  await phone.page.waitForFunction(() => globalThis.ringwell.runtime.events.store.getState().isConnected);
  return phone;
}

/** Replaces the phone's address book. Each contact is `{ name, number }`. */
export function setContacts(phone, contacts) {
  return phone.evaluateOnPhone(
    ({ fakes }, sampleContacts) => fakes.contacts.setContacts(sampleContacts),
    contacts.map(({ name, number }) => ({ id: number, name, phones: [{ label: "Mobile", number }] })),
  );
}

export async function startVideoCall(caller, number) {
  await caller.navigateTo("VideoPreview", { number });
  await caller.pressButton("Start video call");
}

/** Opens two phones, and returns once each shows the other's picture. */
export async function connectVideoCall(openPhone, options = {}) {
  const caller = await openSignedInPhone(openPhone, options);
  const callee = await openSignedInPhone(openPhone, options);
  await startVideoCall(caller, getNumber(callee));
  await callee.pressButton("Answer");
  await Promise.all([waitForNewFrame(caller), waitForNewFrame(callee)]);
  return { caller, callee };
}

/** Waits until the phone presents another frame of the remote picture, and returns its size. */
export async function waitForNewFrame(phone) {
  await expect(getRemoteVideo(phone)).toBeVisible();
  return getRemoteVideo(phone).evaluate(
    (video) =>
      new Promise((resolve) =>
        video.requestVideoFrameCallback((_, { width, height }) => resolve({ width, height })),
      ),
  );
}

/** Returns the WebRTC statistics of the phone's call as an array. */
export function readCallStats(phone) {
  return phone.evaluateOnPhone(async ({ runtime }) => {
    const [call] = runtime.calls.store.getState().calls;
    return [...(await runtime.video.getPeerConnection(call.id).getStats()).values()];
  });
}

/** Returns the decoded remote picture, scaled down, as `{ x, red, green, blue }` with `x` from 0 to 1. */
export async function readRemotePixels(phone) {
  const width = 45;
  const bytes = await getRemoteVideo(phone).evaluate((video, canvasWidth) => {
    const canvas = new OffscreenCanvas(canvasWidth, (canvasWidth * 16) / 9);
    const context = canvas.getContext("2d", { willReadFrequently: true });
    context.drawImage(video, 0, 0, canvas.width, canvas.height);
    return [...context.getImageData(0, 0, canvas.width, canvas.height).data];
  }, width);
  return Array.from({ length: bytes.length / 4 }, (_, index) => {
    const [red, green, blue] = bytes.slice(4 * index, 4 * index + 3);
    return { x: ((index % width) + 0.5) / width, red, green, blue };
  });
}
