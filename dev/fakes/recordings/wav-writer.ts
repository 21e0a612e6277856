import pLimit from "p-limit";

import { BYTES_PER_SAMPLE, HEADER_SIZE_BYTES, SAMPLE_RATE } from "@/lib/recordings/wav-file";
import type { AudioFileStore } from "@/lib/services/audio-files";

/** Writes a file as the native recorder does, with 0 for the header's sizes. */
export function createWavWriter(files: AudioFileStore, uri: string, channelCount: number) {
  const header = Uint8Array.from("RIFF\0\0\0\0WAVEfmt ".padEnd(36, "\0") + "data\0\0\0\0", (character) =>
    character.charCodeAt(0),
  );
  const fields = new DataView(header.buffer);
  fields.setUint32(16, 16, true);
  fields.setUint16(20, 1, true);
  fields.setUint16(22, channelCount, true);
  fields.setUint32(24, SAMPLE_RATE, true);
  fields.setUint32(28, SAMPLE_RATE * channelCount * BYTES_PER_SAMPLE, true);
  fields.setUint16(32, channelCount * BYTES_PER_SAMPLE, true);
  fields.setUint16(34, 8 * BYTES_PER_SAMPLE, true);

  const enqueue = pLimit(1);
  let sizeBytes = HEADER_SIZE_BYTES;
  let lastWrite = enqueue(() => files.writeBytes(uri, 0, header));

  return {
    appendSamples(samples: Int16Array): void {
      const offset = sizeBytes;
      sizeBytes += samples.byteLength;
      lastWrite = enqueue(() => files.writeBytes(uri, offset, new Uint8Array(samples.buffer)));
    },
    waitForWrites: () => lastWrite,
  };
}
