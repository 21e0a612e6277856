import type { TodayServices } from "@/lib/services/today-services";

import { ClipView } from "./clip-view";
import { fileDownloader } from "./file-downloader";
import { imageEditor } from "./image-editor";
import { musicPlayer } from "./music-player";
import { createThemeFiles } from "./theme-files";

export function createTodayAdapters(): TodayServices {
  return { fileDownloader, themeFiles: createThemeFiles(), imageEditor, musicPlayer, ClipView };
}
