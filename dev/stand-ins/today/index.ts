import { ClipView } from "@/adapters/today/clip-view";
import { imageEditor } from "@/adapters/today/image-editor";
import { musicPlayer } from "@/adapters/today/music-player";
import type { Fakes } from "@/dev/fakes/fakes";
import type { TodayServices } from "@/lib/services/today-services";

import { browserThemeFiles } from "./theme-files";

async function downloadFile(url: string, headers: Record<string, string>): Promise<string> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`Expected a 2xx status, received ${response.status}`);
  return URL.createObjectURL(await response.blob());
}

/** expo-image-manipulator, expo-audio and expo-video run in a browser; expo-file-system does not. */
export function createTodayStandIns(_fakes: Fakes): Partial<TodayServices> {
  return {
    imageEditor,
    musicPlayer,
    ClipView,
    themeFiles: browserThemeFiles,
    fileDownloader: { downloadFile },
  };
}
