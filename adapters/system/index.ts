import { Platform } from "react-native";

import type { SystemServices } from "@/lib/services/system-services";

import { createAndroidAdapters } from "./android";
import { createBackgroundRefresh } from "./background-refresh";
import { createIosAdapters } from "./ios";

export function createSystemAdapters(): SystemServices {
  const platformAdapters = Platform.OS === "android" ? createAndroidAdapters() : createIosAdapters();
  return { ...platformAdapters, backgroundRefresh: createBackgroundRefresh() };
}
