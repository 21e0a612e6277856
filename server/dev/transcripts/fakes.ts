import type { Config } from "../../src/config/config";
import type { TranscriptsGateways } from "../../src/transcripts/gateways";

export async function createTranscriptsFakes(_config: Config): Promise<TranscriptsGateways> {
  return {};
}
