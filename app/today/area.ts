import type { AppArea } from "@/app/navigation/area";

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Account: undefined;
      Themes: { contactId?: string } | undefined;
      About: undefined;
    }
  }
}

export const todayArea: AppArea = {};
