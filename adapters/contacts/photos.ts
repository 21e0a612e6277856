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
