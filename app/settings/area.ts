import type { AppArea } from "@/app/navigation/area";

import { SettingsScreen } from "./settings-screen";

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Settings: undefined;
    }
  }
}

export const settingsArea: AppArea = { screens: { Settings: () => SettingsScreen } };
