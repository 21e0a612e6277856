import { createWavWriter } from "@/dev/fakes/recordings/wav-writer";
import { SAMPLE_RATE } from "@/lib/recordings/wav-file";

import { browserAudioFiles } from "./browser-audio-files";

const FRAMES_PER_BLOCK = 1_600;
const BLOCKS_PER_WRITE = 10;

/** Runs on the audio thread, and posts each tenth of a second as interleaved 16-bit samples. */
const PROCESSOR_SOURCE = `
registerProcessor("pcm-blocks", class extends AudioWorkletProcessor {
  samples = [];
  process(inputs) {
    for (let frame = 0; frame < 128; frame += 1) {
      for (const [channel] of inputs) this.samples.push(Math.max(-1, Math.min(1, channel?.[frame] ?? 0)) * 32767);
    }
    const blockSize = ${FRAMES_PER_BLOCK} * inputs.length;
    if (this.samples.length >= blockSize) this.port.postMessage(Int16Array.from(this.samples.splice(0, blockSize)));
    return true;
  }
});`;

/** Writes one channel for each of `streams` to `fileUri`. Resolves to the function that stops it. */
export async function recordStreams(
  streams: MediaStream[],
  fileUri: string,
  onBlock?: (samples: Int16Array, durationSec: number) => void,
): Promise<() => Promise<void>> {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  await context.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`);
  const processor = new AudioWorkletNode(context, "pcm-blocks", {
    numberOfInputs: streams.length,
    channelCount: 1,
    channelCountMode: "explicit",
  });
  streams.forEach((stream, index) => context.createMediaStreamSource(stream).connect(processor, 0, index));
  processor.connect(context.destination);

  const writer = createWavWriter(browserAudioFiles, fileUri, streams.length);
  const pendingSamples: number[] = [];
  const writePendingSamples = () => writer.appendSamples(Int16Array.from(pendingSamples.splice(0)));
  let blockCount = 0;
  processor.port.onmessage = ({ data: samples }: MessageEvent<Int16Array>) => {
    pendingSamples.push(...samples);
    blockCount += 1;
    if (blockCount % BLOCKS_PER_WRITE === 0) writePendingSamples();
    onBlock?.(samples, (blockCount * FRAMES_PER_BLOCK) / SAMPLE_RATE);
  };

  return async () => {
    processor.port.onmessage = null;
    writePendingSamples();
    await Promise.all([context.close(), writer.waitForWrites()]);
  };
}
