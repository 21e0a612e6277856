import { test } from "../support/browser/fixtures";
import {
  addLongNameContact,
  endRecordedCall,
  LONG_NAME_NUMBER,
  recordCall,
  startRecordedCall,
  WITH_CLOCK,
} from "../support/browser/recordings";
import { captureScreen, captureWithText } from "../support/browser/screenshots";

function updateRecording(phone, { id }, changes) {
  return phone.evaluateOnPhone(
    ({ runtime }, update) => runtime.recordings.library.updateRecording(update.id, update.changes),
    { id, changes },
  );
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
  await updateRecording(phone, recording, { transcriptStatus: "failed" });
  await phone.navigateTo("Recording", { recordingId: recording.id });
  await captureWithText(phone, "The transcript failed", "recording-failed");
  await phone.pressButton("Try again");
  await captureWithText(phone, /couldn’t be separated/, "recording-mono");
});

test("notices for a guest on an unsupported handset", async ({ openPhone }) => {
  const phone = await openPhone(WITH_CLOCK);
  await phone.navigateTo("Recording", { recordingId: (await recordCall(phone, 20)).id });
  await captureWithText(phone, "Sign in to continue", "recording-signed-out");

  await setHandsetType(phone, "silent");
  await startRecordedCall(phone);
  await captureWithText(phone, "This phone can’t record calls", "call-unsupported-handset");
});

test("recording without the microphone permission", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true, permissions: { microphone: "denied" } });
  await phone.navigateTo("Settings");
  await phone.getByText(/Emergency calls are never recorded/).scrollIntoViewIfNeeded();
  await captureWithText(phone, "Allow the microphone to record calls", "settings-recording-permission");

  await phone.ringFrom("+14155550142");
  await phone.pressButton("Answer");
  await phone.page.getByRole("switch", { name: "Record", exact: true }).click();
  await captureWithText(phone, "Not now", "call-recording-permission");
  await phone.page.getByRole("dialog").getByRole("button", { name: "Allow" }).click();
  await captureWithText(phone, "Before you record", "call-recording-consent");
});

test("a server without transcripts", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true, ...WITH_CLOCK });
  await phone.page.route("**/recordings/transcribe", (route) =>
    route.fulfill({ json: { isAvailable: false } }),
  );
  await recordCall(phone, 20);
  await phone.navigateTo("NumberDetail", { dialString: "+14155550142" });
  const recordingRow = phone.page.getByRole("button", { name: /^\w+, [\d:]+\s[AP]M \d+ sec$/ });
  await recordingRow.scrollIntoViewIfNeeded();
  await captureScreen(phone, "number-detail-recordings");
  await recordingRow.click();
  await captureWithText(phone, "Transcripts are unavailable", "recording-unavailable");
});

test("recordings that are loading, unreadable or deleted", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("Recording", { recordingId: "deleted" });
  await captureWithText(phone, "Recording deleted", "recording-deleted");

  await phone.evaluateOnPhone(({ runtime }) => {
    const pendingRead = new Promise((_resolve, reject) => (globalThis.rejectRead = reject));
    runtime.recordings.library.readRecordings = () => pendingRead;
  });
  await phone.navigateTo("Recording", { recordingId: "loading" });
  await captureScreen(phone, "recording-loading");
  await phone.navigateTo("Recordings");
  await captureScreen(phone, "recordings-loading");
  await phone.page.evaluate(() => globalThis.rejectRead(new Error("The database is unreadable")));
  await captureWithText(phone, "That didn’t load", "recordings-error");
});

test("a recording with an 80-character name", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true, ...WITH_CLOCK });
  await addLongNameContact(phone);
  await recordCall(phone, 30, LONG_NAME_NUMBER);
  await phone.navigateTo("Recordings");
  await phone.page.getByRole("button", { name: /^Maximiliana/ }).click();

  await phone.evaluateOnPhone(({ runtime: { services } }) => {
    const { sendFile } = services.fileUploader;
    services.fileUploader.sendFile = async (request, fileUri, options) => {
      options.onProgress(0.4);
      await new Promise((resolve) => (globalThis.resumeUpload = resolve));
      return sendFile(request, fileUri, options);
    };
  });
  await phone.pressButton("Get transcript");
  await captureWithText(phone, /Uploading the audio/, "recording-uploading");
  await phone.page.evaluate(() => globalThis.resumeUpload());
  await captureWithText(phone, /works best/, "recording-long-name");

  await phone.pressButton("Delete recording");
  await captureWithText(phone, "Delete this recording?", "recording-delete");
  await phone.pressButton("Cancel");
  await phone.pressButton("Back");
  await captureWithText(phone, /1 recording/, "recordings-long-name");
});

test("recordings that have no words or no audio", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true, ...WITH_CLOCK });
  const recording = await recordCall(phone, 20);
  await updateRecording(phone, recording, { transcriptStatus: "failed", transcriptFailure: "tooLong" });
  await phone.navigateTo("Recording", { recordingId: recording.id });
  await captureWithText(phone, "Too long for a transcript", "recording-too-long");
  await updateRecording(phone, recording, { transcriptStatus: "done" });
  await captureWithText(phone, "No speech found", "recording-no-speech");

  const recordingWithoutFile = await recordCall(phone, 20);
  await updateRecording(phone, recordingWithoutFile, { filePath: "missing.wav" });
  await phone.navigateTo("Recording", { recordingId: recordingWithoutFile.id });
  await captureWithText(phone, /audio is no longer/, "recording-no-audio");
});

test("the recording settings on iOS", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true, platform: "ios" });
  await phone.navigateTo("Settings");
  await phone.getByText(/record only Wi-Fi and video calls/).scrollIntoViewIfNeeded();
  await captureScreen(phone, "settings-recording-ios");
  await phone.page.getByRole("switch", { name: "Automatic transcripts" }).click();
  await captureWithText(phone, "Upload every recording?", "settings-recording-upload");
});
