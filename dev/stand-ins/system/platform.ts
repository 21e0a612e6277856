import { devOptions, type DevOptions } from "@/dev/options";

const STORAGE_KEY = "dev/platform";

/** The simulator's choice, which is read before the runtime starts and so needs synchronous storage. */
export function getPlatform(): DevOptions["platform"] {
  return (
    (globalThis.localStorage?.getItem(STORAGE_KEY) as DevOptions["platform"] | null) ?? devOptions.platform
  );
}

/** Restarts the app, because services never change while it runs. */
export function switchPlatform(platform: DevOptions["platform"]): void {
  globalThis.localStorage?.setItem(STORAGE_KEY, platform);
  globalThis.location?.reload();
}
