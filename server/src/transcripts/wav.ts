/** The rate that both speech engines expect. */
export const SAMPLE_RATE = 16_000;
export const BYTES_PER_SAMPLE = 2;
export const WAV_HEADER_SIZE_BYTES = 44;

/** Returns the header for `dataSizeBytes` of 16-bit PCM at `SAMPLE_RATE`. */
export function createWavHeader(dataSizeBytes: number, channelCount: number): Buffer {
  const frameSizeBytes = channelCount * BYTES_PER_SAMPLE;
  const header = Buffer.from("RIFF....WAVEfmt ....................data....", "ascii");
  header.writeUInt32LE(WAV_HEADER_SIZE_BYTES - 8 + dataSizeBytes, 4);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(channelCount, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * frameSizeBytes, 28);
  header.writeUInt16LE(frameSizeBytes, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.writeUInt32LE(dataSizeBytes, 40);
  return header;
}
