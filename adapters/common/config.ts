import Constants from "expo-constants";
import { isSupportedCountry } from "libphonenumber-js";

import type { AppConfig } from "@/lib/services/common-services";

/** Reads the build's settings. Metro inlines each `EXPO_PUBLIC_` variable. */
export function readAppConfig(apiUrl = process.env.EXPO_PUBLIC_API_URL): AppConfig {
  const homeRegion = process.env.EXPO_PUBLIC_HOME_REGION ?? "US";
  if (!apiUrl)
    throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, such as https://api.example.com");
  if (!isSupportedCountry(homeRegion)) {
    throw new Error(`EXPO_PUBLIC_HOME_REGION must be an ISO 3166-1 region code, received "${homeRegion}"`);
  }
  return { apiUrl: apiUrl.replace(/\/$/, ""), homeRegion, appVersion: Constants.expoConfig?.version ?? "" };
}
