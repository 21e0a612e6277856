import { Platform } from "react-native";

import { createTodayAdapters } from "@/adapters/today";
import { ClipView } from "@/adapters/today/clip-view";
import { imageEditor } from "@/adapters/today/image-editor";
import { musicPlayer } from "@/adapters/today/music-player";
import type { TodayServices } from "@/lib/services/today-services";

import { createBrowserFileDownloader } from "./file-downloader";
import { browserThemeFiles } from "./theme-files";

/** expo-image-manipulator, expo-audio and expo-video run in a browser; expo-file-system does not. */
export function createTodayStandIns(): Partial<TodayServices> {
  if (Platform.OS !== "web") return createTodayAdapters();
  return {
    imageEditor,
    musicPlayer,
    ClipView,
    themeFiles: browserThemeFiles,
    fileDownloader: createBrowserFileDownloader(),
  };
}
