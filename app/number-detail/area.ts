import type { AppArea } from "@/app/navigation/area";

import { NumberDetailScreen } from "./number-detail-screen";

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      NumberDetail: { dialString: string };
    }
  }
}

export const numberDetailArea: AppArea = { screens: { NumberDetail: () => NumberDetailScreen } };
