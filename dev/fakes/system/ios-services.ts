import { generateFakeUuid } from "@/dev/fakes/common/device";
import type { Fakes } from "@/dev/fakes/fakes";
import { IOS_CAPABILITIES, IOS_FIXED_STATUSES } from "@/lib/services/capabilities";
import type { SystemServices } from "@/lib/services/system-services";
import { createComposerOnlySms } from "@/lib/system/composer-only-sms";
import { createSystemDialer } from "@/lib/system/system-dialer";

/** The services that turn the simulated Android phone into an iPhone. Calls end up in `device.openedUrls`. */
export function createIosServices({
  device,
  permissions,
  sms,
  callDirectoryExtension,
}: Fakes): Partial<SystemServices> {
  return {
    capabilities: IOS_CAPABILITIES,
    permissions: {
      ...permissions,
      getStatuses: async () => ({ ...(await permissions.getStatuses()), ...IOS_FIXED_STATUSES }),
    },
    telephony: createSystemDialer({
      openTelUrl: (url) => device.openUrl(url).then(() => true),
      generateUuid: generateFakeUuid,
    }),
    sms: createComposerOnlySms(sms.openComposer),
    systemCallLog: null,
    nativeScreening: null,
    callDirectory: callDirectoryExtension,
  };
}
