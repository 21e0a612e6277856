import type * as MediaPipe from "@mediapipe/face_detection";

import { NO_EYES, type Eyes } from "./effects-renderer";

/** Filled by publish-face-model.js when Metro starts. */
const ASSETS_PATH = "/face-detection/";
/** The model's input is 128 pixels square, so a larger copy of the frame would add nothing. */
const DETECTION_SIZE = 256;

/** The package is a classic script that defines this global. */
declare const FaceDetection: typeof MediaPipe.FaceDetection;

function loadScript(src: string): Promise<unknown> {
  return new Promise((onload, onerror) => {
    document.head.append(Object.assign(document.createElement("script"), { src, onload, onerror }));
  });
}

/** Finds the eyes with the model that the Android module runs. */
export async function loadFaceTracker() {
  await loadScript(`${ASSETS_PATH}face_detection.js`);
  const detector = new FaceDetection({ locateFile: (fileName) => ASSETS_PATH + fileName });
  const canvas = document.createElement("canvas");
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error("The browser provides no 2D canvas");
  let eyes = NO_EYES;

  detector.setOptions({ model: "short", minDetectionConfidence: 0.5 });
  detector.onResults(({ detections: [face] }) => {
    const [left, right] = face?.landmarks ?? [];
    eyes = left && right ? [left.x, left.y, right.x, right.y] : NO_EYES;
  });
  await detector.initialize();

  return async function trackEyes(frame: VideoFrame): Promise<Eyes> {
    const scale = DETECTION_SIZE / Math.max(frame.displayWidth, frame.displayHeight);
    canvas.width = frame.displayWidth * scale;
    canvas.height = frame.displayHeight * scale;
    context.drawImage(frame, 0, 0, canvas.width, canvas.height);
    await detector.send({ image: canvas });
    return eyes;
  };
}

export type FaceTracker = Awaited<ReturnType<typeof loadFaceTracker>>;
