import type { Environment } from "../config/settings";

export type TranscriptsGateways = object;

export function createTranscriptsGateways(_environment: Environment): TranscriptsGateways {
  return {};
}
