import { once } from "node:events";
import { request as createRequest } from "node:http";

import { expect, onTestFinished, test } from "vitest";

import { createSampleWav } from "../../dev/media/sample-audio";
import { USER_QUOTA_BYTES } from "../../src/media/limits";
import { media } from "../../src/media/tables";
import { createImage, startMediaServer, uploadAudio, uploadFile } from "./support";

const PART_HEADER = '--b\r\nContent-Disposition: form-data; name="file"; filename="f"\r\n\r\n';

/** Sends the start of an upload and never its end, so a response shows that the server did not wait. */
async function sendUnfinishedUpload(server, user, content, contentLength) {
  const request = createRequest(`${server.url}/media`, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${user.token}`,
      "Content-Type": "multipart/form-data; boundary=b",
      "Content-Length": contentLength,
    },
  });
  onTestFinished(() => request.destroy());
  request.write(Buffer.concat([Buffer.from(PART_HEADER), content]));
  const [response] = await once(request, "response");
  return response.statusCode;
}

async function fillQuota(server, user, freeBytes) {
  await server.database.insert(media).values({
    ownerId: user.id,
    contentType: "audio/wav",
    sizeBytes: USER_QUOTA_BYTES - freeBytes,
    createdAt: new Date(),
  });
}

test("refuses a guest", async () => {
  const { guest } = await startMediaServer();

  await guest.post("/media").attach("file", Buffer.from("x"), "x").expect(401);
});

test("measures the duration and channels of audio", async () => {
  const server = await startMediaServer();

  await uploadAudio(await server.createUser(), { durationSec: 3, channelCount: 2 });

  expect(await server.database.select().from(media)).toMatchObject([{ durationMs: 3_001, channelCount: 2 }]);
});

test.each([
  { name: "HTML named photo.jpg", createContent: async () => Buffer.from("<script>1</script>".repeat(9)) },
  { name: "an empty file", createContent: async () => Buffer.alloc(0) },
  { name: "a PNG", createContent: () => createImage().png().toBuffer() },
  {
    name: "half a JPEG",
    createContent: async () => (await createImage().jpeg().toBuffer()).subarray(0, 2_000),
  },
  { name: "a WAV without samples", createContent: async () => createSampleWav({ durationSec: 0 }) },
  { name: "six channels", createContent: async () => createSampleWav({ durationSec: 1, channelCount: 6 }) },
])("refuses $name with 415 and stores nothing", async ({ createContent }) => {
  const server = await startMediaServer();

  await uploadFile(await server.createUser(), await createContent(), "photo.jpg").expect(415);

  expect(await server.listStoredFiles()).toEqual([]);
});

test("refuses audio of more than two hours", async () => {
  const server = await startMediaServer();
  const slowAudio = createSampleWav({ durationSec: 5 });
  slowAudio.writeUInt32LE(10, 24);
  slowAudio.writeUInt32LE(20, 28);

  const response = await uploadFile(await server.createUser(), slowAudio).expect(413);

  expect(response.body.code).toBe("audio_too_long");
});

test("refuses an unsupported type before the body ends", async () => {
  const server = await startMediaServer();

  expect(await sendUnfinishedUpload(server, await server.createUser(), Buffer.alloc(500, "x"), 1e8)).toBe(
    415,
  );
});

test("refuses an oversized Content-Length before the body ends", async () => {
  const server = await startMediaServer();

  expect(await sendUnfinishedUpload(server, await server.createUser(), Buffer.alloc(0), 5e8)).toBe(413);
});

test("refuses a JPEG when it passes 2 MB, before the body ends", async () => {
  const server = await startMediaServer();
  const content = Buffer.concat([await createImage().jpeg().toBuffer(), Buffer.alloc(2 * 1024 * 1024)]);

  expect(await sendUnfinishedUpload(server, await server.createUser(), content, 1e8)).toBe(413);
});

test("lets only one of two concurrent uploads use the rest of the quota", async () => {
  const server = await startMediaServer();
  const user = await server.createUser();
  await fillQuota(server, user, 100_000);
  const audio = createSampleWav({ durationSec: 2 });

  const responses = await Promise.all([uploadFile(user, audio), uploadFile(user, audio)]);

  expect(responses.map(({ body }) => body.code).sort()).toEqual(["quota_exceeded", undefined]);
});

test.each([
  { name: "a body without the file field", body: PART_HEADER.replace('"file"', '"other"') + "x\r\n--b--" },
  { name: "a body that ends early", body: PART_HEADER + "RIFF" },
])("refuses $name with 400", async ({ body }) => {
  const user = await (await startMediaServer()).createUser();

  await user.client.post("/media").type("multipart/form-data; boundary=b").send(body).expect(400);
});
