import type { BackgroundConnectionService } from "@/lib/services/background-connection";
import { voipModule } from "@/modules/voip";

export const backgroundConnection: BackgroundConnectionService = {
  setEnabled: (isEnabled) => voipModule.setBackgroundConnectionEnabled(isEnabled),
  isBatteryUseRestricted: () => voipModule.isBatteryUseRestricted(),
  requestUnrestrictedBatteryUse: () => voipModule.requestUnrestrictedBatteryUse(),
  subscribeToHeartbeat(listener) {
    const subscription = voipModule.addListener("onHeartbeat", listener);
    return () => subscription.remove();
  },
};
