import { ANDROID_CAPABILITIES } from "@/lib/services/capabilities";

import { createFakeBackgroundRefresh } from "./background-refresh";
import { createFakeCallDirectory } from "./call-directory";
import { createFakeCallPresenter } from "./call-presenter";
import { createFakeNativeScreening } from "./native-screening";
import { createFakePermissions } from "./permissions";
import { createFakeSms } from "./sms";
import { createFakeSystemCallLog } from "./system-call-log";
import { createFakeTelephony } from "./telephony";

export function createSystemFakes() {
  const permissions = createFakePermissions();
  const sms = createFakeSms(permissions);
  return {
    capabilities: { ...ANDROID_CAPABILITIES },
    permissions,
    telephony: createFakeTelephony(sms, permissions),
    callPresenter: createFakeCallPresenter(),
    sms,
    backgroundRefresh: createFakeBackgroundRefresh(),
    systemCallLog: createFakeSystemCallLog(permissions),
    nativeScreening: createFakeNativeScreening(),
    callDirectory: null,
    /** `createIosServices` makes this the `callDirectory`. */
    callDirectoryExtension: createFakeCallDirectory(),
  };
}
