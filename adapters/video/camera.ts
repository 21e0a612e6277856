import { Image } from "expo-image";
import pLimit from "p-limit";
import { mediaDevices } from "react-native-webrtc";

import { CAPTURE_FORMAT, type CameraService } from "@/lib/services/camera";
import { AR_ITEM_BOUNDS } from "@/lib/video/effects/item-geometry";
import { FRAGMENT_SHADER, VERTEX_SHADER } from "@/lib/video/effects/shaders";
import { videoEffectsModule } from "@/modules/video-effects";

import { toStandardStream } from "./web-rtc";

const PROCESSOR_NAME = "ringwell-effects";

export function createCameraAdapter(): CameraService {
  const runInOrder = pLimit(1);

  return {
    async openCamera(facing) {
      videoEffectsModule.registerProcessor({
        name: PROCESSOR_NAME,
        itemBounds: AR_ITEM_BOUNDS,
        vertexShader: VERTEX_SHADER,
        fragmentShader: FRAGMENT_SHADER,
      });
      const stream = await mediaDevices.getUserMedia({ video: { ...CAPTURE_FORMAT, facingMode: facing } });
      const [track] = stream.getVideoTracks();
      if (!track) throw new Error("getUserMedia returned a stream without a video track");
      // Despite its underscore, this is react-native-webrtc's API for frame processors.
      track._setVideoEffects([PROCESSOR_NAME]);
      return {
        stream: toStandardStream(stream),
        setFacing: (facingMode) => track.applyConstraints({ ...CAPTURE_FORMAT, facingMode }),
        close: () => videoEffectsModule.releaseProcessor().finally(() => stream.release()),
      };
    },
    setBeauty: (beauty) => videoEffectsModule.setBeauty(beauty),
    setItemTexture: (texture) =>
      runInOrder(async () => {
        const image = texture === null ? null : await Image.loadAsync(texture);
        videoEffectsModule.setItem(image);
        // The module keeps its own reference to the pixels.
        image?.release();
      }),
  };
}
