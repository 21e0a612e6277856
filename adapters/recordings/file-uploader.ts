import BlobUtil from "react-native-blob-util";

import type { FileUploader } from "@/lib/services/file-uploader";

const PROGRESS_INTERVAL_MS = 250;
/** Limits how long the connection may stay idle, not how long the upload may take. */
const IDLE_TIMEOUT_MS = 120_000;

export const fileUploader: FileUploader = {
  async sendFile(request, fileUri, { onProgress, signal }) {
    const filePath = decodeURI(fileUri.replace("file://", ""));
    const task = BlobUtil.config({ timeout: IDLE_TIMEOUT_MS })
      .fetch(
        "POST",
        request.url,
        { Authorization: request.headers.get("Authorization") ?? "", "Content-Type": "multipart/form-data" },
        [{ name: "file", filename: "upload", data: BlobUtil.wrap(filePath) }],
      )
      .uploadProgress({ interval: PROGRESS_INTERVAL_MS }, (sentBytes, totalBytes) =>
        onProgress?.(sentBytes / totalBytes),
      );
    signal?.addEventListener("abort", () => task.cancel());

    const response = await task;
    const { status, headers } = response.info();
    return new Response(await response.text(), { status, headers });
  },
};
