import { createStore } from "zustand";

import type { Services } from "@/lib/services/services";

import { renderThumbnail } from "./theme-image";

export function getPictureNames(mediaId: string) {
  return { imageName: `${mediaId}.jpg`, thumbnailName: `${mediaId}-thumbnail.jpg` };
}

/** The backgrounds of the user's own themes, and their thumbnails, on the phone. `store` maps names to URIs. */
export async function loadThemePictures(services: Services) {
  const { themeFiles } = services;
  // A call must ring even when the directory cannot be read; it then shows a built-in theme.
  const initialUris = await themeFiles.listFiles().catch(() => ({}));
  const store = createStore<Record<string, string>>(() => initialUris);

  return {
    store,

    hasPictures: (mediaId: string) =>
      Object.values(getPictureNames(mediaId)).every((name) => name in store.getState()),

    /** Resolves to the URI of the full-size image. */
    async savePictures(mediaId: string, imageBytes: Uint8Array): Promise<string> {
      const { imageName, thumbnailName } = getPictureNames(mediaId);
      const imageUri = await themeFiles.writeFile(imageName, imageBytes);
      store.setState({ [imageName]: imageUri });
      const thumbnailBytes = await renderThumbnail(services, imageUri);
      store.setState({ [thumbnailName]: await themeFiles.writeFile(thumbnailName, thumbnailBytes) });
      return imageUri;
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
