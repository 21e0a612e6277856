import type { Readable } from "node:stream";

/** Both offsets are inclusive, as in a Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface MediaStore {
  /** Copies the local file at `sourcePath`, which has `sizeBytes` bytes. */
  saveFile(id: string, sourcePath: string, sizeBytes: number): Promise<void>;
  readFile(id: string, range?: ByteRange): Promise<Readable>;
  /** Also resolves when the file does not exist. */
  deleteFile(id: string): Promise<void>;
}
