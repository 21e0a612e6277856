import type { CropRect, Size } from "@/lib/services/image-editor";

import { THEME_IMAGE_SIZE } from "./image-size";

export const MAX_ZOOM = 4;

/** The part of a photo that a theme shows. At `zoom` 1 the photo just covers the frame. */
export interface Framing {
  zoom: number;
  /** The point of the photo at the frame's centre, as fractions of its width and height. */
  centerX: number;
  centerY: number;
}

export const CENTERED_FRAMING: Framing = { zoom: 1, centerX: 0.5, centerY: 0.5 };

function clampValue(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

/** The fractions of the photo's width and height that are inside the frame. */
export function getVisibleFractions(photo: Size, zoom: number): Size {
  "worklet";
  const relativeAspect = THEME_IMAGE_SIZE.width / THEME_IMAGE_SIZE.height / (photo.width / photo.height);
  return { width: Math.min(1, relativeAspect) / zoom, height: Math.min(1, 1 / relativeAspect) / zoom };
}

/** Drags the photo by `x` and `y` (fractions of the frame) and scales it, without uncovering the frame. */
export function adjustFraming(
  photo: Size,
  framing: Framing,
  change: { x?: number; y?: number; scale?: number },
): Framing {
  "worklet";
  const zoom = clampValue(framing.zoom * (change.scale ?? 1), 1, MAX_ZOOM);
  const { width, height } = getVisibleFractions(photo, zoom);
  return {
    zoom,
    centerX: clampValue(framing.centerX - (change.x ?? 0) * width, width / 2, 1 - width / 2),
    centerY: clampValue(framing.centerY - (change.y ?? 0) * height, height / 2, 1 - height / 2),
  };
}

export function calculateCropRect(photo: Size, { zoom, centerX, centerY }: Framing): CropRect {
  const visible = getVisibleFractions(photo, zoom);
  const width = Math.max(1, Math.round(photo.width * visible.width));
  const height = Math.max(1, Math.round(photo.height * visible.height));
  return {
    originX: clampValue(Math.round(photo.width * centerX - width / 2), 0, photo.width - width),
    originY: clampValue(Math.round(photo.height * centerY - height / 2), 0, photo.height - height),
    width,
    height,
  };
}
