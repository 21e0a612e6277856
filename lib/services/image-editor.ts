export interface Size {
  width: number;
  height: number;
}

/** A region of an upright image, in whole pixels. */
export interface CropRect extends Size {
  originX: number;
  originY: number;
}

export interface JpegOptions {
  crop: CropRect;
  size: Size;
  /** From 0 to 1. */
  quality: number;
}

export interface JpegFile {
  /** A temporary file, which the caller deletes. */
  uri: string;
  bytes: Uint8Array;
}

export interface ImageEditor {
  /** Encodes the pixels again, so the result is upright and has none of the source's metadata. */
  renderJpeg(sourceUri: string, options: JpegOptions): Promise<JpegFile>;
}
