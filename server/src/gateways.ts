import { createAuthGateways, type AuthGateways } from "./auth/gateways";
import type { Environment } from "./config/settings";
import { createMapsGateways, type MapsGateways } from "./maps/gateways";
import { createMediaGateways, type MediaGateways } from "./media/gateways";
import { createOperatorGateways, type OperatorGateways } from "./operator/gateways";
import { createTodayGateways, type TodayGateways } from "./today/gateways";
import { createTranscriptsGateways, type TranscriptsGateways } from "./transcripts/gateways";
import { createVideoGateways, type VideoGateways } from "./video/gateways";

/** The server's connections to other programs. `dev/` has a stand-in for each. */
export type Gateways = AuthGateways &
  MapsGateways &
  MediaGateways &
  TranscriptsGateways &
  VideoGateways &
  OperatorGateways &
  TodayGateways;

export function createGateways(environment: Environment): Gateways {
  return {
    ...createAuthGateways(environment),
    ...createMapsGateways(environment),
    ...createMediaGateways(environment),
    ...createTranscriptsGateways(environment),
    ...createVideoGateways(environment),
    ...createOperatorGateways(environment),
    ...createTodayGateways(environment),
  };
}
