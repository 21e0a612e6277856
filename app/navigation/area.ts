import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

import type { IconName } from "@/constants/icons";

/** Each area's `area.ts` adds its routes to the global `RootParamList`. */
export type RouteParams = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export type TabName = "Keypad" | "Recents" | "Contacts" | "Directory" | "Today";

/** Screens are given as getters, so that Metro loads a screen's code only when it is first shown. */
export interface AppArea {
  screens?: { [Name in keyof RouteParams]?: () => ComponentType<RouteProps<Name>> };
  tab?: { name: TabName; icon: IconName; getComponent(): ComponentType };
}

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Tabs: { screen: TabName } | undefined;
    }
  }
}
