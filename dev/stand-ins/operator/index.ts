import { jsSipService } from "@/adapters/operator/jssip-service";
import type { Fakes } from "@/dev/fakes/fakes";
import type { OperatorServices } from "@/lib/services/operator-services";
import { SIMULATED_SIP_URL } from "@/server/dev/operator/numbers";

export function createOperatorStandIns(fakes: Fakes): Partial<OperatorServices> {
  return {
    sip: {
      startUserAgent: (credentials, listener) =>
        (credentials.websocketUrl === SIMULATED_SIP_URL ? fakes.sip : jsSipService).startUserAgent(
          credentials,
          listener,
        ),
    },
  };
}
