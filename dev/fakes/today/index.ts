import type { TodayServices } from "@/lib/services/today-services";

import { FakeClipView } from "./clip-view";
import { createFakeImageEditor } from "./image-editor";
import { createFakeMusicPlayer } from "./music-player";

export function createTodayFakes() {
  return {
    imageEditor: createFakeImageEditor(),
    musicPlayer: createFakeMusicPlayer(),
    ClipView: FakeClipView,
  } satisfies TodayServices;
}
