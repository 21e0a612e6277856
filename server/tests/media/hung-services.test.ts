import { buffer } from "node:stream/consumers";

import { pino } from "pino";
import { expect, test, vi } from "vitest";

import { createSampleWav } from "../../dev/media/sample-audio";
import { createS3Store } from "../../src/media/s3-store";
import { media } from "../../src/media/tables";
import { createWhisperEngine } from "../../src/transcripts/whisper-engine";
import { startUpstreamServer } from "../support/upstream-server";
import { putTheme, uploadBackground } from "../themes/support";
import { transcribeThroughApi } from "../transcripts/support";
import { startMediaServer, uploadFile } from "./support";

const TIMEOUT_MS = 300;
const audio = createSampleWav({ durationSec: 1 });
const logger = pino({ level: "silent" });

/** Returns the URL of a server that accepts requests and never answers. */
function startHungServer() {
  return startUpstreamServer((request) => request.resume());
}

/** Returns the URL of a server that sends half of each response. */
function startStalledServer() {
  return startUpstreamServer((_request, response) =>
    response.writeHead(200, { "Content-Length": 2 }).write("a"),
  );
}

function connectStore(endpoint, timeoutMs = TIMEOUT_MS) {
  const options = { endpoint, region: "test", bucket: "test", accessKeyId: "a", secretAccessKey: "b" };
  return createS3Store(options, timeoutMs);
}

test("fails an upload to a hung object store, and frees its quota", async () => {
  const server = await startMediaServer({ mediaStore: connectStore(await startHungServer()), logger });

  const [upload, health] = await Promise.all([
    uploadFile(await server.createUser(), audio),
    server.guest.get("/health"),
  ]);

  expect([upload.status, health.status]).toEqual([503, 200]);
  expect(await server.database.select().from(media)).toMatchObject([{ ownerId: null }]);
});

test("fails a download that the object store stops sending", async () => {
  const store = connectStore(await startStalledServer());

  const content = store.readFile("id").then(buffer);

  await expect(content).rejects.toMatchObject({ name: "TimeoutError" });
});

test("opens 100 downloads while none of them ends", async () => {
  const store = connectStore(await startStalledServer(), 120_000);

  const downloads = await Promise.all(Array.from({ length: 100 }, () => store.readFile("id")));

  expect(downloads.filter((download) => download.readable)).toHaveLength(100);
});

test("holds no database connection while a theme waits for a hung object store", async () => {
  const { createUser, database, dependencies } = await startMediaServer({ logger });
  const user = await createUser();
  const mediaId = await uploadBackground(user);
  let busyConnectionCount;
  vi.spyOn(dependencies.mediaStore, "readFile").mockImplementation(async () => {
    busyConnectionCount = database.$client.totalCount - database.$client.idleCount;
    throw new DOMException("The store does not answer", "TimeoutError");
  });

  await putTheme(user, { mediaId }).expect(503);

  expect(busyConnectionCount).toBe(0);
});

test("fails a transcription on a hung whisper-server", async () => {
  const engine = createWhisperEngine(await startHungServer(), TIMEOUT_MS);
  const transcriber = { transcribeAudio: ({ path }, signal) => engine.recognizeClips([path], signal) };

  const transcription = await transcribeThroughApi(await startMediaServer({ transcriber, logger }), audio);

  expect(transcription.status).toBe("failed");
});
