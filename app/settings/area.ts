import type { AppArea } from "@/app/navigation/area";

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Settings: undefined;
      SignIn: undefined;
    }
  }
}

export const settingsArea: AppArea = {};
