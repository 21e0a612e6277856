import { useStore } from "zustand";

import { useRuntime } from "@/lib/runtime/context";

import { BUILT_IN_THEMES } from "./built-in-themes.generated";
import type { CallTheme } from "./call-theme";
import { getPictureNames } from "./theme-pictures";

export const OWN_COLLECTION = "Mine";

/** The themes that the phone can show now: the signed-in user's, then the built-in ones. */
export function useThemes(): CallTheme[] {
  const { session, today } = useRuntime();
  const userId = useStore(session.store, (state) => state.user?.id);
  const { themes } = useStore(today.ownThemes.store);
  const pictureUris = useStore(today.ownThemes.pictureUris);

  const ownThemes = themes.flatMap((theme) => {
    const { imageName, thumbnailName } = getPictureNames(theme.mediaId);
    const image = pictureUris[imageName];
    const thumbnail = pictureUris[thumbnailName];
    if (theme.ownerId !== userId || !image || !thumbnail) return [];
    return { ...theme, collection: OWN_COLLECTION, image, thumbnail };
  });
  return [...ownThemes, ...BUILT_IN_THEMES];
}
