const SAMPLE_RATE = 16_000;
const BYTES_PER_SAMPLE = 2;
const HEADER_SIZE_BYTES = 44;

interface AudioShape {
  durationSec: number;
  channelCount?: number;
}

export function createWavHeader({ durationSec, channelCount = 1 }: AudioShape): Buffer {
  const frameSizeBytes = channelCount * BYTES_PER_SAMPLE;
  const dataSizeBytes = Math.round(durationSec * SAMPLE_RATE) * frameSizeBytes;
  const header = Buffer.from("RIFF....WAVEfmt ....................data....", "ascii");
  header.writeUInt32LE(HEADER_SIZE_BYTES - 8 + dataSizeBytes, 4);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(channelCount, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * frameSizeBytes, 28);
  header.writeUInt16LE(frameSizeBytes, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.writeUInt32LE(dataSizeBytes, 40);
  return header;
}

/** Returns a 16 kHz WAV file of a tone whose loudness rises and falls like syllables. */
export function createSampleWav({ durationSec, channelCount = 1 }: AudioShape): Buffer {
  const samples = Int16Array.from(
    { length: Math.round(durationSec * SAMPLE_RATE) * channelCount },
    (_, index) => {
      const timeSec = index / channelCount / SAMPLE_RATE;
      const loudness = Math.abs(Math.sin(9 * timeSec) * Math.sin(1.3 * timeSec + durationSec));
      return 9_000 * loudness * Math.sin(2 * Math.PI * 220 * timeSec);
    },
  );
  return Buffer.concat([createWavHeader({ durationSec, channelCount }), new Uint8Array(samples.buffer)]);
}
