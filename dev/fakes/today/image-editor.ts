import { encode } from "jpeg-js";

import type { ImageEditor } from "@/lib/services/image-editor";

const SIDE_LENGTH = 8;

/** Renders every source as a small white picture, on which light text needs the strongest scrim. */
export function createFakeImageEditor(): ImageEditor {
  const data = new Uint8Array(SIDE_LENGTH * SIDE_LENGTH * 4).fill(255);
  return {
    renderJpeg: async (sourceUri, { size }) => ({
      uri: `${sourceUri}@${size.width}x${size.height}`,
      bytes: encode({ width: SIDE_LENGTH, height: SIDE_LENGTH, data }).data,
    }),
  };
}
