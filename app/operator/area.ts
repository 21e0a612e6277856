import type { AppArea } from "@/app/navigation/area";

import { HomeWifiScreen } from "./home-wifi-screen";
import { OperatorServicesScreen } from "./operator-services-screen";
import { VerificationCodeScreen } from "./verification-code-screen";

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      OperatorServices: undefined;
      SubscriberCode: undefined;
      HomeWifi: undefined;
    }
  }
}

export const operatorArea: AppArea = {
  screens: {
    OperatorServices: () => OperatorServicesScreen,
    SubscriberCode: () => VerificationCodeScreen,
    HomeWifi: () => HomeWifiScreen,
  },
};
