import { z } from "zod/v3";

import type { KeyValueStorage } from "@/lib/services/storage";
import { loadPersistedStore } from "@/lib/storage/persisted-store";

const homeNetworkSchema = z.object({
  wifiName: z.string(),
  position: z.object({ lat: z.number(), lon: z.number() }),
});

export type HomeNetwork = z.infer<typeof homeNetworkSchema>;

const settingsSchema = z.object({
  isRoamingEnabled: z.boolean().catch(false),
  isHomeEnabled: z.boolean().catch(false),
  homeNetwork: homeNetworkSchema.nullable().catch(null),
  dismissedReminderId: z.string().nullable().catch(null),
});

export type OperatorSettings = z.infer<typeof settingsSchema>;

export const DEFAULT_OPERATOR_SETTINGS: OperatorSettings = settingsSchema.parse({});

export function loadOperatorSettings(storage: KeyValueStorage) {
  return loadPersistedStore(storage, "operator-settings", settingsSchema);
}
