import type { AudioFileStore } from "@/lib/services/audio-files";

/** The layout that `CallAudioCapture` promises. */
export const SAMPLE_RATE = 16_000;
export const HEADER_SIZE_BYTES = 44;
export const BYTES_PER_SAMPLE = 2;

const RIFF_SIZE_OFFSET = 4;
const FRAME_SIZE_OFFSET = 32;
const DATA_SIZE_OFFSET = 40;
/** The RIFF size leaves out the chunk's ID and the size field itself. */
const RIFF_PREFIX_BYTES = 8;

/** A working microphone in a quiet room exceeds this amplitude. */
const MAX_SILENT_AMPLITUDE = 4;
const SCAN_CHUNK_BYTES = 256 * 1024;

const PROBES_PER_BAR = 4;
const PROBE_SIZE_BYTES = 2_048;

function convertToSamples(bytes: Uint8Array): Int16Array {
  return new Int16Array(bytes.slice().buffer, 0, Math.floor(bytes.length / BYTES_PER_SAMPLE));
}

function sumAmplitudes(bytes: Uint8Array): number {
  const samples = convertToSamples(bytes);
  let total = 0;
  for (let index = 0; index < samples.length; index += 1) total += Math.abs(samples[index] ?? 0);
  return total;
}

/** Writes the sizes that a capture leaves out of the header. Resolves to `null` for a file without samples. */
export async function completeWavFile(files: AudioFileStore, uri: string) {
  const sizeBytes = await files.getSizeBytes(uri);
  if (sizeBytes <= HEADER_SIZE_BYTES) return null;

  const header = (await files.readBytes(uri, 0, HEADER_SIZE_BYTES)).slice();
  const fields = new DataView(header.buffer);
  const frameSizeBytes = fields.getUint16(FRAME_SIZE_OFFSET, true);
  const frameCount = Math.floor((sizeBytes - HEADER_SIZE_BYTES) / frameSizeBytes);
  const dataSizeBytes = frameCount * frameSizeBytes;
  fields.setUint32(RIFF_SIZE_OFFSET, HEADER_SIZE_BYTES - RIFF_PREFIX_BYTES + dataSizeBytes, true);
  fields.setUint32(DATA_SIZE_OFFSET, dataSizeBytes, true);
  await files.writeBytes(uri, 0, header);
  return { sizeBytes, durationSec: frameCount / SAMPLE_RATE };
}

/** Reads until the first audible sample, so only a silent file is read to its end. */
export async function containsSound(files: AudioFileStore, uri: string): Promise<boolean> {
  for (let offset = HEADER_SIZE_BYTES; ; offset += SCAN_CHUNK_BYTES) {
    const samples = convertToSamples(await files.readBytes(uri, offset, SCAN_CHUNK_BYTES));
    if (samples.length === 0) return false;
    if (samples.some((sample) => Math.abs(sample) > MAX_SILENT_AMPLITUDE)) return true;
  }
}

/** Returns `barCount` loudness values from 0 to 1. It reads the same few probes whatever the file's length. */
export async function readWaveform(files: AudioFileStore, uri: string, barCount: number): Promise<number[]> {
  const sizeBytes = await files.getSizeBytes(uri);
  if (sizeBytes <= HEADER_SIZE_BYTES) throw new RangeError(`${uri} has no samples`);
  const sampleCount = (sizeBytes - HEADER_SIZE_BYTES) / BYTES_PER_SAMPLE;
  const probeCount = barCount * PROBES_PER_BAR;
  const offsets = Array.from(
    { length: probeCount },
    (_, index) => HEADER_SIZE_BYTES + Math.floor((sampleCount * index) / probeCount) * BYTES_PER_SAMPLE,
  );
  const probes = (await files.readRanges(uri, offsets, PROBE_SIZE_BYTES)).map(sumAmplitudes);
  const levels = Array.from({ length: barCount }, (_, barIndex) =>
    probes
      .slice(barIndex * PROBES_PER_BAR, (barIndex + 1) * PROBES_PER_BAR)
      .reduce((sum, probe) => sum + probe),
  );
  const maxLevel = Math.max(1, ...levels);
  return levels.map((level) => level / maxLevel);
}
