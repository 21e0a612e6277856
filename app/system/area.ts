import type { AppArea } from "@/app/navigation/area";

import { CallDirectoryScreen } from "./call-directory-screen";

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      CallDirectory: undefined;
    }
  }
}

export const systemArea: AppArea = { screens: { CallDirectory: () => CallDirectoryScreen } };
