import type { OperatorServices } from "@/lib/services/operator-services";

import { createFakeBackgroundConnection } from "./background-connection";
import { createFakeNetworkIdentity } from "./network-identity";
import { createFakeSip } from "./sip";
import { createFakeVoipPlatform } from "./voip-platform";

export function createOperatorFakes() {
  return {
    sip: createFakeSip(),
    voipPlatform: createFakeVoipPlatform(),
    networkIdentity: createFakeNetworkIdentity(),
    backgroundConnection: createFakeBackgroundConnection(),
  } satisfies OperatorServices;
}
