import { expect, test } from "../support/browser/fixtures";
import {
  decodeAudio,
  listRecordings,
  MAYA_NUMBER,
  recordCall,
  sendVoiceMessage,
  shareOpenRecording,
  startRecordedCall,
  waitForPlaybackPast,
  WITH_CLOCK,
} from "../support/browser/recordings";

test("acceptance check 6: auto-record saves a 30 s call, linked to its log entry", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("Settings");
  await phone.page.getByRole("switch", { name: "Record all calls" }).click();
  await phone.pressButton("I understand");

  await phone.ringFrom(MAYA_NUMBER);
  await phone.pressButton("Answer");
  await expect(phone.getByText(/Recording 00:[3-5]\d/)).toBeVisible({ timeout: 60_000 });
  await phone.pressButton("End call");

  await phone.navigateTo("NumberDetail", { dialString: MAYA_NUMBER });
  await phone.page.getByRole("button", { name: /^\w+, [\d:]+\s[AP]M \d+ sec$/ }).click();
  const audio = await decodeAudio(phone, await shareOpenRecording(phone));
  const [recording] = await listRecordings(phone);
  const [entry] = await phone.evaluateOnPhone(({ runtime }) => runtime.callLog.readEntries(undefined, 1));
  expect(audio.audibleChannelCount).toBe(2);
  expect(audio.durationSec).toBeGreaterThan(28);
  expect(Math.abs(audio.durationSec - entry.durationSec)).toBeLessThan(2);
  expect(entry).toMatchObject({ id: recording.callLogId, recordingId: recording.id });
});

test("acceptance check 7: a search highlights the bubble with the spoken word", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true, ...WITH_CLOCK });
  await recordCall(phone, 30);
  await phone.navigateTo("Recordings");
  await phone.page.getByRole("button", { name: /^Maya Alvarez/ }).click();
  await phone.pressButton("Get transcript");

  await phone.page.getByRole("searchbox", { name: "Search this transcript" }).fill("photos");

  const bubble = phone.page.getByRole("button", { name: /bring the photos/ });
  await expect(bubble).toHaveAttribute("aria-selected", "true");
  await expect(phone.page.getByTestId("search-match")).toHaveText(["photos"]);
  await expect(bubble.getByTestId("search-match")).toHaveCSS("background-color", "rgb(255, 214, 10)");
});

test("acceptance check 12: a 70 s voice message stops at 60 s", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });
  const { token, user } = phone.credentials;
  await phone.navigateTo("VoiceMessageCompose", { number: user.authSubject });

  await phone.pressButton("Start recording");
  await phone.page.waitForTimeout(70_000);

  await expect(phone.getByText("Stopped at the 60-second limit")).toBeVisible();
  await phone.pressButton("Send");
  await expect(phone.getByText("Voice message sent")).toBeVisible();
  const fetchFromApi = (path) =>
    fetch(process.env.TEST_API_URL + path, { headers: { Authorization: `Bearer ${token}` } });
  const { items } = await (await fetchFromApi("/voice-messages")).json();
  const clip = Buffer.from(await (await fetchFromApi(items[0].mediaUrl)).arrayBuffer());
  expect(await decodeAudio(phone, clip)).toEqual({
    durationSec: expect.closeTo(60, 1),
    audibleChannelCount: 1,
  });
});

test("plays a recording from a tap on its waveform", async ({ openPhone }) => {
  const phone = await openPhone(WITH_CLOCK);
  const recording = await recordCall(phone, 120);
  await phone.navigateTo("Recording", { recordingId: recording.id });

  await phone.page.getByRole("slider", { name: "Playback position" }).click();
  await phone.pressButton("Play recording");

  await waitForPlaybackPast(phone, recording.durationSec / 2 + 1);
  await expect(phone.page.getByRole("button", { name: "Pause recording" })).toBeVisible();
});

test("plays what was recorded before the app was killed", async ({ openPhone }) => {
  const phone = await openPhone();
  await startRecordedCall(phone);
  await expect(phone.getByText(/Recording 00:(0[6-9]|[1-5]\d)/)).toBeVisible();

  await phone.page.reload();
  await phone.navigateTo("Recordings");
  await phone.page.getByRole("button", { name: /^Maya Alvarez/ }).click();
  await phone.pressButton("Play recording");

  await expect(phone.getByText("Ended early: the recording was interrupted.")).toBeVisible();
  await waitForPlaybackPast(phone, 1);
});

test("delivers a voice message to another phone, which alerts and plays it", async ({ openPhone }) => {
  const [sender, recipient] = [await openPhone({ signedInAs: true }), await openPhone({ signedInAs: true })];
  const alertPress = recipient.page.getByRole("button", { name: "Listen" }).click({ timeout: 90_000 });

  await sendVoiceMessage(sender, recipient.credentials.user.authSubject);
  await alertPress;
  await recipient.page.getByRole("button", { name: /^Play message/ }).click();

  await waitForPlaybackPast(recipient, 0);
  await expect(recipient.getByText("No new messages")).toBeVisible();
});
