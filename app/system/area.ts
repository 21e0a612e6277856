import type { AppArea } from "@/app/navigation/area";

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      CallDirectory: undefined;
    }
  }
}

export const systemArea: AppArea = {};
