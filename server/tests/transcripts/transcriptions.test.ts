import { pino } from "pino";
import { expect, test } from "vitest";

import { createSampleWav } from "../../dev/media/sample-audio";
import { removeUnreferencedMediaJob } from "../../src/media/removal";
import { createTranscriptsGateways } from "../../src/transcripts/gateways";
import { deleteExpiredTranscriptionsJob } from "../../src/transcripts/removal";
import { transcriptions } from "../../src/transcripts/tables";
import { createImage, startMediaServer, uploadAudio, uploadFile } from "../media/support";
import { requestTranscription, transcribeThroughApi } from "./support";

const stereoAudio = createSampleWav({ durationSec: 5, channelCount: 2 });
const failingEngine = {
  transcriber: { transcribeAudio: () => Promise.reject(new Error("The engine is down")) },
  logger: pino({ level: "silent" }),
};

async function startWithRequest(options = {}) {
  const server = await startMediaServer(options);
  const user = await server.createUser();
  return { server, user, path: await requestTranscription(user, stereoAudio) };
}

test("reports queued until the job has run", async () => {
  const { user, path } = await startWithRequest();

  expect((await user.client.get(path)).body).toMatchObject({ status: "queued", segments: [] });
});

test("returns the segments after the job", async () => {
  const segments = [{ speaker: "other", startMs: 1_200, text: "Hello" }];
  const server = await startMediaServer({ transcriber: { transcribeAudio: async () => segments } });

  expect(await transcribeThroughApi(server, stereoAudio)).toMatchObject({ status: "done", segments });
});

test("reports failed when the engine fails", async () => {
  const server = await startMediaServer(failingEngine);

  expect(await transcribeThroughApi(server, stereoAudio)).toMatchObject({ status: "failed" });
});

test.each([
  { outcome: "succeeds", options: {} },
  { outcome: "fails", options: failingEngine },
])("deletes the audio when the job $outcome", async ({ options }) => {
  const { server } = await startWithRequest(options);

  await server.runQueuedJobs();

  expect(await server.listStoredFiles()).toEqual([]);
});

test("keeps the audio of a job that waits for more than an hour", async () => {
  const { server } = await startWithRequest();
  server.advanceTime({ hours: 2 });

  await removeUnreferencedMediaJob.run(server.dependencies);

  expect(await server.listStoredFiles()).toHaveLength(1);
});

test("deletes the text ten minutes after it was first delivered", async () => {
  const { server, user, path } = await startWithRequest();
  await server.runQueuedJobs();
  await user.client.get(path).expect(200);
  server.advanceTime({ minutes: 9 });
  await user.client.get(path).expect(200);
  server.advanceTime({ minutes: 1 });

  await deleteExpiredTranscriptionsJob.run(server.dependencies);

  expect(await server.database.select().from(transcriptions)).toEqual([]);
});

test("deletes the audio of a cancelled transcription", async () => {
  const { server, user, path } = await startWithRequest();

  await user.client.delete(path).expect(204);
  await server.runQueuedJobs();

  await user.client.get(path).expect(404);
  expect(await server.listStoredFiles()).toEqual([]);
});

test("hides a transcription from other users", async () => {
  const { server, path } = await startWithRequest();

  await (await server.createUser()).client.get(path).expect(404);
});

test("answers a repeated request with the same transcription", async () => {
  const user = await (await startMediaServer()).createUser();
  const body = { mediaId: (await uploadAudio(user)).id };

  const first = await user.client.post("/recordings/transcribe").send(body).expect(202);
  const second = await user.client.post("/recordings/transcribe").send(body).expect(202);

  expect(second.body.id).toBe(first.body.id);
});

test("refuses another user's upload", async () => {
  const server = await startMediaServer();
  const { id } = await uploadAudio(await server.createUser());

  await (await server.createUser()).client.post("/recordings/transcribe").send({ mediaId: id }).expect(404);
});

test("refuses an image", async () => {
  const user = await (await startMediaServer()).createUser();
  const { body } = await uploadFile(user, await createImage().jpeg().toBuffer());

  await user.client.post("/recordings/transcribe").send({ mediaId: body.id }).expect(415);
});

test("says that transcripts are unavailable when no engine is configured", async () => {
  const { guest } = await startMediaServer(createTranscriptsGateways({}));

  expect((await guest.get("/recordings/transcribe")).body.isAvailable).toBe(false);
});
