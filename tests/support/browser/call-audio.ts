import { expect } from "./fixtures";

const WAV_HEADER_BYTES = 44;
const SAMPLE_RATE = 16_000;
/** Short enough that the jitter buffer's corrections do not cancel a tone's phase. */
const WINDOW_SAMPLES = 320;

/** Returns a `preparePage` option that replaces the microphone with a tone. */
export function createToneMicrophone(frequencyHz) {
  return (page) =>
    page.addInitScript((frequency) => {
      const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
      navigator.mediaDevices.getUserMedia = async (constraints) => {
        if (constraints.video) return getUserMedia(constraints);
        const context = new AudioContext();
        const oscillator = new OscillatorNode(context, { frequency });
        const destination = context.createMediaStreamDestination();
        oscillator.connect(new GainNode(context, { gain: 0.5 })).connect(destination);
        oscillator.start();
        return destination.stream;
      };
    }, frequencyHz);
}

export function turnOnAutoRecord(phone) {
  return phone.evaluateOnPhone(({ runtime }) =>
    runtime.recordings.settings.save({ autoRecord: true, hasSeenConsentNotice: true }),
  );
}

/** Waits until the capture in progress has written `durationSec` of audio. */
export async function waitForRecordedAudio(phone, durationSec) {
  const readSizeBytes = () =>
    phone.evaluateOnPhone(({ runtime: { recordings, services } }) => {
      const { running } = recordings.recorder.store.getState();
      return running ? services.audioFiles.getSizeBytes(recordings.library.getFileUri(running.recording)) : 0;
    });
  await expect.poll(readSizeBytes).toBeGreaterThan(durationSec * SAMPLE_RATE * 4);
}

/** The mean amplitude of `frequencyHz` in `samples`, from 0 to 1. */
function measureAmplitude(samples, frequencyHz) {
  const windowCount = Math.floor(samples.length / WINDOW_SAMPLES);
  let amplitudeSum = 0;
  for (let windowIndex = 0; windowIndex < windowCount; windowIndex += 1) {
    const window = samples.slice(windowIndex * WINDOW_SAMPLES, (windowIndex + 1) * WINDOW_SAMPLES);
    const correlate = (wave) =>
      window.reduce(
        (sum, sample, index) => sum + sample * wave((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE),
        0,
      );
    amplitudeSum += (2 * Math.hypot(correlate(Math.cos), correlate(Math.sin))) / WINDOW_SAMPLES / 32_768;
  }
  return amplitudeSum / windowCount;
}

/** Lists which of `frequenciesHz` are audible in each channel of the phone's one saved recording. */
export async function listRecordedTones(phone, frequenciesHz) {
  const readRecordings = () =>
    phone.evaluateOnPhone(({ runtime }) => runtime.recordings.library.readRecordings());
  await expect.poll(readRecordings).toMatchObject([{ isCapturing: false }]);
  const [recording] = await readRecordings();
  const samples = await phone.evaluateOnPhone(
    async ({ runtime: { recordings, services } }, { saved, offset }) => {
      const bytes = await services.audioFiles.readBytes(
        recordings.library.getFileUri(saved),
        offset,
        saved.sizeBytes,
      );
      return [...new Int16Array(bytes.buffer)];
    },
    { saved: recording, offset: WAV_HEADER_BYTES },
  );
  const [left, right] = [0, 1].map((channelIndex) => {
    const channel = samples.filter((_, index) => index % 2 === channelIndex);
    return frequenciesHz.filter((frequencyHz) => measureAmplitude(channel, frequencyHz) > 0.1);
  });
  return { left, right };
}
