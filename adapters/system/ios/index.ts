import { Linking } from "react-native";

import { device } from "@/adapters/common/device";
import { openComposer } from "@/adapters/system/sms-composer";
import { UserFacingError } from "@/lib/api/error-message";
import { IOS_CAPABILITIES } from "@/lib/services/capabilities";
import type { SmsService } from "@/lib/services/sms";
import type { SystemServices } from "@/lib/services/system-services";
import { createOverlayPresenter } from "@/lib/system/overlay-presenter";
import { createSystemDialer } from "@/lib/system/system-dialer";
import { loadCallDirectoryModule } from "@/modules/call-directory";

import { iosPermissions } from "./permissions";

/** `openURL` rejects in the same way whether the user cancels or the device cannot call. */
async function openTelUrl(url: string): Promise<boolean> {
  if (!(await Linking.canOpenURL(url))) throw new UserFacingError("This device can’t make phone calls.");
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

const composerOnlySms: SmsService = {
  getMessages: () => Promise.reject(new Error("getMessages requires capabilities.readsSms")),
  sendMessage: () => Promise.reject(new Error("sendMessage requires capabilities.sendsSms")),
  openComposer,
  subscribe: () => () => {},
};

export function createIosAdapters(): Omit<SystemServices, "backgroundRefresh"> {
  return {
    capabilities: IOS_CAPABILITIES,
    permissions: iosPermissions,
    telephony: createSystemDialer({ openTelUrl, generateUuid: device.generateUuid }),
    callPresenter: createOverlayPresenter(),
    sms: composerOnlySms,
    systemCallLog: null,
    nativeScreening: null,
    callDirectory: loadCallDirectoryModule(),
  };
}
