import { z } from "zod/v3";

import type { KeyValueStorage } from "@/lib/services/storage";
import { loadPersistedStore } from "@/lib/storage/persisted-store";

const DEFAULT_SPAM_THRESHOLD = 60;
export const MIN_SPAM_THRESHOLD = 10;
export const MAX_SPAM_THRESHOLD = 100;

const spamActionSchema = z.enum(["warn", "silence", "block"]).catch("warn");
const ruleActionSchema = z.enum(["allow", "silence", "block"]).catch("allow");

const categoryActionsSchema = z.object({
  scam: spamActionSchema,
  ads: spamActionSchema,
  loan: spamActionSchema,
  survey: spamActionSchema,
  other: spamActionSchema,
});

const screeningSettingsSchema = z.object({
  spamThreshold: z
    .number()
    .int()
    .min(MIN_SPAM_THRESHOLD)
    .max(MAX_SPAM_THRESHOLD)
    .catch(DEFAULT_SPAM_THRESHOLD),
  categoryActions: categoryActionsSchema.catch(categoryActionsSchema.parse({})),
  hiddenAction: ruleActionSchema,
  internationalAction: ruleActionSchema,
  notInContactsAction: ruleActionSchema,
  allowsRepeatCalls: z.boolean().catch(false),
  /** Kept apart from the call log, whose entries the user can delete. */
  lastEmergencyCallAt: z.number().nullable().catch(null),
});

export function loadScreeningSettings(storage: KeyValueStorage) {
  return loadPersistedStore(storage, "screening-settings", screeningSettingsSchema);
}

export type ScreeningSettings = Awaited<ReturnType<typeof loadScreeningSettings>>;
