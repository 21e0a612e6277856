import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

/** Android's largest contact photo. A camera photo would also exceed the size limit of a provider transaction. */
const MAX_PHOTO_WIDTH = 720;
const JPEG_QUALITY = 0.85;

/** Decodes a file, content or data URI, and saves it as a JPEG in the cache directory. */
export async function savePhoto(uri: string, { base64 = false } = {}) {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const width = Math.min(original.width, MAX_PHOTO_WIDTH);
  const resized = await ImageManipulator.manipulate(original).resize({ width }).renderAsync();
  try {
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64 });
  } finally {
    original.release();
    resized.release();
  }
}

/** A contact's photo URI stays the same when its photo changes, so views would keep showing the cached one. */
export function createPhotoVersions() {
  const changeTimes = new Map<string, number>();
  return {
    async recordChange(contactId: string): Promise<void> {
      changeTimes.set(contactId, Date.now());
      await Image.clearDiskCache();
    },
    addVersion(contactId: string, uri: string | null): string | null {
      const changeTime = changeTimes.get(contactId);
      return uri && changeTime ? `${uri}?version=${changeTime}` : uri;
    },
  };
}
