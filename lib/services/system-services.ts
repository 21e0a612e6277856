import type { CallPresenter } from "./call-presenter";
import type { Capabilities } from "./capabilities";
import type { PermissionService } from "./permissions";
import type { SmsService } from "./sms";
import type { TelephonyService } from "./telephony";

/** The phone system, whose adapters differ between Android and iOS. */
export interface SystemServices {
  capabilities: Capabilities;
  permissions: PermissionService;
  telephony: TelephonyService;
  callPresenter: CallPresenter;
  sms: SmsService;
}
