import { startExportCleanup } from "@/lib/account/account";
import type { Core } from "@/lib/runtime/core";
import { loadOwnThemes } from "@/lib/themes/own-themes";
import { loadThemeSelection } from "@/lib/themes/selection";

import { loadTodayCards } from "./cards";
import { createMusic } from "./music";

export async function startToday(core: Core) {
  const [cards, ownThemes, themeSelection] = await Promise.all([
    loadTodayCards(core),
    loadOwnThemes(core),
    loadThemeSelection(core.services.storage),
  ]);
  startExportCleanup(core);
  return { cards, ownThemes, themeSelection, music: createMusic(core) };
}
