import { act } from "@testing-library/react-native";

export const MAYA_NUMBER = "+14155550142";

export const SEGMENTS = [
  { speaker: "other", startMs: 0, text: "Are we still on for dinner?" },
  { speaker: "me", startMs: 1_000, text: "Thursday suits me." },
  { speaker: "other", startMs: 2_000, text: "See you on Thursday at the café." },
];

/** Promises and streams keep running on their own, so only the app's timers need advancing. */
export function installFakeClock() {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] }));
}

export function advanceSeconds(seconds) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

/** `advanceSeconds` for a rendered app. */
export function waitSeconds(seconds) {
  return act(() => advanceSeconds(seconds));
}

/** Rings the phone, answers, and returns the call's ID. */
export async function connectCall({ telephony }, dialString = MAYA_NUMBER) {
  const callId = telephony.simulateIncomingCall(dialString);
  await advanceSeconds(0);
  await telephony.answerCall(callId);
  await advanceSeconds(0);
  return callId;
}

export async function endCall({ telephony }, callId) {
  await telephony.hangUpCall(callId);
  await advanceSeconds(0);
}

/** Records a whole call, and returns its recording, if one was kept. */
export async function recordCall(phone, { durationSec = 3, dialString = MAYA_NUMBER } = {}) {
  const { recorder, library } = phone.runtime.recordings;
  const callId = await connectCall(phone, dialString);
  recorder.startRecording(callId);
  await advanceSeconds(0);
  await advanceSeconds(durationSec);
  await endCall(phone, callId);
  return (await library.readRecordings()).find(({ callLogId }) => callLogId === callId);
}

/** Adds the transcription endpoints to the fake API. Tests change the returned object to steer them. */
export function addTranscriptionRoutes(api) {
  const server = {
    isAvailable: true,
    maxDurationSec: 7_200,
    status: "done",
    segments: SEGMENTS,
    deletedIds: [],
  };
  api.setHandler("GET /recordings/transcribe", () => server);
  api.setHandler("POST /recordings/transcribe", ({ body }) => ({
    id: body.mediaId,
    status: "queued",
    segments: [],
  }));
  api.setHandler("GET /recordings/transcribe/{id}", ({ params }) => ({ ...server, id: params.id }));
  api.setHandler(
    "DELETE /recordings/transcribe/{id}",
    ({ params }) => void server.deletedIds.push(params.id),
  );
  return server;
}
