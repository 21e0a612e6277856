import { callLogEntries } from "@/lib/call-log/tables";
import { recordings } from "@/lib/recordings/tables";

import { startTestPhone } from "../support/test-phone";
import { advanceSeconds, connectCall, endCall, installFakeClock, MAYA_NUMBER, recordCall } from "./support";

const JONAH_NUMBER = "+14155550143";

installFakeClock();

async function startAutoRecordingPhone(options = {}) {
  const phone = await startTestPhone(options);
  await phone.runtime.recordings.settings.save({ autoRecord: true });
  return phone;
}

const listRecordings = ({ runtime }) => runtime.recordings.library.readRecordings();
const readLogEntry = async ({ runtime }) => (await runtime.callLog.readEntries(undefined, 1))[0];

async function completeCall(phone, durationSec) {
  const callId = await connectCall(phone);
  await advanceSeconds(durationSec);
  await endCall(phone, callId);
  return callId;
}

test("auto-record saves a call and links it to its log entry", async () => {
  const phone = await startAutoRecordingPhone();

  const callId = await completeCall(phone, 30);

  const [recording] = await listRecordings(phone);
  expect(recording).toMatchObject({ callLogId: callId, number: MAYA_NUMBER, durationSec: 30, auto: true });
  expect((await readLogEntry(phone)).recordingId).toBe(recording.id);
});

test("records nothing while auto-record is off", async () => {
  const phone = await startTestPhone();

  await completeCall(phone, 3);

  expect(phone.audioFiles.bytesByUri.size).toBe(0);
});

test.each(["microphone", "storage"])("records nothing without the %s permission", async (permission) => {
  const phone = await startAutoRecordingPhone({ permissions: { [permission]: "denied" } });

  await completeCall(phone, 3);

  expect(phone.audioFiles.bytesByUri.size).toBe(0);
});

test("never records an emergency call", async () => {
  const phone = await startAutoRecordingPhone();
  await phone.telephony.placeCall("911");
  phone.telephony.simulateRemoteAnswer();

  phone.runtime.recordings.recorder.startRecording(phone.telephony.store.getState().calls[0].id);
  await advanceSeconds(3);

  expect(phone.audioFiles.bytesByUri.size).toBe(0);
});

test("stops recording another call when an emergency call starts", async () => {
  const phone = await startAutoRecordingPhone();
  await connectCall(phone);
  await advanceSeconds(2);

  await phone.telephony.placeCall("911");
  await advanceSeconds(0);
  await advanceSeconds(5);

  expect(await listRecordings(phone)).toMatchObject([{ durationSec: 2 }]);
});

test("does not restart after the user stops an automatic recording", async () => {
  const phone = await startAutoRecordingPhone();
  const callId = await connectCall(phone);
  await advanceSeconds(2);

  phone.runtime.recordings.recorder.stopRecording(callId);
  await phone.telephony.holdCall(callId);
  await phone.telephony.resumeCall(callId);
  await advanceSeconds(0);
  await advanceSeconds(3);
  await endCall(phone, callId);

  expect(await listRecordings(phone)).toMatchObject([{ durationSec: 2 }]);
});

test("keeps a waiting call's audio out of the first call's recording", async () => {
  const phone = await startAutoRecordingPhone();
  await connectCall(phone);
  await advanceSeconds(2);

  const secondCallId = await connectCall(phone, JONAH_NUMBER);
  await advanceSeconds(4);
  await endCall(phone, secondCallId);

  expect(await listRecordings(phone)).toMatchObject([
    { number: JONAH_NUMBER, durationSec: 4 },
    { number: MAYA_NUMBER, durationSec: 2 },
  ]);
});

test("records a conference as one of its participants", async () => {
  const phone = await startTestPhone();
  const firstCallId = await connectCall(phone);
  await phone.telephony.mergeCall(await connectCall(phone, JONAH_NUMBER));
  const conference = phone.telephony.store.getState().calls.find((call) => call.isConference);

  phone.runtime.recordings.recorder.startRecording(conference.id);
  await advanceSeconds(0);
  await advanceSeconds(2);
  await endCall(phone, conference.id);

  expect(await listRecordings(phone)).toMatchObject([{ callLogId: firstCallId, durationSec: 2 }]);
});

test.each([3, 10])("discards %i s of silence and marks the handset as unsupported", async (durationSec) => {
  const phone = await startTestPhone();
  phone.cellularCapture.store.setState({ handsetType: "silent" });

  const recording = await recordCall(phone, { durationSec });

  expect(recording).toBeUndefined();
  expect(phone.audioFiles.bytesByUri.size).toBe(0);
  expect(phone.runtime.recordings.settings.getState().isHandsetUnsupported).toBe(true);
});

test("keeps the audio so far when storage fills", async () => {
  const phone = await startAutoRecordingPhone();
  await connectCall(phone);
  await advanceSeconds(4);

  await phone.cellularCapture.simulateInterruption("storageFull");
  await advanceSeconds(0);

  expect(await listRecordings(phone)).toMatchObject([{ durationSec: 4, interruption: "storageFull" }]);
});

test("recovers a playable file after a crash", async () => {
  const phone = await startAutoRecordingPhone();
  const callId = await connectCall(phone);
  await advanceSeconds(4);
  phone.runtime.stop();
  await phone.cellularCapture.stopCapture(callId);
  await endCall(phone, callId);

  const runtime = await phone.restartRuntime();
  await advanceSeconds(0);

  const [file] = phone.audioFiles.bytesByUri.values();
  expect(await listRecordings({ runtime })).toMatchObject([{ durationSec: 4, interruption: "failed" }]);
  expect(new DataView(file.buffer).getUint32(40, true)).toBe(file.length - 44);
});

test("recovers the other recordings when one file is unreadable", async () => {
  const phone = await startTestPhone();
  const warning = jest.spyOn(console, "warn").mockImplementation(() => {});
  await recordCall(phone);
  await recordCall(phone, { dialString: JONAH_NUMBER });
  await phone.runtime.database.update(recordings).set({ isCapturing: true });
  jest.spyOn(phone.audioFiles, "readBytes").mockRejectedValueOnce(new Error("The file is unreadable"));

  const runtime = await phone.restartRuntime();
  await advanceSeconds(0);

  expect(await listRecordings({ runtime })).toHaveLength(1);
  warning.mockRestore();
});

test("keeps the audio of a capture that fails to stop", async () => {
  const phone = await startAutoRecordingPhone();
  const { stopCapture } = phone.cellularCapture;
  jest.spyOn(phone.cellularCapture, "stopCapture").mockImplementation(async (callId) => {
    await stopCapture(callId);
    throw new Error("The file cannot be closed");
  });

  await completeCall(phone, 4);

  expect(await listRecordings(phone)).toMatchObject([{ durationSec: 4, interruption: "failed" }]);
});

test("reports a capture that cannot start", async () => {
  const phone = await startAutoRecordingPhone();
  const warning = jest.spyOn(console, "warn").mockImplementation(() => {});
  phone.runtime.recordings.registerCapture("cellular", {
    startCapture: () => Promise.reject(new Error("No source")),
  });

  const callId = await connectCall(phone);

  expect(phone.runtime.recordings.recorder.store.getState()).toEqual({
    running: null,
    statesByCallId: { [callId]: "failed" },
  });
  warning.mockRestore();
});

test("keeps a recording when its log entry is deleted", async () => {
  const phone = await startTestPhone();
  await recordCall(phone);

  await phone.runtime.database.delete(callLogEntries);

  expect(await listRecordings(phone)).toMatchObject([{ number: MAYA_NUMBER }]);
});

test("unlinks the log entry of a deleted recording", async () => {
  const phone = await startTestPhone();

  await phone.runtime.recordings.library.deleteRecording(await recordCall(phone));

  expect((await readLogEntry(phone)).recordingId).toBeNull();
});

test("deletes a recording's shared copy with it", async () => {
  const phone = await startTestPhone();
  const { library } = phone.runtime.recordings;
  const recording = await recordCall(phone);
  await library.shareRecording(recording);

  await library.deleteRecording(recording);

  expect(phone.audioFiles.bytesByUri.size).toBe(0);
});
