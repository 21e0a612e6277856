import type { AppArea } from "@/app/navigation/area";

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

export const protectionArea: AppArea = {};
