import { createStore } from "zustand";

import { loadQuickReplies } from "@/lib/messages/quick-replies";
import { loadOnboardingProgress } from "@/lib/onboarding/progress";
import type { Core } from "@/lib/runtime/core";

import { loadBusinessChoices } from "./business";
import { CONTACT_QUERY_KEY, createContactActions } from "./contact-actions";
import { loadSpeedDial } from "./speed-dial";

export async function startContacts(core: Core) {
  const { services, addressBook, queryClient } = core;
  const [business, speedDial, quickReplies, onboarding] = await Promise.all([
    loadBusinessChoices(services.storage),
    loadSpeedDial(services.storage),
    loadQuickReplies(services),
    loadOnboardingProgress(services.storage),
  ]);
  core.addCleanup(
    addressBook.store.subscribe(() => void queryClient.invalidateQueries({ queryKey: [CONTACT_QUERY_KEY] })),
  );

  return {
    ...createContactActions(core, { business, speedDial }),
    business,
    speedDial,
    quickReplies,
    onboarding,
    /** Unsent text by number. */
    messageDrafts: createStore<Record<string, string>>(() => ({})),
  };
}
