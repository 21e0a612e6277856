export interface PickedFile {
  name: string;
  size: number;
  readBytes(): Promise<Uint8Array>;
}

export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

/** The system's pickers and share sheet. A picker resolves to null when the user cancels. */
export interface FileService {
  pickFile(): Promise<PickedFile | null>;
  pickImage(options?: { cropToSquare?: boolean }): Promise<PickedImage | null>;
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareText(file: { name: string; mimeType: string; text: string }): Promise<void>;
}
