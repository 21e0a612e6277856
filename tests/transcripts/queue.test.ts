import { readSegments, searchTranscripts } from "@/lib/transcripts/storage";

import {
  addTranscriptionRoutes,
  advanceSeconds,
  installFakeClock,
  recordCall,
  SEGMENTS,
} from "../recordings/support";
import { startTestPhone } from "../support/test-phone";

installFakeClock();

async function startWithRecording() {
  const phone = await startTestPhone({ user: true });
  const server = addTranscriptionRoutes(phone.api);
  const recording = await recordCall(phone);
  const { library, transcripts } = phone.runtime.recordings;

  async function requestAndWait(seconds) {
    await transcripts.requestTranscript(recording.id);
    await advanceSeconds(seconds);
  }
  const readRecording = async () => (await library.readRecordings())[0];
  return { phone, server, recording, requestAndWait, readRecording, uploads: phone.fileUploader.uploads };
}

test("uploads nothing until the user asks", async () => {
  const { uploads } = await startWithRecording();

  await advanceSeconds(60);

  expect(uploads).toEqual([]);
});

test("stores the transcript, then deletes it from the server", async () => {
  const { phone, server, recording, requestAndWait, uploads } = await startWithRecording();

  await requestAndWait(5);

  expect(await readSegments(phone.runtime.database, recording.id)).toEqual(SEGMENTS);
  expect(server.deletedIds).toEqual([uploads[0].id]);
});

test("queues a request only once there is a network", async () => {
  const { phone, requestAndWait, readRecording } = await startWithRecording();
  phone.network.setNetworkType("none");
  await requestAndWait(300);
  expect((await readRecording()).transcriptStatus).toBe("none");

  phone.network.setNetworkType("cellular");
  await advanceSeconds(5);

  expect((await readRecording()).transcriptStatus).toBe("done");
});

test("fails after three retries", async () => {
  const { server, requestAndWait, readRecording, uploads } = await startWithRecording();
  server.status = "failed";

  await requestAndWait(300);

  expect(uploads).toHaveLength(4);
  expect((await readRecording()).transcriptStatus).toBe("failed");
});

test("succeeds on a retry after a failed upload", async () => {
  const { phone, requestAndWait, readRecording } = await startWithRecording();
  phone.fileUploader.behavior.isReachable = false;
  await requestAndWait(1);

  phone.fileUploader.behavior.isReachable = true;
  await advanceSeconds(15);

  expect((await readRecording()).transcriptStatus).toBe("done");
});

test("uses no retry while the server is still working", async () => {
  const { server, requestAndWait, readRecording } = await startWithRecording();
  server.status = "queued";

  await requestAndWait(200);

  expect(await readRecording()).toMatchObject({ transcriptStatus: "queued", transcriptRetryCount: 0 });
});

test("continues after a restart without a second upload", async () => {
  const { phone, server, requestAndWait, readRecording, uploads } = await startWithRecording();
  server.status = "queued";
  await requestAndWait(5);
  server.status = "done";

  await phone.restartRuntime();
  await advanceSeconds(5);

  expect((await readRecording()).transcriptStatus).toBe("done");
  expect(uploads).toHaveLength(1);
});

test.each([
  { support: { isAvailable: false }, expected: "unavailable" },
  { support: { maxDurationSec: 2 }, expected: "tooLong" },
])("uploads nothing when the server says $support", async ({ support, expected }) => {
  const { server, requestAndWait, readRecording, uploads } = await startWithRecording();
  Object.assign(server, support);

  await requestAndWait(5);

  expect(await readRecording()).toMatchObject({ transcriptStatus: "failed", transcriptFailure: expected });
  expect(uploads).toEqual([]);
});

test("drops a waiting request when another user signs in", async () => {
  const { phone, requestAndWait, uploads } = await startWithRecording();
  phone.network.setNetworkType("none");
  await requestAndWait(1);

  await phone.runtime.session.saveCredentials(phone.api.createCredentials());
  phone.network.setNetworkType("wifi");
  await advanceSeconds(5);

  expect(uploads).toEqual([]);
});

test.each([
  { name: "this user", isSameUser: true, expected: "done" },
  { name: "another user", isSameUser: false, expected: "none" },
])(
  "leaves a new recording $expected when $name turned on automatic transcripts",
  async ({ isSameUser, expected }) => {
    const { phone, readRecording } = await startWithRecording();
    const userId = isSameUser ? phone.runtime.session.store.getState().user.id : "another-user";
    await phone.runtime.recordings.settings.save({ autoTranscribeUserId: userId });

    await recordCall(phone);
    await advanceSeconds(5);

    expect((await readRecording()).transcriptStatus).toBe(expected);
  },
);

test("cancels the server's work on a deleted recording", async () => {
  const { phone, server, recording, requestAndWait, uploads } = await startWithRecording();
  server.status = "queued";
  await requestAndWait(1);

  await phone.runtime.recordings.library.deleteRecording(recording);
  await advanceSeconds(1);

  expect(server.deletedIds).toEqual([uploads[0].id]);
});

test("stops the upload of a cancelled request", async () => {
  const { phone, requestAndWait, readRecording, uploads } = await startWithRecording();
  phone.fileUploader.behavior.durationMs = 10_000;
  await requestAndWait(1);

  await phone.runtime.recordings.transcripts.cancelTranscript(await readRecording());
  await advanceSeconds(120);

  expect(uploads).toEqual([]);
});

test("cancels the server's work on a cancelled request", async () => {
  const { phone, server, requestAndWait, readRecording, uploads } = await startWithRecording();
  server.status = "queued";
  await requestAndWait(1);

  await phone.runtime.recordings.transcripts.cancelTranscript(await readRecording());
  await advanceSeconds(1);

  expect(server.deletedIds).toEqual([uploads[0].id]);
});

test("deletes the file and the transcript with their recording", async () => {
  const { phone, recording, requestAndWait } = await startWithRecording();
  await requestAndWait(5);

  await phone.runtime.recordings.library.deleteRecording(recording);

  expect(phone.audioFiles.bytesByUri.size).toBe(0);
  expect(await readSegments(phone.runtime.database, recording.id)).toEqual([]);
  expect((await searchTranscripts(phone.runtime.database, "dinner")).size).toBe(0);
});

test.each([
  { query: "CAFE", expected: true },
  { query: "thurs", expected: true },
  { query: "dinner?", expected: true },
  { query: "d?nner", expected: false },
  { query: "*", expected: false },
  { query: "[a-z]", expected: false },
  { query: "' or 1=1 --", expected: false },
])("search across transcripts for $query finds a match: $expected", async ({ query, expected }) => {
  const { phone, recording, requestAndWait } = await startWithRecording();
  await requestAndWait(5);

  expect((await searchTranscripts(phone.runtime.database, query)).has(recording.id)).toBe(expected);
});
