export const QUALITY_CHECK_INTERVAL_MS = 3_000;

export type SendQuality = "hd" | "reduced" | "weak";

interface QualityLevel {
  quality: SendQuality;
  /** Divides the 720p frame's width and height. */
  scaleDownFactor: number;
  /** In bits per second. */
  minBitrate: number;
}

export const HD_LEVEL: QualityLevel = { quality: "hd", scaleDownFactor: 1, minBitrate: 800_000 };
const LOWEST_LEVEL: QualityLevel = { quality: "weak", scaleDownFactor: 3, minBitrate: 0 };
const QUALITY_LEVELS: QualityLevel[] = [
  HD_LEVEL,
  { quality: "reduced", scaleDownFactor: 1.5, minBitrate: 450_000 },
  { quality: "reduced", scaleDownFactor: 2, minBitrate: 220_000 },
  LOWEST_LEVEL,
];

/** Raising the level needs this much spare bandwidth, so that it does not oscillate. */
const UPGRADE_MARGIN = 1.25;

/** Returns the best level that `availableBitrate` supports. */
function chooseLevel(current: QualityLevel, availableBitrate: number): QualityLevel {
  const isSupported = ({ minBitrate }: QualityLevel) =>
    availableBitrate >= minBitrate * (minBitrate > current.minBitrate ? UPGRADE_MARGIN : 1);
  return QUALITY_LEVELS.find(isSupported) ?? LOWEST_LEVEL;
}

async function readAvailableBitrate(connection: RTCPeerConnection): Promise<number | undefined> {
  let bitrate: number | undefined;
  (await connection.getStats()).forEach((stats) => (bitrate ??= stats.availableOutgoingBitrate));
  return bitrate;
}

/** WebRTC's own scaling starts every call far below 720p and climbs slowly, so this replaces it. */
export async function applyQualityLevel(sender: RTCRtpSender, level: QualityLevel): Promise<void> {
  const parameters = sender.getParameters();
  parameters.degradationPreference = "maintain-resolution";
  for (const encoding of parameters.encodings) {
    encoding.scaleResolutionDownBy = level.scaleDownFactor;
  }
  await sender.setParameters(parameters);
}

/** Returns a function that matches the resolution that `sender` sends to the connection's bandwidth estimate. */
export function createQualityAdapter(
  connection: RTCPeerConnection,
  sender: RTCRtpSender,
  onChange: (quality: SendQuality) => void,
): () => Promise<void> {
  let level = HD_LEVEL;

  return async () => {
    // Without video, the estimate does not reflect the link.
    if (!sender.track?.enabled) return;
    const bitrate = await readAvailableBitrate(connection);
    const nextLevel = bitrate === undefined ? level : chooseLevel(level, bitrate);
    if (nextLevel === level) return;
    await applyQualityLevel(sender, nextLevel);
    level = nextLevel;
    onChange(level.quality);
  };
}
