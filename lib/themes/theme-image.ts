import { decode } from "jpeg-js";

import type { CropRect, ImageEditor, JpegFile } from "@/lib/services/image-editor";

import { MEASUREMENT_SIZE, THEME_IMAGE_SIZE, THUMBNAIL_SIZE } from "./image-size";
import { listPixels, type Rgb } from "./scrim";

/** 2 MB, by the stricter of its two definitions. */
const MAX_IMAGE_BYTES = 2_000_000;

/** Photos fit at the first quality. The others are for pictures that are mostly noise. */
const QUALITIES = [0.88, 0.7, 0.5, 0.3];

export async function renderThemeImage(
  editor: ImageEditor,
  photoUri: string,
  crop: CropRect,
): Promise<JpegFile> {
  for (const quality of QUALITIES) {
    const file = await editor.renderJpeg(photoUri, { crop, size: THEME_IMAGE_SIZE, quality });
    if (file.bytes.length <= MAX_IMAGE_BYTES) return file;
  }
  throw new RangeError(`The image exceeds ${MAX_IMAGE_BYTES} bytes at quality ${QUALITIES.at(-1)}`);
}

export function renderThumbnail(editor: ImageEditor, imageUri: string): Promise<JpegFile> {
  return editor.renderJpeg(imageUri, { size: THUMBNAIL_SIZE, quality: 0.85 });
}

/** Returns the pixels from which the scrim of a photo, or of its `crop`, is calculated. */
export async function measurePixels(editor: ImageEditor, uri: string, crop?: CropRect): Promise<Rgb[]> {
  const { bytes } = await editor.renderJpeg(uri, { crop, size: MEASUREMENT_SIZE, quality: 1 });
  return listPixels(decode(bytes, { useTArray: true }).data);
}
