import { buffer } from "node:stream/consumers";
import { fileURLToPath } from "node:url";

import { expect, test } from "vitest";

import { createWhisperEngine } from "../../src/transcripts/whisper-engine";
import { startUpstreamServer } from "../support/upstream-server";

const clipPath = fileURLToPath(import.meta.url);

/** Starts a stand-in for whisper-server that gives every request the same response. */
async function startEngine(status, responseBody) {
  const forms = [];
  const serverUrl = await startUpstreamServer(async (request, response) => {
    forms.push(await new Response(await buffer(request), { headers: request.headers }).formData());
    response.writeHead(status).end(JSON.stringify(responseBody));
  });
  const engine = createWhisperEngine(`${serverUrl}/inference`);
  return { forms, recognizeClip: () => engine.recognizeClips([clipPath], new AbortController().signal) };
}

test("posts the clip in the file field", async () => {
  const { forms, recognizeClip } = await startEngine(200, { text: "Hello" });

  await recognizeClip();

  expect(await forms[0].get("file").text()).toContain("posts the clip in the file field");
});

test("asks for line breaks between words only", async () => {
  const { forms, recognizeClip } = await startEngine(200, { text: "Hello" });

  await recognizeClip();

  expect(forms[0].get("split_on_word")).toBe("true");
});

test("leaves out descriptions of sounds", async () => {
  const { recognizeClip } = await startEngine(200, { text: "[BLANK_AUDIO]Hello(phone ringing)" });

  expect(await recognizeClip()).toEqual(["Hello"]);
});

test.each([
  { status: 500, body: {} },
  { status: 200, body: { error: "failed to read audio data" } },
])("rejects on status $status with $body", async ({ status, body }) => {
  const { recognizeClip } = await startEngine(status, body);

  await expect(recognizeClip()).rejects.toThrow();
});
