import type { TodayServices } from "@/lib/services/today-services";

import { ClipView } from "./clip-view";
import { imageEditor } from "./image-editor";
import { musicPlayer } from "./music-player";

export function createTodayAdapters(): TodayServices {
  return { imageEditor, musicPlayer, ClipView };
}
