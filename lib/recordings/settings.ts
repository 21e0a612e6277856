import { z } from "zod/v3";

import type { KeyValueStorage } from "@/lib/services/storage";
import { loadPersistedStore } from "@/lib/storage/persisted-store";

const recordingSettingsSchema = z.object({
  autoRecord: z.boolean().catch(false),
  hasSeenConsentNotice: z.boolean().catch(false),
  /** The last cellular capture was silent. */
  isHandsetUnsupported: z.boolean().catch(false),
  hasSeenHandsetNotice: z.boolean().catch(false),
  /** The user who turned on automatic transcripts. Another user of this phone has not agreed to uploads. */
  autoTranscribeUserId: z.string().nullable().catch(null),
});

export function loadRecordingSettings(storage: KeyValueStorage) {
  return loadPersistedStore(storage, "recording-settings", recordingSettingsSchema);
}

export type RecordingSettings = Awaited<ReturnType<typeof loadRecordingSettings>>;
