import { createStore } from "zustand";

import { CAPTURE_FORMAT, type CameraFacing } from "@/lib/services/camera";

import { createFacePainter, PORTRAITS, type FacePose, type Portrait } from "./drawn-face";

/** Software rendering and encoding of 720p cannot keep up with a phone's 30 frames per second. */
const DRAWN_FRAME_RATE = 12;
const SWAY_PERIOD_MS = 7_000;

export const FACE_POSITIONS = { left: 0.33, center: 0.5, right: 0.67 };

interface CameraSourceState {
  usesWebcam: boolean;
  facePosition: keyof typeof FACE_POSITIONS;
}

/** What the simulator panel points the camera at. */
export const cameraSourceStore = createStore<CameraSourceState>(() => ({
  usesWebcam: false,
  facePosition: "center",
}));

/** Raw frames. Cancelling the stream closes the source. */
export type FrameSource = ReadableStream<VideoFrame>;

function getSwayingPose(centerX: number): FacePose {
  const phase = Math.sin((2 * Math.PI * performance.now()) / SWAY_PERIOD_MS);
  return { x: centerX + 0.015 * phase, y: 0.4, rollRad: 0.05 * phase };
}

/** Draws portrait frames, as an upright phone delivers them. */
export function openDrawnSource(portrait: Portrait, getCenterX: () => number): FrameSource {
  const drawFrame = createFacePainter(CAPTURE_FORMAT.height, CAPTURE_FORMAT.width, portrait);
  let timer: ReturnType<typeof setInterval>;
  /** Cancelling a stream discards its queue, and a discarded frame must still be closed. */
  let queuedFrame: VideoFrame | undefined;
  return new ReadableStream({
    start(controller) {
      function enqueueFrame(): void {
        if (!controller.desiredSize) return;
        queuedFrame = drawFrame(getSwayingPose(getCenterX()));
        controller.enqueue(queuedFrame);
      }
      enqueueFrame();
      timer = setInterval(enqueueFrame, 1_000 / DRAWN_FRAME_RATE);
    },
    pull() {
      queuedFrame = undefined;
    },
    cancel() {
      clearInterval(timer);
      queuedFrame?.close();
    },
  });
}

async function openWebcamSource(facingMode: CameraFacing): Promise<FrameSource> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: { ...CAPTURE_FORMAT, facingMode } });
  const [track] = stream.getVideoTracks();
  if (!track) throw new Error("getUserMedia returned a stream without a video track");
  const { readable, writable } = new TransformStream<VideoFrame, VideoFrame>();
  new MediaStreamTrackProcessor({ track }).readable.pipeTo(writable).catch(() => track.stop());
  return readable;
}

export async function openSelectedSource(facing: CameraFacing): Promise<FrameSource> {
  if (cameraSourceStore.getState().usesWebcam) return openWebcamSource(facing);
  const portrait = facing === "user" ? PORTRAITS.front : PORTRAITS.back;
  return openDrawnSource(portrait, () => FACE_POSITIONS[cameraSourceStore.getState().facePosition]);
}
