export interface UploadOptions {
  /** `fraction` is from 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

export interface FileUploader {
  /** Sends `request` with the file as its multipart field `file`, without reading the file into JavaScript. */
  sendFile(request: Request, fileUri: string, options: UploadOptions): Promise<Response>;
}
