import type { AppArea } from "@/app/navigation/area";

import { VideoPreviewScreen } from "./video-preview-screen";

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      VideoPreview: { number: string };
    }
  }
}

export const videoArea: AppArea = { screens: { VideoPreview: () => VideoPreviewScreen } };
