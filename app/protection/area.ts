import type { AppArea } from "@/app/navigation/area";

import { AllowListScreen } from "./allow-list-screen";
import { BlockListScreen } from "./block-list-screen";
import { CheckNumberScreen } from "./check-number-screen";
import { MyReportsScreen } from "./my-reports-screen";
import { SpamProtectionScreen } from "./spam-protection-screen";

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SpamProtection: undefined;
      BlockList: undefined;
      AllowList: undefined;
      CheckNumber: undefined;
      MyReports: undefined;
    }
  }
}

export const protectionArea: AppArea = {
  screens: {
    SpamProtection: () => SpamProtectionScreen,
    BlockList: () => BlockListScreen,
    AllowList: () => AllowListScreen,
    CheckNumber: () => CheckNumberScreen,
    MyReports: () => MyReportsScreen,
  },
};
