import { buffer } from "node:stream/consumers";

import readExif from "exif-reader";
import sharp, { type Metadata } from "sharp";

import { ProblemError } from "../http/problem";
import type { MediaStore } from "../media/store";
import type { Media } from "../media/tables";

const IMAGE_WIDTH = 1080;
const IMAGE_HEIGHT = 1920;
const UPRIGHT_ORIENTATION = 1;

function createImageError(detail: string): ProblemError {
  return new ProblemError(422, "invalid_theme_image", detail);
}

function hasLocation({ exif, xmp }: Metadata): boolean {
  try {
    return Boolean(xmp?.includes("GPS") || (exif && readExif(exif).GPSInfo));
  } catch {
    throw createImageError("mediaId must name an image whose EXIF data is readable");
  }
}

/** Throws a 422 unless `upload` can be a theme's background. `POST /media` has already limited its size. */
export async function assertThemeImage(mediaStore: MediaStore, upload: Media): Promise<void> {
  if (upload.width !== IMAGE_WIDTH || upload.height !== IMAGE_HEIGHT) {
    const received = upload.width ? `${upload.width} × ${upload.height}` : upload.contentType;
    throw createImageError(`mediaId must name a ${IMAGE_WIDTH} × ${IMAGE_HEIGHT} JPEG, received ${received}`);
  }
  const metadata = await sharp(await buffer(await mediaStore.readFile(upload.id))).metadata();
  const { orientation = UPRIGHT_ORIENTATION } = metadata;
  if (orientation !== UPRIGHT_ORIENTATION) {
    throw createImageError(`mediaId must name an upright image, received EXIF orientation ${orientation}`);
  }
  if (hasLocation(metadata)) throw createImageError("mediaId must name an image without location metadata");
}
