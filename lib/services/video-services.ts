import type { CameraService, RawCameraView, VideoView } from "./camera";
import type { WebRtcService } from "./web-rtc";

export interface VideoServices {
  webRtc: WebRtcService;
  camera: CameraService;
  VideoView: VideoView;
  RawCameraView: RawCameraView;
}
