import { AppRegistry, Platform } from "react-native";

import type { VoipPlatform } from "@/lib/services/voip-platform";
import { voipModule } from "@/modules/voip";

/** Started by HeadlessTask.kt. */
const HEADLESS_TASK_KEY = "RingwellVoip";

export function createVoipPlatform(): VoipPlatform {
  // A running task is what keeps timers firing with no activity. Its foreground service finishes it.
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => () => new Promise(() => {}));

  return {
    reportCall: (call) => voipModule.reportCall(call),
    endCall: (callId, reason) => voipModule.endCall(callId, reason),
    async silenceCall(callId) {
      // Only the phone's buttons stop CallKit's ringtone.
      if (Platform.OS === "android") await voipModule.silenceCall(callId);
    },
    setAudioRoute: (route) => voipModule.setAudioRoute(route),
    subscribeToActions(listener) {
      const subscription = voipModule.addListener("onCallAction", listener);
      return () => subscription.remove();
    },
    subscribeToAudioState(listener) {
      const subscription = voipModule.addListener("onAudioState", listener);
      return () => subscription.remove();
    },
  };
}
