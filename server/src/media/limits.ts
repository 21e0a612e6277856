import type { MediaContentType } from "./tables";

export const MAX_SIZE_BYTES: Record<MediaContentType, number> = {
  "image/jpeg": 2 * 1024 * 1024,
  "audio/mp4": 2 * 1024 * 1024,
  "audio/wav": 450 * 1024 * 1024,
};

export const MAX_AUDIO_DURATION_MS = 2 * 60 * 60 * 1000;

export const MAX_IMAGE_PIXEL_COUNT = 4096 * 4096;

export const USER_QUOTA_BYTES = 1024 * 1024 * 1024;

export const UNREFERENCED_UPLOAD_HOURS = 1;
