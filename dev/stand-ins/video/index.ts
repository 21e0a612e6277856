import { Platform } from "react-native";

import type { VideoServices } from "@/lib/services/video-services";

import { createBrowserCamera } from "./camera";
import { openSelectedSource } from "./camera-source";
import { BrowserRawCameraView } from "./raw-camera-view";
import { BrowserVideoView } from "./video-view";
import { browserWebRtc } from "./web-rtc";

export function createVideoStandIns(): Partial<VideoServices> {
  if (Platform.OS !== "web") return {};
  return {
    webRtc: browserWebRtc,
    camera: createBrowserCamera(openSelectedSource),
    VideoView: BrowserVideoView,
    RawCameraView: BrowserRawCameraView,
  };
}
