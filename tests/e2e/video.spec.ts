import { createTestNumber, expect, test } from "../support/browser/fixtures";
import {
  connectVideoCall,
  getNumber,
  getRemoteVideo,
  openSignedInPhone,
  pressSwitch,
  readRemotePixels,
  startVideoCall,
  waitForNewFrame,
} from "../support/browser/video";

/** Software rendering can take seconds for a frame, and more to load the face model. */
const FRAME_POLL_OPTIONS = { timeout: 90_000 };
const PORTRAIT_720P = { width: 720, height: 1280 };

const calculateMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** Nothing in the drawn scene but the skin is this colour. */
async function readSkinBrightness(phone) {
  const skinPixels = (await readRemotePixels(phone)).filter(
    ({ red, green, blue }) => red > 190 && red > green + 25 && green > blue + 15,
  );
  return calculateMean(skinPixels.map(({ green }) => green));
}

/** Nothing in the drawn scene but the crown is gold. Returns NaN without one. */
async function readCrownX(phone) {
  const goldPixels = (await readRemotePixels(phone)).filter(
    ({ red, green, blue }) => red > 220 && green > 160 && blue < 95,
  );
  return calculateMean(goldPixels.map(({ x }) => x));
}

async function moveDrawnFace({ page, pressButton }, position) {
  await pressButton("Open simulator");
  await page.getByLabel(position, { exact: true }).click();
  await pressButton("Close simulator");
}

test("both sides of a video call receive 720p frames", async ({ openPhone }) => {
  const caller = await openSignedInPhone(openPhone);
  const callee = await openSignedInPhone(openPhone);
  await startVideoCall(caller, getNumber(callee));

  await callee.pressButton("Answer");

  await Promise.all(
    [caller, callee].map((phone) =>
      expect.poll(() => waitForNewFrame(phone), FRAME_POLL_OPTIONS).toEqual(PORTRAIT_720P),
    ),
  );
});

test("the remote picture changes with the beauty level", async ({ openPhone }) => {
  const { caller, callee } = await connectVideoCall(openPhone);
  const plainBrightness = await readSkinBrightness(callee);
  await pressSwitch(caller, "Effects");
  const slider = caller.page.getByRole("slider", { name: "Beauty level" });
  const { width, height } = await slider.boundingBox();

  await slider.click({ position: { x: width - 2, y: height / 2 } });

  await expect
    .poll(() => readSkinBrightness(callee), FRAME_POLL_OPTIONS)
    .toBeGreaterThan(plainBrightness + 6);
});

test("an AR item follows the moving face in the remote picture", async ({ openPhone }) => {
  const { caller, callee } = await connectVideoCall(openPhone, { showsSimulator: true });
  expect(await readCrownX(callee)).toBeNaN();
  await pressSwitch(caller, "Effects");
  await caller.page.getByRole("radio", { name: "Crown" }).click();

  await moveDrawnFace(caller, "left");
  await expect.poll(() => readCrownX(callee), FRAME_POLL_OPTIONS).toBeCloseTo(0.33, 1);

  await moveDrawnFace(caller, "right");
  await expect.poll(() => readCrownX(callee), FRAME_POLL_OPTIONS).toBeCloseTo(0.67, 1);
});

test("two users who call each other at once are connected without answering", async ({ openPhone }) => {
  const first = await openSignedInPhone(openPhone);
  const second = await openSignedInPhone(openPhone);
  // Holding both requests until both phones are dialing makes the two calls overlap.
  const heldRoutes = [];
  for (const [phone, other] of [
    [first, second],
    [second, first],
  ]) {
    await phone.page.route("**/video-calls", (route) =>
      route.request().method() === "POST" ? heldRoutes.push(route) : route.continue(),
    );
    await startVideoCall(phone, getNumber(other));
  }
  await expect.poll(() => heldRoutes.length).toBe(2);

  await Promise.all(heldRoutes.map((route) => route.continue()));

  await expect(getRemoteVideo(first)).toBeVisible();
  await expect(getRemoteVideo(second)).toBeVisible();
});

test("a call that ends appears in both call logs", async ({ openPhone }) => {
  const { caller, callee } = await connectVideoCall(openPhone, { hasSampleData: false });
  const readLog = (phone) =>
    phone.evaluateOnPhone(({ runtime }) => runtime.callLog.readEntries(undefined, 5));

  await caller.pressButton("End call");

  await expect(getRemoteVideo(callee)).toBeHidden();
  await expect
    .poll(() => readLog(caller))
    .toMatchObject([{ transport: "video", direction: "out", number: getNumber(callee) }]);
  await expect
    .poll(() => readLog(callee))
    .toMatchObject([{ transport: "video", direction: "in", number: getNumber(caller) }]);
});

test("an unregistered number is offered a normal call", async ({ openPhone }) => {
  const phone = await openSignedInPhone(openPhone);

  await phone.navigateTo("VideoPreview", { number: createTestNumber() });

  await expect(phone.page.getByRole("button", { name: "Make a normal call" })).toBeVisible();
});

test("the simulator's sample user calls the phone", async ({ openPhone }) => {
  const phone = await openSignedInPhone(openPhone, { showsSimulator: true });
  await phone.pressButton("Open simulator");
  await phone.pressButton("Sign Maya in");
  await phone.pressButton("Maya calls");
  await phone.pressButton("Close simulator");

  await phone.pressButton("Answer");

  await expect(phone.page.getByLabel("Video of Maya Alvarez")).toBeVisible();
});
