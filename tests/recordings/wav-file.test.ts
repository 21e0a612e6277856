import { createFakeAudioFiles } from "@/dev/fakes/recordings/audio-files";
import { createWavWriter } from "@/dev/fakes/recordings/wav-writer";
import { completeWavFile, containsSound, readWaveform, SAMPLE_RATE } from "@/lib/recordings/wav-file";

/** Writes one second at each amplitude. */
async function writeSeconds(amplitudes) {
  const files = createFakeAudioFiles();
  const writer = createWavWriter(files, "call.wav", 1);
  for (const amplitude of amplitudes) writer.appendSamples(new Int16Array(SAMPLE_RATE).fill(amplitude));
  await writer.waitForWrites();
  return files;
}

test("draws the waveform from the samples", async () => {
  const files = await writeSeconds([0, 8_000, -4_000, 2_000]);

  expect(await readWaveform(files, "call.wav", 4)).toEqual([0, 1, 0.5, 0.25]);
});

test("finds sound at the end of a long silence", async () => {
  const files = await writeSeconds([...Array(20).fill(0), 300]);

  expect(await containsSound(files, "call.wav")).toBe(true);
});

test("leaves half a sample out of the duration", async () => {
  const files = await writeSeconds([100]);
  await files.writeBytes("call.wav", await files.getSizeBytes("call.wav"), Uint8Array.of(7));

  expect(await completeWavFile(files, "call.wav")).toMatchObject({ durationSec: 1 });
});
