import type { Config } from "../src/config/config";
import type { Gateways } from "../src/gateways";
import { createVideoGateways } from "../src/video/gateways";
import { createAuthFakes } from "./auth/fakes";
import { devEnvironment } from "./environment";
import { createMapsFakes } from "./maps/fakes";
import { createMediaFakes } from "./media/fakes";
import { createOperatorFakes } from "./operator/fakes";
import { createTodayFakes } from "./today/fakes";
import { createTranscriptsFakes } from "./transcripts/fakes";

export async function createFakeGateways(config: Config): Promise<Gateways> {
  return {
    ...createAuthFakes(),
    ...createMapsFakes(),
    ...createMediaFakes(config),
    ...createOperatorFakes(),
    ...(await createTodayFakes(config)),
    ...createTranscriptsFakes(),
    // Peers on one machine connect directly, so there is no fake TURN server. `TURN_URLS` selects a real one.
    ...createVideoGateways(devEnvironment),
  };
}
