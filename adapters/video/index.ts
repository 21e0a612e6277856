import type { VideoServices } from "@/lib/services/video-services";

import { createCameraAdapter } from "./camera";
import { NativeVideoView } from "./video-view";
import { webRtcAdapter } from "./web-rtc";

export function createVideoAdapters(): VideoServices {
  return { webRtc: webRtcAdapter, camera: createCameraAdapter(), VideoView: NativeVideoView };
}
