import { createTestNumber, expect, test } from "../support/browser/fixtures";
import {
  endRecordedCall,
  recordCall,
  sendVoiceMessage,
  startRecordedCall,
  WITH_CLOCK,
} from "../support/browser/recordings";
import { captureScreen } from "../support/browser/screenshots";

async function captureWithText(phone, text, name) {
  await expect(phone.getByText(text).first()).toBeVisible();
  await captureScreen(phone, name);
}

function setHandsetType(phone, type) {
  return phone.evaluateOnPhone(
    ({ fakes }, handsetType) => fakes.cellularCapture.store.setState({ handsetType }),
    type,
  );
}

test("recordings and transcripts", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true, ...WITH_CLOCK });
  await phone.navigateTo("Recordings");
  await captureWithText(phone, "No recordings yet", "recordings-empty");

  await recordCall(phone, 42, "+14155550126");
  await recordCall(phone, 95, "+14155550143");
  await recordCall(phone, 68);
  await phone.page.getByRole("button", { name: /^Maya Alvarez/ }).click();
  await captureWithText(phone, "Get transcript", "recording-no-transcript");

  await phone.setNetworkType("none");
  await phone.pressButton("Get transcript");
  await captureWithText(phone, "Waiting for a connection", "recording-offline");

  await phone.page.route("**/recordings/transcribe/*", (route) =>
    route.fulfill({ json: { status: "queued" } }),
  );
  await phone.setNetworkType("wifi");
  await captureWithText(phone, /Writing the transcript/, "recording-transcribing");
  await phone.page.unrouteAll();

  await phone.page.getByRole("button", { name: /works best/ }).click();
  await phone.page.getByRole("searchbox", { name: "Search this transcript" }).fill("Thursday");
  await captureWithText(phone, "1 of 2", "recording-transcript");

  await phone.pressButton("Back");
  await captureWithText(phone, /3 recordings/, "recordings-list");
  await phone.page.getByRole("searchbox").fill("table");
  await captureWithText(phone, /for seven/, "recordings-search");
  await phone.page.getByRole("searchbox").fill("zebra");
  await captureWithText(phone, "No matches", "recordings-no-matches");
});

test("an interrupted mono recording", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true, ...WITH_CLOCK });
  await setHandsetType(phone, "microphone");
  const callId = await startRecordedCall(phone);
  await phone.page.clock.fastForward(20_000);
  await captureWithText(phone, /Recording 00:/, "call-recording");
  await phone.evaluateOnPhone(({ fakes }) => fakes.cellularCapture.simulateInterruption("storageFull"));
  await captureWithText(phone, /storage is full/, "call-recording-stopped");

  const recording = await endRecordedCall(phone, callId);
  await phone.evaluateOnPhone(
    ({ runtime }, id) => runtime.recordings.library.updateRecording(id, { transcriptStatus: "failed" }),
    recording.id,
  );
  await phone.navigateTo("Recording", { recordingId: recording.id });
  await captureWithText(phone, "The transcript failed", "recording-failed");
  await phone.pressButton("Try again");
  await captureWithText(phone, /couldn’t be separated/, "recording-mono");
});

test("notices for a guest on an unsupported handset", async ({ openPhone }) => {
  const phone = await openPhone(WITH_CLOCK);
  await phone.navigateTo("Recording", { recordingId: (await recordCall(phone, 20)).id });
  await captureWithText(phone, "Sign in to continue", "recording-signed-out");
  await phone.navigateTo("VoiceMessages");
  await captureWithText(phone, /receive voice messages/, "voice-messages-signed-out");

  await setHandsetType(phone, "silent");
  await startRecordedCall(phone);
  await captureWithText(phone, "This phone can’t record calls", "call-unsupported-handset");
});

test("the voice message inbox", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });
  await phone.navigateTo("VoiceMessages");
  await captureWithText(phone, "No voice messages", "voice-messages-empty");

  for (const signedInAs of ["+14155550143", "+14155550142"]) {
    await sendVoiceMessage(await openPhone({ signedInAs }), phone.credentials.user.authSubject);
  }
  await phone.pressButton("Play message from Maya Alvarez");
  await captureWithText(phone, "1 new message", "voice-messages-inbox");
});

test("a new voice message", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });
  await phone.navigateTo("VoiceMessageCompose", { number: createTestNumber() });
  await captureWithText(phone, "Not on Ringwell yet", "voice-message-unregistered");

  await phone.navigateTo("VoiceMessageCompose", { number: "+14155550171" });
  await captureWithText(phone, /Tap to record/, "voice-message-ready");
  await phone.pressButton("Start recording");
  await captureWithText(phone, /00:0[5-9]/, "voice-message-recording");
  await phone.pressButton("Stop recording");
  await captureWithText(phone, /Listen back/, "voice-message-review");
  await phone.setNetworkType("none");
  await phone.pressButton("Send");
  await captureWithText(phone, /Can’t reach Ringwell/, "voice-message-failed");
});

test("recording without the microphone permission", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true, permissions: { microphone: "denied" } });
  await phone.navigateTo("VoiceMessageCompose", { number: "+14155550171" });
  await captureWithText(phone, /to record voice messages/, "voice-message-permission");
  await phone.navigateTo("Settings");
  await phone.getByText(/Emergency calls are never recorded/).scrollIntoViewIfNeeded();
  await captureWithText(phone, "Allow Microphone to record calls", "settings-recording-permission");

  await phone.ringFrom("+14155550142");
  await phone.pressButton("Answer");
  await phone.page.getByRole("switch", { name: "Record", exact: true }).click();
  await captureWithText(phone, "Not now", "call-recording-permission");
  await phone.page.getByRole("dialog").getByRole("button", { name: "Allow" }).click();
  await captureWithText(phone, "Before you record", "call-recording-consent");
});

test("without transcripts or a connection", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true, ...WITH_CLOCK });
  await phone.page.route("**/recordings/transcribe", (route) =>
    route.fulfill({ json: { isAvailable: false } }),
  );
  await recordCall(phone, 20);
  await phone.navigateTo("NumberDetail", { dialString: "+14155550142" });
  const recordingRow = phone.page.getByRole("button", { name: /^Today, [\d:]+\s[AP]M \d+ sec$/ });
  await recordingRow.scrollIntoViewIfNeeded();
  await captureScreen(phone, "number-detail-recordings");
  await recordingRow.click();
  await captureWithText(phone, "Transcripts are unavailable", "recording-unavailable");

  await phone.setNetworkType("none");
  await phone.navigateTo("VoiceMessages");
  await captureWithText(phone, "Can’t reach Ringwell", "voice-messages-offline");
});
