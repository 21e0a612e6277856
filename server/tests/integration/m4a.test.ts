import { expect, test } from "vitest";

import { renderAudio } from "../media/ffmpeg";
import { startMediaServer, uploadFile } from "../media/support";

const TONE_INPUT = ["-f", "lavfi", "-i", "sine=sample_rate=44100"];

test.each([
  { encoder: "Android's mp42", brand: "mp42", durationSec: 60, expected: { durationSec: 60 } },
  { encoder: "iOS's M4A", brand: "M4A ", durationSec: 60, expected: { durationSec: 60 } },
  { encoder: "Android's mp42", brand: "mp42", durationSec: 70, expected: { code: "voice_message_too_long" } },
])(
  "answers $durationSec s of AAC in $encoder brand with $expected",
  async ({ brand, durationSec, expected }) => {
    const user = await (await startMediaServer()).createUser();
    const clip = await renderAudio("clip.mp4", [
      ...TONE_INPUT,
      "-t",
      `${durationSec}`,
      "-b:a",
      "64k",
      "-brand",
      brand,
    ]);
    const upload = await uploadFile(user, clip).expect(201);

    const { body } = await user.client
      .post("/voice-messages")
      .send({ recipientNumber: user.authSubject, mediaId: upload.body.id });

    expect(body).toMatchObject(expected);
  },
);

test("refuses an MP4 with video", async () => {
  const user = await (await startMediaServer()).createUser();
  const video = await renderAudio("clip.mp4", [
    ...TONE_INPUT,
    "-f",
    "lavfi",
    "-i",
    "color=size=16x16",
    "-t",
    "1",
  ]);

  await uploadFile(user, video).expect(415);
});
