import { readdir } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

const ITEMS_DIRECTORY = "assets/ar-items";
const TEXTURE_SIZE = 1024;
const THUMBNAIL_SIZE = 144;
const RENDER_DENSITY_DPI = 144;
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

/** Writes the texture that the frame processors draw, and the picker's thumbnail, of each source SVG. */
async function generateItemImages(): Promise<void> {
  for (const fileName of await readdir(path.join(ITEMS_DIRECTORY, "sources"))) {
    const outputName = fileName.replace(".svg", ".png");
    const source = sharp(path.join(ITEMS_DIRECTORY, "sources", fileName), { density: RENDER_DENSITY_DPI });
    await source
      .clone()
      .resize(TEXTURE_SIZE)
      .png({ compressionLevel: 9 })
      .toFile(path.join(ITEMS_DIRECTORY, "textures", outputName));
    await source
      .trim()
      .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: "contain", background: TRANSPARENT })
      .png({ compressionLevel: 9 })
      .toFile(path.join(ITEMS_DIRECTORY, "thumbnails", outputName));
  }
}

void generateItemImages();
