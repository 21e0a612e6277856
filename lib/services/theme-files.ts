/** The permanent directory of the user's theme pictures. Store names, not URIs: iOS moves it on an update. */
export interface ThemeFileStore {
  /** Resolves to each file's URI by its name. */
  listFiles(): Promise<Record<string, string>>;
  /** Resolves to the file's URI. The file is either complete or absent. */
  writeFile(name: string, bytes: Uint8Array): Promise<string>;
  deleteFile(name: string): Promise<void>;
  /** Deletes a file that the photo picker or the image editor wrote into the cache directory. */
  deleteTemporaryFile(uri: string): Promise<void>;
}
