import type { SmsService } from "@/lib/services/sms";

/** For a platform whose apps can neither read nor send messages themselves. */
export function createComposerOnlySms(openComposer: SmsService["openComposer"]): SmsService {
  return {
    getMessages: () => Promise.reject(new Error("getMessages requires capabilities.readsSms")),
    sendMessage: () => Promise.reject(new Error("sendMessage requires capabilities.sendsSms")),
    openComposer,
    subscribe: () => () => {},
  };
}
