import type { AppArea } from "@/app/navigation/area";

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      NumberDetail: { dialString: string };
    }
  }
}

export const recentsArea: AppArea = {};
