import { Platform } from "react-native";

import type { Fakes } from "@/dev/fakes/fakes";
import type { VideoServices } from "@/lib/services/video-services";

import { createBrowserCamera } from "./camera";
import { openSelectedSource } from "./camera-source";
import { BrowserVideoView } from "./video-view";
import { browserWebRtc } from "./web-rtc";

export function createVideoStandIns(_fakes: Fakes): Partial<VideoServices> {
  if (Platform.OS !== "web") return {};
  return {
    webRtc: browserWebRtc,
    camera: createBrowserCamera(openSelectedSource),
    VideoView: BrowserVideoView,
  };
}
