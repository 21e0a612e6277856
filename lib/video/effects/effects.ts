import { z } from "zod/v3";
import { createStore } from "zustand";

import { runInBackground } from "@/lib/runtime/background";
import type { CameraService } from "@/lib/services/camera";
import type { KeyValueStorage } from "@/lib/services/storage";
import { loadPersistedStore } from "@/lib/storage/persisted-store";

import type { ArItem } from "./ar-items";

export const MAX_BEAUTY_LEVEL = 100;

const beautySchema = z.object({ level: z.number().int().min(0).max(MAX_BEAUTY_LEVEL).catch(0) });

/** The beauty level is kept between calls. The AR item is not, because the next caller may be someone else. */
export async function loadEffects(storage: KeyValueStorage, camera: CameraService) {
  const beautyStore = await loadPersistedStore(storage, "video-beauty", beautySchema);
  const itemStore = createStore<{ item: ArItem | null }>(() => ({ item: null }));

  return {
    beautyStore,
    itemStore,
    applyBeautyLevel: () => camera.setBeauty(beautyStore.getState().level / MAX_BEAUTY_LEVEL),
    setBeautyLevel(level: number): void {
      camera.setBeauty(level / MAX_BEAUTY_LEVEL);
      runInBackground(beautyStore.save({ level }));
    },
    selectItem(item: ArItem | null): void {
      itemStore.setState({ item });
      runInBackground(camera.setItemTexture(item?.texture ?? null));
    },
  };
}

export type Effects = Awaited<ReturnType<typeof loadEffects>>;
