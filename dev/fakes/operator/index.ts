import { createFakeAudioFiles } from "@/dev/fakes/recordings/audio-files";
import { createFakeCellularCapture } from "@/dev/fakes/recordings/cellular-capture";
import type { OperatorServices } from "@/lib/services/operator-services";

import { createFakeBackgroundConnection } from "./background-connection";
import { createFakeNetworkIdentity } from "./network-identity";
import { createFakeSip } from "./sip";
import { createFakeVoipPlatform } from "./voip-platform";

export function createOperatorFakes() {
  const simulatedCapture = createFakeCellularCapture(createFakeAudioFiles());
  return {
    simulatedCapture,
    createWebRtcCapture: () => simulatedCapture,
    sip: createFakeSip(),
    voipPlatform: createFakeVoipPlatform(),
    networkIdentity: createFakeNetworkIdentity(),
    backgroundConnection: createFakeBackgroundConnection(),
  } satisfies OperatorServices & Record<string, unknown>;
}
