import type { AppArea } from "@/app/navigation/area";

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Business: { businessId: string };
      BusinessEdit: { businessId?: string; number?: string };
      Moderation: undefined;
      MyEdits: undefined;
    }
  }
}

export const directoryArea: AppArea = {};
