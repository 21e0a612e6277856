import { decode } from "jpeg-js";

import { runInBackground } from "@/lib/runtime/background";
import type { CropRect, JpegFile, JpegOptions, Size } from "@/lib/services/image-editor";
import type { Services } from "@/lib/services/services";

import { MEASUREMENT_SIZE, THEME_IMAGE_SIZE, THUMBNAIL_SIZE } from "./image-size";
import { listPixels, type Rgb } from "./scrim";

/** 2 MB, by the stricter of its two definitions. */
const MAX_IMAGE_BYTES = 2_000_000;

/** Photos fit at the first quality. The others are for pictures that are mostly noise. */
const QUALITIES = [0.88, 0.7, 0.5, 0.3];

type ImageServices = Pick<Services, "imageEditor" | "themeFiles">;

export function createFullCrop({ width, height }: Size): CropRect {
  return { originX: 0, originY: 0, width, height };
}

/** Keeps no file, since each one is a copy of the user's photo. */
async function renderBytes({ imageEditor, themeFiles }: ImageServices, uri: string, options: JpegOptions) {
  const file = await imageEditor.renderJpeg(uri, options);
  runInBackground(themeFiles.deleteTemporaryFile(file.uri));
  return file.bytes;
}

/** Resolves to a temporary file, which the caller deletes. */
export async function renderThemeImage(
  { imageEditor, themeFiles }: ImageServices,
  photoUri: string,
  crop: CropRect,
): Promise<JpegFile> {
  for (const quality of QUALITIES) {
    const file = await imageEditor.renderJpeg(photoUri, { crop, size: THEME_IMAGE_SIZE, quality });
    if (file.bytes.length <= MAX_IMAGE_BYTES) return file;
    runInBackground(themeFiles.deleteTemporaryFile(file.uri));
  }
  throw new RangeError(`The image exceeds ${MAX_IMAGE_BYTES} bytes at quality ${QUALITIES.at(-1)}`);
}

export function renderThumbnail(services: ImageServices, imageUri: string): Promise<Uint8Array> {
  const crop = createFullCrop(THEME_IMAGE_SIZE);
  return renderBytes(services, imageUri, { crop, size: THUMBNAIL_SIZE, quality: 0.85 });
}

/** Returns the pixels from which the scrim of the image's `crop` is calculated. */
export async function measurePixels(services: ImageServices, uri: string, crop: CropRect): Promise<Rgb[]> {
  const bytes = await renderBytes(services, uri, { crop, size: MEASUREMENT_SIZE, quality: 1 });
  return listPixels(decode(bytes, { useTArray: true }).data);
}
