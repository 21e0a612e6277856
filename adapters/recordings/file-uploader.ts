import { File, UploadType } from "expo-file-system";
import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";

import type { FileUploader, UploadOptions } from "@/lib/services/file-uploader";

const FIELD_NAME = "file";
const PROGRESS_INTERVAL_MS = 250;
/** Limits how long the connection may stay idle, not how long the upload may take. */
const IDLE_TIMEOUT_MS = 120_000;
/** On iOS, react-native-blob-util holds three copies of a multipart file in memory. An hour's recording has 230 MB. */
const MAX_BUFFERED_SIZE_BYTES = 16 * 1024 * 1024;

interface Upload extends UploadOptions {
  url: string;
  headers: Record<string, string>;
  file: File;
}

async function sendWithBlobUtil({ url, headers, file, onProgress, signal }: Upload): Promise<Response> {
  const filePath = decodeURI(file.uri.replace("file://", ""));
  const task = BlobUtil.config({ timeout: IDLE_TIMEOUT_MS })
    .fetch("POST", url, { ...headers, "Content-Type": "multipart/form-data" }, [
      { name: FIELD_NAME, filename: "upload", data: BlobUtil.wrap(filePath) },
    ])
    .uploadProgress({ interval: PROGRESS_INTERVAL_MS }, (sentBytes, totalBytes) =>
      onProgress?.(sentBytes / totalBytes),
    );
  signal?.addEventListener("abort", () => task.cancel());

  const response = await task;
  const info = response.info();
  return new Response(await response.text(), { status: info.status, headers: info.headers });
}

async function sendWithFileSystem({ url, headers, file, onProgress, signal }: Upload): Promise<Response> {
  const result = await file.upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: FIELD_NAME,
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
  });
  return new Response(result.body, { status: result.status, headers: result.headers });
}

export const fileUploader: FileUploader = {
  async sendFile(request, fileUri, options) {
    if (options.signal?.aborted) throw new Error("options.signal was aborted before the upload started");
    const file = new File(fileUri);
    const headers = { Authorization: request.headers.get("Authorization") ?? "" };
    const upload = { ...options, url: request.url, headers, file };
    const needsStreaming = Platform.OS === "ios" && file.size > MAX_BUFFERED_SIZE_BYTES;
    return needsStreaming ? sendWithFileSystem(upload) : sendWithBlobUtil(upload);
  },
};
