import { createStore } from "zustand";

import { generateFakeUuid } from "@/dev/fakes/common/device";
import { getNumberKey } from "@/lib/numbers/phone-number";
import type { SmsMessage, SmsService } from "@/lib/services/sms";

import type { FakePermissions } from "./permissions";

export function createFakeSms({ requirePermission }: FakePermissions) {
  const store = createStore(() => ({ messages: [] as (SmsMessage & { number: string })[] }));
  const composerDrafts: { number: string; text: string }[] = [];

  function addMessage(
    number: string,
    direction: SmsMessage["direction"],
    text: string,
    sentAt = Date.now(),
  ): void {
    const message = { id: generateFakeUuid(), number: getNumberKey(number, "US"), direction, text, sentAt };
    store.setState(({ messages }) => ({ messages: [...messages, message] }));
  }

  const service: SmsService = {
    async getMessages(number, limit) {
      return store
        .getState()
        .messages.filter((message) => message.number === getNumberKey(number, "US"))
        .slice(-limit);
    },
    async sendMessage(number, text) {
      requirePermission("sms");
      addMessage(number, "out", text);
    },
    openComposer: async (number, text) => void composerDrafts.push({ number, text }),
    subscribe: (listener) => store.subscribe(() => listener()),
  };
  return { ...service, store, composerDrafts, addMessage };
}

export type FakeSms = ReturnType<typeof createFakeSms>;
