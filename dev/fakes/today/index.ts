import type { TodayServices } from "@/lib/services/today-services";

import { FakeClipView } from "./clip-view";
import { createFakeFileDownloader } from "./file-downloader";
import { createFakeImageEditor } from "./image-editor";
import { createFakeMusicPlayer } from "./music-player";
import { createFakeThemeFiles } from "./theme-files";

export function createTodayFakes() {
  return {
    fileDownloader: createFakeFileDownloader(),
    themeFiles: createFakeThemeFiles(),
    imageEditor: createFakeImageEditor(),
    musicPlayer: createFakeMusicPlayer(),
    ClipView: FakeClipView,
  } satisfies TodayServices;
}
