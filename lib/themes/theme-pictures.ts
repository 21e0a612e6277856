import { createStore } from "zustand";

import type { Services } from "@/lib/services/services";

import { renderThumbnail } from "./theme-image";

export function getPictureNames(mediaId: string) {
  return { imageName: `${mediaId}.jpg`, thumbnailName: `${mediaId}-thumbnail.jpg` };
}

/** The backgrounds of the user's own themes, and their thumbnails, on the phone. `store` maps names to URIs. */
export async function loadThemePictures({ themeFiles, imageEditor }: Services) {
  // A call must ring even when the directory cannot be read; it then shows a built-in theme.
  const initialUris = await themeFiles.listFiles().catch(() => ({}));
  const store = createStore<Record<string, string>>(() => initialUris);

  return {
    store,

    hasPictures: (mediaId: string) =>
      Object.values(getPictureNames(mediaId)).every((name) => name in store.getState()),

    async savePictures(mediaId: string, imageBytes: Uint8Array): Promise<void> {
      const { imageName, thumbnailName } = getPictureNames(mediaId);
      const imageUri = await themeFiles.writeFile(imageName, imageBytes);
      store.setState({ [imageName]: imageUri });
      const thumbnail = await renderThumbnail(imageEditor, imageUri);
      store.setState({ [thumbnailName]: await themeFiles.writeFile(thumbnailName, thumbnail.bytes) });
    },

    async deleteOtherPictures(keptMediaIds: string[]): Promise<void> {
      const entries = Object.entries(store.getState());
      const isKept = (name: string) => keptMediaIds.some((mediaId) => name.startsWith(mediaId));
      store.setState(Object.fromEntries(entries.filter(([name]) => isKept(name))), true);
      for (const [name] of entries) {
        if (!isKept(name)) await themeFiles.deleteFile(name);
      }
    },
  };
}
