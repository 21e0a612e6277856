import { useStore } from "zustand";

import { useRuntime } from "@/lib/runtime/context";

import { BUILT_IN_THEMES } from "./built-in-themes.generated";
import type { CallTheme } from "./call-theme";
import { useThemes } from "./use-themes";

/** The contact's own theme, if it has one that the phone can show. */
export function useContactTheme(contactId: string | null | undefined): CallTheme | undefined {
  const { themeIdsByContact } = useStore(useRuntime().today.themeSelection.store);
  return useThemes().find(({ id }) => contactId && id === themeIdsByContact[contactId]);
}

/** The theme of a call: the contact's, or else the applied one, or else the default. It reads only the phone. */
export function useCallTheme(contactId: string | null | undefined): CallTheme {
  const { appliedThemeId } = useStore(useRuntime().today.themeSelection.store);
  const appliedTheme = useThemes().find(({ id }) => id === appliedThemeId);
  return useContactTheme(contactId) ?? appliedTheme ?? BUILT_IN_THEMES[0];
}
