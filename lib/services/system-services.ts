import type { BackgroundRefresh } from "./background-refresh";
import type { CallDirectoryService } from "./call-directory";
import type { CallPresenter } from "./call-presenter";
import type { Capabilities } from "./capabilities";
import type { NativeScreening } from "./native-screening";
import type { PermissionService } from "./permissions";
import type { SmsService } from "./sms";
import type { SystemCallLog } from "./system-call-log";
import type { TelephonyService } from "./telephony";

/** The phone system, whose adapters differ between Android and iOS. */
export interface SystemServices {
  capabilities: Capabilities;
  permissions: PermissionService;
  telephony: TelephonyService;
  callPresenter: CallPresenter;
  sms: SmsService;
  backgroundRefresh: BackgroundRefresh;
  /** Null on iOS. */
  systemCallLog: SystemCallLog | null;
  /** Null on iOS. */
  nativeScreening: NativeScreening | null;
  /** Null on Android. */
  callDirectory: CallDirectoryService | null;
}
