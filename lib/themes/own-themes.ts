import pLimit from "p-limit";
import { z } from "zod/v3";

import { readData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { createMediaClient } from "@/lib/media/media-client";
import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";
import type { CropRect } from "@/lib/services/image-editor";
import { loadPersistedStore } from "@/lib/storage/persisted-store";

import { THEME_IMAGE_SIZE } from "./image-size";
import { calculateScrimOpacities } from "./scrim";
import type { ThemeFields } from "./theme-form";
import { createFullCrop, measurePixels, renderThemeImage } from "./theme-image";
import { loadThemePictures } from "./theme-pictures";

export type OwnTheme = Schemas["Theme"];

export interface ThemeDraft extends ThemeFields {
  id: string;
  photoUri: string;
  /** Null keeps the background of the existing theme `id`, which `photoUri` then names. */
  crop: CropRect | null;
}

const cacheSchema = z.object({ themes: z.array(z.custom<OwnTheme>()).catch([]) });

/** The signed-in user's themes. The server holds them; a copy on the phone lets calls show them offline. */
export async function loadOwnThemes({ services, api, session, addCleanup }: Core) {
  const [store, pictures] = await Promise.all([
    loadPersistedStore(services.storage, "own-themes", cacheSchema),
    loadThemePictures(services),
  ]);
  const media = createMediaClient(api, services.fileUploader);
  // One change at a time, so that an older list from the server cannot undo a save or a deletion.
  const enqueue = pLimit(1);

  async function replaceThemes(themes: OwnTheme[]): Promise<void> {
    await store.save({ themes });
    await pictures.deleteOtherPictures(themes.map((theme) => theme.mediaId));
  }

  /** Downloads the user's themes. For a guest, it removes the last user's from the phone. */
  async function syncThemes(): Promise<void> {
    const themes = session.store.getState().user ? (await readData(api.GET("/themes"))).items : [];
    for (const { mediaId, backgroundUrl } of themes) {
      if (pictures.hasPictures(mediaId)) continue;
      await pictures.savePictures(mediaId, (await media.downloadFile(backgroundUrl)).bytes);
    }
    await replaceThemes(themes);
  }

  async function uploadBackground(photoUri: string, crop: CropRect) {
    const { uri, bytes } = await renderThemeImage(services, photoUri, crop);
    const { id: mediaId } = await media
      .uploadFile(uri)
      .finally(() => runInBackground(services.themeFiles.deleteTemporaryFile(uri)));
    return { mediaId, uri: await pictures.savePictures(mediaId, bytes) };
  }

  async function saveTheme({ id, photoUri, crop, ...fields }: ThemeDraft): Promise<void> {
    const { themes } = store.getState();
    const previous = themes.find((theme) => theme.id === id);
    const background = crop
      ? await uploadBackground(photoUri, crop)
      : previous && { mediaId: previous.mediaId, uri: photoUri };
    if (!background) throw new RangeError(`crop is required for the new theme ${id}`);

    const pixels = await measurePixels(services, background.uri, createFullCrop(THEME_IMAGE_SIZE));
    const body = {
      ...fields,
      ...calculateScrimOpacities(pixels, fields.textColor),
      mediaId: background.mediaId,
    };
    const saved = await readData(api.PUT("/themes/{id}", { params: { path: { id } }, body }));
    await replaceThemes(
      previous ? themes.map((theme) => (theme === previous ? saved : theme)) : [saved, ...themes],
    );
  }

  async function deleteTheme(id: string): Promise<void> {
    await api.DELETE("/themes/{id}", { params: { path: { id } } });
    await replaceThemes(store.getState().themes.filter((theme) => theme.id !== id));
  }

  const startSync = () => runInBackground(enqueue(syncThemes));
  addCleanup(session.store.subscribe(({ user }, previous) => user?.id !== previous.user?.id && startSync()));
  startSync();

  return {
    store,
    pictureUris: pictures.store,
    syncThemes: () => enqueue(syncThemes),
    saveTheme: (draft: ThemeDraft) => enqueue(saveTheme, draft),
    deleteTheme: (id: string) => enqueue(deleteTheme, id),
  };
}
