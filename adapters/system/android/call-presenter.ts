import { AppState } from "react-native";

import { runInBackground } from "@/lib/runtime/background";
import type { CallPresenter } from "@/lib/services/call-presenter";
import type { TelecomModule } from "@/modules/telecom";

export function createActivityPresenter(telecom: TelecomModule): CallPresenter {
  const showCallScreen = () => runInBackground(telecom.showCallScreen());
  return {
    announceCall(call) {
      // Over another app or the lock screen, the call's notification announces it.
      const isSilenced = call.state === "ringing" && call.screening?.decision.action === "silence";
      if (AppState.currentState === "active" && !isSilenced) showCallScreen();
    },
    showCallScreen,
    hideCallScreen: () => runInBackground(telecom.hideCallScreen()),
    showMainScreen: () => runInBackground(telecom.showMainScreen()),
    requestUnlock: () => telecom.requestUnlock(),
  };
}
