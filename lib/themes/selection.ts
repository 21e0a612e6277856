import { z } from "zod/v3";

import type { KeyValueStorage } from "@/lib/services/storage";
import { loadPersistedStore } from "@/lib/storage/persisted-store";

const selectionSchema = z.object({
  appliedThemeId: z.string().nullable().catch(null),
  themeIdsByContact: z.record(z.string(), z.string()).catch({}),
});

/** Which theme calls show. It stays on the phone, since contact IDs do. */
export async function loadThemeSelection(storage: KeyValueStorage) {
  const store = await loadPersistedStore(storage, "theme-selection", selectionSchema);

  return {
    store,
    /** Applies the theme to one contact's calls, or without `contactId` to all other calls. */
    applyTheme(themeId: string, contactId?: string): Promise<void> {
      if (!contactId) return store.save({ appliedThemeId: themeId });
      return store.save({
        themeIdsByContact: { ...store.getState().themeIdsByContact, [contactId]: themeId },
      });
    },
    clearContactTheme(contactId: string): Promise<void> {
      const { [contactId]: _themeId, ...themeIdsByContact } = store.getState().themeIdsByContact;
      return store.save({ themeIdsByContact });
    },
  };
}
