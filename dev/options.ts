import Constants from "expo-constants";

import type { PermissionStatuses } from "@/lib/services/permissions";

export interface DevOptions {
  apiUrl: string;
  /** Starts with every permission granted and onboarding done, instead of as a fresh install. */
  skipsOnboarding: boolean;
  /** Overrides for the first launch. */
  permissions: Partial<PermissionStatuses>;
  hasSampleData: boolean;
  showsSimulator: boolean;
  platform: "android" | "ios";
}

declare global {
  /** Browser tests set this before the page loads. */
  var ringwellOptions: Partial<DevOptions> | undefined;
}

/** The dev server runs on the machine that serves the bundle. */
function getDefaultApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? "127.0.0.1";
  return `http://${host}:${Constants.expoConfig?.extra?.apiPort}`;
}

export const devOptions: DevOptions = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? getDefaultApiUrl(),
  skipsOnboarding: false,
  permissions: {},
  hasSampleData: true,
  showsSimulator: true,
  platform: "android",
  ...globalThis.ringwellOptions,
};
