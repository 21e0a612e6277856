import { expect, test } from "../support/browser/fixtures";

const HEADLINE = "Ferry timetable adds late boats from Friday";

function readMusicState(phone) {
  return phone.evaluateOnPhone(({ runtime }) => runtime.today.music.store.getState());
}

async function startMusic(openPhone) {
  const phone = await openPhone();
  await phone.openTab("Today");
  await phone.pressButton("Play Slow Morning");
  await expect.poll(async () => (await readMusicState(phone)).positionSec).toBeGreaterThan(0);
  return phone;
}

test("acceptance check 11: in airplane mode, Today shows the cached cards and their time", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.openTab("Today");
  await expect(phone.getByText(HEADLINE)).toBeVisible();
  const temperatureRange = await phone.getByText(/High\s\d+° · Low\s\d+°/).textContent();

  await phone.setNetworkType("none");
  await phone.page.reload();
  await phone.openTab("Today");

  await expect(phone.getByText(/You’re offline\. Last updated \d+:\d\d/)).toBeVisible();
  await expect(phone.getByText(temperatureRange)).toBeVisible();
  await expect(phone.getByText("Slow Morning")).toBeVisible();
  await expect(phone.getByText(HEADLINE)).toBeVisible();
});

test("an incoming call pauses the music", async ({ openPhone }) => {
  const phone = await startMusic(openPhone);

  await phone.ringFrom("+14155550142");

  await expect.poll(async () => (await readMusicState(phone)).state).toBe("paused");
});

test("the next track follows when one ends", async ({ openPhone }) => {
  const phone = await startMusic(openPhone);

  await phone.evaluateOnPhone(({ runtime }) => runtime.today.music.seekTo(30));

  await expect(phone.page.getByRole("button", { name: "Open player: Open Water" })).toBeVisible();
});

test("a video item plays", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.openTab("Today");

  await phone.pressButton("Watch Northern Lights");

  await expect
    .poll(() => phone.page.locator("video").evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
});
