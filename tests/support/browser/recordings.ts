import { readFile } from "node:fs/promises";

import { createSampleContact } from "../../../dev/sample-data/contacts";
import { expect } from "./fixtures";

export const MAYA_NUMBER = "+14155550142";
export const LONG_NAME_NUMBER = "+14155550188";

/** `openPhone` options that let a test skip through a call with `page.clock`. */
export const WITH_CLOCK = { preparePage: (page) => page.clock.install() };

/** Replaces the contacts with Maya and one whose name has 80 characters. */
export function addLongNameContact(phone) {
  const name = "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz Fernández Montgomery";
  const contacts = [
    createSampleContact(name, LONG_NAME_NUMBER),
    createSampleContact("Maya Alvarez", MAYA_NUMBER),
  ];
  return phone.evaluateOnPhone(({ fakes }, list) => fakes.contacts.setContacts(list), contacts);
}

function saveRecordingSettings(phone, settings) {
  return phone.evaluateOnPhone(({ runtime }, changes) => runtime.recordings.settings.save(changes), settings);
}

export function listRecordings(phone) {
  return phone.evaluateOnPhone(({ runtime }) => runtime.recordings.library.readRecordings());
}

/** Answers a call with auto-record on, and resolves when its capture runs. */
export async function startRecordedCall(phone, dialString = MAYA_NUMBER) {
  await saveRecordingSettings(phone, { autoRecord: true, hasSeenConsentNotice: true });
  const callId = await phone.ringFrom(dialString);
  await phone.evaluateOnPhone(({ fakes }, id) => fakes.telephony.answerCall(id), callId);
  await phone.page.waitForFunction(
    () => globalThis.ringwell.runtime.recordings.recorder.store.getState().running,
  );
  return callId;
}

/** Ends the call, and returns its recording. */
export async function endRecordedCall(phone, callId) {
  await phone.evaluateOnPhone(({ fakes }, id) => fakes.telephony.hangUpCall(id), callId);
  const findRecording = async () =>
    (await listRecordings(phone)).find(({ callLogId }) => callLogId === callId);
  await expect.poll(findRecording).toBeDefined();
  await phone.evaluateOnPhone(({ runtime }) => runtime.calls.dismissEndedCall());
  return findRecording();
}

/** Needs `WITH_CLOCK`. */
export async function recordCall(phone, durationSec, dialString = MAYA_NUMBER) {
  const callId = await startRecordedCall(phone, dialString);
  await phone.page.clock.fastForward(durationSec * 1000);
  return endRecordedCall(phone, callId);
}

/** Decodes `bytes` with the browser's own decoder. */
export function decodeAudio(phone, bytes) {
  return phone.page.evaluate(async (base64) => {
    const content = await (await fetch(`data:audio/wav;base64,${base64}`)).arrayBuffer();
    const audio = await new OfflineAudioContext(1, 1, 16_000).decodeAudioData(content);
    const peaks = Array.from({ length: audio.numberOfChannels }, (_, index) =>
      audio.getChannelData(index).reduce((peak, sample) => Math.max(peak, sample), 0),
    );
    return { durationSec: audio.duration, audibleChannelCount: peaks.filter((peak) => peak > 0.01).length };
  }, bytes.toString("base64"));
}

/** Shares the open recording, which a browser does as a download, and returns the file. */
export async function shareOpenRecording(phone) {
  const [download] = await Promise.all([
    phone.page.waitForEvent("download"),
    phone.pressButton("Share recording"),
  ]);
  return readFile(await download.path());
}

/** Checks on every frame, because a short clip returns to 0 when it ends. */
export async function waitForPlaybackPast(phone, positionSec) {
  const slider = await phone.page.getByRole("slider", { name: "Playback position" }).elementHandle();
  await phone.page.waitForFunction(
    ([element, minPositionSec]) => Number(element.ariaValueNow) > minPositionSec,
    [slider, positionSec],
  );
}

/** Records a few seconds from the microphone and sends them. */
export async function sendVoiceMessage(phone, number) {
  await phone.navigateTo("VoiceMessageCompose", { number });
  await phone.pressButton("Start recording");
  await expect(phone.page.getByRole("timer")).toHaveText(/00:(0[4-9]|[1-5]\d)/);
  await phone.pressButton("Stop recording");
  await phone.pressButton("Send");
  await expect(phone.getByText("Voice message sent")).toBeVisible();
}
