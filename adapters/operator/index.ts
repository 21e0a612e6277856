import { Platform } from "react-native";
import { registerGlobals } from "react-native-webrtc";

import type { OperatorServices } from "@/lib/services/operator-services";

import { backgroundConnection } from "./background-connection";
import { jsSipService } from "./jssip-service";
import { createNetworkIdentity } from "./network-identity";
import { createVoipPlatform } from "./voip-platform";
import { webRtcCapture } from "./web-rtc-capture";

export function createOperatorAdapters(): OperatorServices {
  return {
    sip: {
      startUserAgent(credentials, listener) {
        // JsSIP expects the browser's WebRTC globals.
        registerGlobals();
        return jsSipService.startUserAgent(credentials, listener);
      },
    },
    voipPlatform: createVoipPlatform(),
    networkIdentity: createNetworkIdentity(),
    backgroundConnection: Platform.OS === "android" ? backgroundConnection : null,
    createWebRtcCapture: () => webRtcCapture,
  };
}
