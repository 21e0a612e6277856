import { ANDROID_CAPABILITIES } from "@/lib/services/capabilities";

import { createFakeCallPresenter } from "./call-presenter";
import { createFakePermissions } from "./permissions";
import { createFakeSms } from "./sms";
import { createFakeTelephony } from "./telephony";

export function createSystemFakes() {
  const sms = createFakeSms();
  return {
    capabilities: { ...ANDROID_CAPABILITIES },
    permissions: createFakePermissions(),
    telephony: createFakeTelephony(sms),
    callPresenter: createFakeCallPresenter(),
    sms,
  };
}
