import type { Config } from "../src/config/config";
import type { Gateways } from "../src/gateways";
import { createAuthFakes } from "./auth/fakes";
import { createMapsFakes } from "./maps/fakes";
import { createMediaFakes } from "./media/fakes";
import { createTranscriptsFakes } from "./transcripts/fakes";
import { createVideoFakes } from "./video/fakes";
import { createOperatorFakes } from "./operator/fakes";
import { createTodayFakes } from "./today/fakes";

export async function createFakeGateways(config: Config): Promise<Gateways> {
  return {
    ...createAuthFakes(),
    ...(await createMapsFakes(config)),
    ...(await createMediaFakes(config)),
    ...(await createTranscriptsFakes(config)),
    ...(await createVideoFakes(config)),
    ...(await createOperatorFakes(config)),
    ...(await createTodayFakes(config)),
  };
}
