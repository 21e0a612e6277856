import sharp from "sharp";

import { expect, test } from "../support/browser/fixtures";
import { choosePhoto, createCameraPhoto, createTheme } from "../support/browser/photo";

const CALLER_NUMBER = "+14155550142";
let photo;

test.beforeAll(async () => {
  photo = await createCameraPhoto();
});

/** Returns the background of the user's newest theme, as the server holds it. */
async function downloadBackground({ credentials }) {
  const headers = { Authorization: `Bearer ${credentials.token}` };
  const { items } = await (await fetch(`${process.env.TEST_API_URL}/themes`, { headers })).json();
  const response = await fetch(process.env.TEST_API_URL + items[0].backgroundUrl, { headers });
  return Buffer.from(await response.arrayBuffer());
}

/** Returns the picture that the call screen shows. */
async function readCallBackdrop({ page }) {
  const base64 = await page
    .getByTestId("theme-image")
    .locator("img")
    .evaluate(async (image) => {
      const bytes = new Uint8Array(await (await fetch(image.src)).arrayBuffer());
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
    });
  return Buffer.from(base64, "base64");
}

/** The mean difference, from 0 to 255, between `background` and the upright photo's `region`. */
async function compareWithPhoto(background, region) {
  const size = { width: 27, height: 48 };
  const actual = await sharp(background).resize(size).raw().toBuffer();
  const expected = await sharp(photo).autoOrient().extract(region).resize(size).raw().toBuffer();
  return actual.reduce((sum, value, index) => sum + Math.abs(value - expected[index]), 0) / actual.length;
}

test("acceptance check 9: a 5 MB photo becomes a theme of at most 2 MB on the call screen", async ({
  openPhone,
}) => {
  const phone = await openPhone({ signedInAs: true });

  await createTheme(phone, photo, "Lake", () => phone.page.getByRole("radio", { name: "Gold" }).click());
  await phone.ringFrom(CALLER_NUMBER);

  const background = await downloadBackground(phone);
  expect(background.length).toBeLessThanOrEqual(2_000_000);
  expect(await sharp(background).metadata()).toMatchObject({ format: "jpeg", width: 1080, height: 1920 });
  expect((await readCallBackdrop(phone)).equals(background)).toBe(true);
  await expect(phone.getByText("Answer", { exact: true })).toHaveCSS("color", "rgb(255, 233, 176)");
});

test("the saved image is upright and has no EXIF data", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });

  await createTheme(phone, photo, "Lake");

  const background = await downloadBackground(phone);
  expect((await sharp(background).metadata()).exif).toBeUndefined();
  expect(await compareWithPhoto(background, { left: 378, top: 0, width: 2268, height: 4032 })).toBeLessThan(
    3,
  );
});

test("a pinch and a drag choose the saved region", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true, contextOptions: { hasTouch: true } });
  const session = await phone.page.context().newCDPSession(phone.page);

  /** Moves fingers in 10 steps. `getOffsets` gives their offsets from the preview's centre, for 0 to 1. */
  async function performGesture(getOffsets) {
    const preview = phone.page.getByRole("img", { name: "Live preview" });
    await preview.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await preview.boundingBox();
    for (let step = 0; step <= 10; step += 1) {
      const touchPoints = getOffsets(step / 10).map(([dx, dy], id) => ({
        id,
        x: x + width / 2 + dx,
        y: y + height / 2 + dy,
      }));
      await session.send("Input.dispatchTouchEvent", {
        type: step === 0 ? "touchStart" : "touchMove",
        touchPoints,
      });
    }
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }

  // Both gestures go past their limits, to the largest zoom and then to the top left corner.
  await createTheme(phone, photo, "Corner", async () => {
    for (let count = 0; count < 2; count += 1)
      await performGesture((progress) => [
        [0, -20 - 120 * progress],
        [0, 20 + 120 * progress],
      ]);
    for (let count = 0; count < 5; count += 1)
      await performGesture((progress) => [[-80 + 160 * progress, -150 + 300 * progress]]);
  });

  const region = { left: 0, top: 0, width: 567, height: 1008 };
  expect(await compareWithPhoto(await downloadBackground(phone), region)).toBeLessThan(3);
});

test("the applied theme rings offline after a restart", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });
  await createTheme(phone, photo, "Lake");

  await phone.page.route(`${process.env.TEST_API_URL}/**`, (route) => route.abort());
  await phone.page.reload();
  await phone.ringFrom(CALLER_NUMBER);

  expect((await readCallBackdrop(phone)).equals(await downloadBackground(phone))).toBe(true);
});

test("a user's themes return on another phone", async ({ openPhone }) => {
  const firstPhone = await openPhone({ signedInAs: true });
  await createTheme(firstPhone, photo, "Lake");

  const secondPhone = await openPhone();
  await secondPhone.evaluateOnPhone(
    ({ runtime }, credentials) => runtime.session.saveCredentials(credentials),
    firstPhone.credentials,
  );
  await secondPhone.navigateTo("Themes");

  await expect(secondPhone.page.getByRole("radio", { name: "Lake" })).toBeVisible();
});

test("a file that is not a picture is refused", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });
  await phone.navigateTo("ThemeEditor", {});

  await choosePhoto(phone, Buffer.from("not a picture"));

  await expect(phone.getByText("That photo can’t be opened. Choose another one.")).toBeVisible();
});
