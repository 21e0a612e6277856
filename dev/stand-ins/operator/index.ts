import { jsSipService } from "@/adapters/operator/jssip-service";
import type { Fakes } from "@/dev/fakes/fakes";
import { getPlatform } from "@/dev/stand-ins/system/platform";
import type { OperatorServices } from "@/lib/services/operator-services";

import { createBrowserWebRtcCapture } from "./web-rtc-capture";

export function createOperatorStandIns(fakes: Fakes): Partial<OperatorServices> {
  fakes.simulatedCapture.store.setState({ files: fakes.cellularCapture.store.getState().files });
  return {
    sip: {
      startUserAgent(credentials, listener) {
        // The dev server names a `.invalid` domain unless it is given a real gateway.
        const service = credentials.domain.endsWith(".invalid") ? fakes.sip : jsSipService;
        return service.startUserAgent(credentials, listener);
      },
    },
    backgroundConnection: getPlatform() === "ios" ? null : fakes.backgroundConnection,
    createWebRtcCapture: (getPeerConnection) =>
      createBrowserWebRtcCapture(getPeerConnection, fakes.simulatedCapture),
  };
}
