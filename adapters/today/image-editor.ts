import { toByteArray } from "base64-js";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { ImageEditor } from "@/lib/services/image-editor";

export const imageEditor: ImageEditor = {
  async renderJpeg(sourceUri, { crop, size, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    try {
      context.crop(crop);
      // Android samples four pixels for each output pixel, so a larger reduction than by half would alias.
      for (let width = crop.width / 2; width > size.width; width /= 2)
        context.resize({ width: Math.round(width) });
      const image = await context.resize(size).renderAsync();
      const { uri, base64 = "" } = await image
        .saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true })
        .finally(() => image.release());
      return { uri, bytes: toByteArray(base64) };
    } finally {
      context.release();
    }
  },
};
