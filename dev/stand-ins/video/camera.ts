import { Asset } from "expo-asset";
import pLimit from "p-limit";

import { runInBackground } from "@/lib/runtime/background";
import type { CameraFacing, CameraService } from "@/lib/services/camera";

import type { FrameSource } from "./camera-source";
import { createEffectsRenderer, NO_EYES } from "./effects-renderer";
import { loadFaceTracker, type FaceTracker } from "./face-tracker";

/** A camera whose frames pass through the effects before WebRTC sees them, as on the phone. Needs Chromium. */
export function createBrowserCamera(
  openSource: (facing: CameraFacing) => Promise<FrameSource>,
): CameraService {
  const runInOrder = pLimit(1);
  let renderer: ReturnType<typeof createEffectsRenderer> | undefined;
  let trackEyes: FaceTracker | undefined;
  let beauty = 0;
  let hasItem = false;

  const getRenderer = () => (renderer ??= createEffectsRenderer());

  async function applyEffects(frame: VideoFrame): Promise<VideoFrame> {
    if (beauty === 0 && !hasItem) return frame;
    const eyes = hasItem && trackEyes ? await trackEyes(frame) : NO_EYES;
    const result = getRenderer().renderFrame(frame, beauty, eyes);
    frame.close();
    return result;
  }

  async function loadItem(texture: number): Promise<void> {
    const image = Object.assign(new Image(), { src: Asset.fromModule(texture).uri });
    await image.decode();
    trackEyes ??= await loadFaceTracker();
    getRenderer().setItemImage(image);
  }

  return {
    async openCamera(initialFacing) {
      const track = new MediaStreamTrackGenerator({ kind: "video" });
      const writer = track.writable.getWriter();
      let reader: ReadableStreamDefaultReader<VideoFrame> | undefined;

      async function forwardFrames(sourceReader: ReadableStreamDefaultReader<VideoFrame>): Promise<void> {
        for (let result = await sourceReader.read(); !result.done; result = await sourceReader.read()) {
          const startTime = performance.now();
          const frame = await applyEffects(result.value);
          if (track.readyState === "live") await writer.write(frame);
          frame.close();
          // Without a GPU the effects block this thread, so the user interface gets an equal share of it.
          await new Promise((resolve) => setTimeout(resolve, performance.now() - startTime));
        }
      }

      async function setFacing(facing: CameraFacing): Promise<void> {
        const source = await openSource(facing);
        await reader?.cancel();
        reader = source.getReader();
        runInBackground(forwardFrames(reader));
      }

      await setFacing(initialFacing);
      return {
        stream: new MediaStream([track]),
        setFacing,
        async close() {
          track.stop();
          await reader?.cancel();
        },
      };
    },
    setBeauty: (value) => void (beauty = value),
    setItemTexture: (texture) =>
      runInOrder(async () => {
        if (texture !== null) await loadItem(texture);
        hasItem = texture !== null;
      }),
  };
}
