import type { AppArea } from "@/app/navigation/area";

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      VideoPreview: { number: string };
    }
  }
}

export const videoArea: AppArea = {};
