/** `recordings` is permanent and left out of backups. The app empties `temporary` each time it starts. */
export type AudioDirectory = "recordings" | "temporary";

/** The app's private audio files. */
export interface AudioFileStore {
  /** Store the name, not the URI: iOS moves the app's directories on an update. */
  getUri(directory: AudioDirectory, fileName: string): string;
  /** Resolves to 0 for a missing file. */
  getSizeBytes(uri: string): Promise<number>;
  /** Resolves to fewer than `length` bytes at the end of the file. */
  readBytes(uri: string, offset: number, length: number): Promise<Uint8Array>;
  /** Like `readBytes` at each of `offsets`, but it opens the file once. */
  readRanges(uri: string, offsets: number[], length: number): Promise<Uint8Array[]>;
  /** Creates the file if it is missing, and leaves its other bytes as they are. */
  writeBytes(uri: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Also resolves when the file is missing. */
  deleteFile(uri: string): Promise<void>;
  deleteTemporaryFiles(): Promise<void>;
  /** Returns the URI of a temporary copy named `fileName`, for the share sheet. */
  copyForSharing(uri: string, fileName: string): Promise<string>;
}
