import { z } from "zod/v3";

import type { KeyValueStorage } from "@/lib/services/storage";
import { loadPersistedStore } from "@/lib/storage/persisted-store";

const progressSchema = z.object({
  isComplete: z.boolean().catch(false),
  /** Stored, because Android restarts the app when a permission changes in system settings. */
  answeredSteps: z.array(z.string()).catch([]),
});

export function loadOnboardingProgress(storage: KeyValueStorage) {
  return loadPersistedStore(storage, "onboarding", progressSchema);
}
