import type { VideoServices } from "@/lib/services/video-services";

import { createCameraAdapter } from "./camera";
import { NativeRawCameraView } from "./raw-camera-view";
import { NativeVideoView } from "./video-view";
import { webRtcAdapter } from "./web-rtc";

export function createVideoAdapters(): VideoServices {
  return {
    webRtc: webRtcAdapter,
    camera: createCameraAdapter(),
    VideoView: NativeVideoView,
    RawCameraView: NativeRawCameraView,
  };
}
