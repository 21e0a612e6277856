import { runInBackground } from "@/lib/runtime/background";
import type { Unsubscribe } from "@/lib/services/subscription";

export const QUALITY_CHECK_INTERVAL_MS = 3_000;

/** From 720p down to 240p. `minBitrate` is in bits per second. */
const QUALITY_LEVELS = [
  { scaleDownFactor: 1, minBitrate: 800_000 },
  { scaleDownFactor: 1.5, minBitrate: 450_000 },
  { scaleDownFactor: 2, minBitrate: 220_000 },
  { scaleDownFactor: 3, minBitrate: 0 },
];

/** Raising the level needs this much spare bandwidth, so that it does not oscillate. */
const UPGRADE_MARGIN = 1.25;

export type SendQuality = "hd" | "reduced" | "weak";

/** Returns the index of the best level that `availableBitrate` supports. */
export function chooseLevelIndex(currentIndex: number, availableBitrate: number): number {
  return QUALITY_LEVELS.findIndex(
    ({ minBitrate }, index) => availableBitrate >= minBitrate * (index < currentIndex ? UPGRADE_MARGIN : 1),
  );
}

function describeLevel(index: number): SendQuality {
  if (index === 0) return "hd";
  return index === QUALITY_LEVELS.length - 1 ? "weak" : "reduced";
}

async function readAvailableBitrate(connection: RTCPeerConnection): Promise<number | undefined> {
  let bitrate: number | undefined;
  (await connection.getStats()).forEach((stats) => (bitrate ??= stats.availableOutgoingBitrate));
  return bitrate;
}

/** WebRTC's own scaling starts every call far below 720p and climbs slowly, so this replaces it. */
export async function applyQualityLevel(sender: RTCRtpSender, index: number): Promise<void> {
  const parameters = sender.getParameters();
  parameters.degradationPreference = "maintain-resolution";
  for (const encoding of parameters.encodings) {
    encoding.scaleResolutionDownBy = QUALITY_LEVELS[index].scaleDownFactor;
  }
  await sender.setParameters(parameters);
}

/** Matches the resolution that `sender` sends to the connection's bandwidth estimate. */
export function adaptSendQuality(
  connection: RTCPeerConnection,
  sender: RTCRtpSender,
  onChange: (quality: SendQuality) => void,
): Unsubscribe {
  let levelIndex = 0;

  async function checkBandwidth(): Promise<void> {
    // Without video, the estimate does not reflect the link.
    if (connection.connectionState !== "connected" || !sender.track?.enabled) return;
    const bitrate = await readAvailableBitrate(connection);
    const nextIndex = bitrate === undefined ? levelIndex : chooseLevelIndex(levelIndex, bitrate);
    if (nextIndex === levelIndex) return;
    await applyQualityLevel(sender, nextIndex);
    levelIndex = nextIndex;
    onChange(describeLevel(nextIndex));
  }

  const timer = setInterval(() => runInBackground(checkBandwidth()), QUALITY_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}
