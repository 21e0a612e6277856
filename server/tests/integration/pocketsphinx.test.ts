import { readFile } from "node:fs/promises";
import { join } from "node:path";

import { expect, test } from "vitest";

import { createTranscriptsGateways } from "../../src/transcripts/gateways";
import { renderAudio } from "../media/ffmpeg";
import { startMediaServer } from "../media/support";
import { transcribeThroughApi } from "../transcripts/support";

const { SAMPLE_DATA_DIRECTORY } = process.env;

function startServer() {
  return startMediaServer(
    createTranscriptsGateways({
      POCKETSPHINX_MODEL_DIRECTORY: "/usr/share/pocketsphinx/model/en-us",
      ...process.env,
    }),
  );
}

function synthesizeSpeech(text) {
  return ["-f", "lavfi", "-i", `flite=text='${text}':voice=rms`];
}

test.skipIf(!SAMPLE_DATA_DIRECTORY)(
  "finds a spoken word in a real call, without a speaker for mono",
  async () => {
    const audio = await readFile(join(SAMPLE_DATA_DIRECTORY, "audio/490977_normalized.wav"));

    const { segments } = await transcribeThroughApi(await startServer(), audio);

    expect(segments).toContainEqual(
      expect.objectContaining({ speaker: null, text: expect.stringContaining("fraudulent") }),
    );
  },
);

test("takes speakers from the channels, and orders their turns", async () => {
  const audio = await renderAudio("call.wav", [
    ...synthesizeSpeech("tomorrow works for me"),
    ...synthesizeSpeech("are you free for dinner this week"),
    ...["-filter_complex", "[0]adelay=4000[me];[1]apad[other];[me][other]join"],
  ]);

  const { segments } = await transcribeThroughApi(await startServer(), audio);

  expect(segments).toEqual([
    { speaker: "other", startMs: 0, text: expect.stringContaining("dinner") },
    { speaker: "me", startMs: expect.closeTo(4_000, -3), text: expect.stringContaining("tomorrow") },
  ]);
});

test("transcribes AAC in M4A, as phones record it", async () => {
  const audio = await renderAudio("clip.m4a", [
    ...synthesizeSpeech("call me tomorrow morning"),
    "-ar",
    "44100",
  ]);

  const { segments } = await transcribeThroughApi(await startServer(), audio);

  expect(segments[0].text).toContain("tomorrow");
});

test("returns no segments for silence", async () => {
  const audio = await renderAudio("silence.wav", ["-f", "lavfi", "-i", "anullsrc", "-t", "3"]);

  expect(await transcribeThroughApi(await startServer(), audio)).toMatchObject({
    status: "done",
    segments: [],
  });
});
