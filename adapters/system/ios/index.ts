import { Linking } from "react-native";

import { device } from "@/adapters/common/device";
import { openComposer } from "@/adapters/system/sms-composer";
import { UserFacingError } from "@/lib/api/error-message";
import { IOS_CAPABILITIES } from "@/lib/services/capabilities";
import type { SystemServices } from "@/lib/services/system-services";
import { createComposerOnlySms } from "@/lib/system/composer-only-sms";
import { createOverlayPresenter } from "@/lib/system/overlay-presenter";
import { createSystemDialer } from "@/lib/system/system-dialer";
import { loadCallDirectoryModule } from "@/modules/call-directory";

import { iosPermissions } from "./permissions";

/** `openURL` rejects in the same way whether the user cancels or the device cannot call. */
async function openTelUrl(url: string): Promise<boolean> {
  // For a scheme that is not in LSApplicationQueriesSchemes, `canOpenURL` rejects instead of resolving to false.
  const canCall = await Linking.canOpenURL(url).catch(() => false);
  if (!canCall) throw new UserFacingError("This device can’t make phone calls.");
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

export function createIosAdapters(): Omit<SystemServices, "backgroundRefresh"> {
  return {
    capabilities: IOS_CAPABILITIES,
    permissions: iosPermissions,
    telephony: createSystemDialer({ openTelUrl, generateUuid: device.generateUuid }),
    callPresenter: createOverlayPresenter(),
    sms: createComposerOnlySms(openComposer),
    systemCallLog: null,
    nativeScreening: null,
    callDirectory: loadCallDirectoryModule(),
  };
}
