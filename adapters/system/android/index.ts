import { readAppConfig } from "@/adapters/common/config";
import { openComposer } from "@/adapters/system/sms-composer";
import { ANDROID_CAPABILITIES } from "@/lib/services/capabilities";
import type { SmsService } from "@/lib/services/sms";
import type { SystemServices } from "@/lib/services/system-services";
import { loadTelecomModule, type TelecomModule } from "@/modules/telecom";

import { createActivityPresenter } from "./call-presenter";
import { createAndroidPermissions } from "./permissions";
import { createAndroidCallLog } from "./system-call-log";
import { createAndroidTelephony } from "./telephony";

function createAndroidSms(telecom: TelecomModule): SmsService {
  const { homeRegion } = readAppConfig();
  return {
    getMessages: (number, limit) => telecom.getSmsMessages(number, homeRegion, limit),
    sendMessage: (number, text) => telecom.sendSms(number, text, null),
    openComposer,
    subscribe(listener) {
      const subscription = telecom.addListener("onSmsChange", listener);
      return () => subscription.remove();
    },
  };
}

export function createAndroidAdapters(): Omit<SystemServices, "backgroundRefresh"> {
  const telecom = loadTelecomModule();
  return {
    capabilities: { ...ANDROID_CAPABILITIES, readsSms: telecom.declaresReadSms },
    permissions: createAndroidPermissions(telecom),
    telephony: createAndroidTelephony(telecom),
    callPresenter: createActivityPresenter(telecom),
    sms: createAndroidSms(telecom),
    systemCallLog: createAndroidCallLog(telecom),
    nativeScreening: {
      writeRules: (text) => telecom.writeScreeningRules(text),
      getRecords: () => telecom.getScreeningRecords(),
      deleteRecordsBefore: (time) => telecom.deleteScreeningRecords(time),
    },
    callDirectory: null,
  };
}
