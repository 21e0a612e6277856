export interface FileDownloader {
  /** Streams `url` into a temporary file, and resolves to its URI. It rejects unless the status is 2xx. */
  downloadFile(url: string, headers: Record<string, string>, fileName: string): Promise<string>;
  /** Also resolves when there is no such file. */
  deleteDownload(fileName: string): Promise<void>;
}
