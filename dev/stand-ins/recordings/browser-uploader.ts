import type { FileUploader } from "@/lib/services/file-uploader";
import type { NetworkService } from "@/lib/services/network";

import { readBlob } from "./browser-audio-files";

/** Uses XMLHttpRequest, since `fetch` reports no upload progress. */
export function createBrowserUploader(network: NetworkService): FileUploader {
  return {
    async sendFile(request, fileUri, { onProgress, signal }) {
      if ((await network.getNetworkType()) === "none") throw new TypeError("Network request failed");
      const body = new FormData();
      body.append("file", await readBlob(fileUri), "upload");

      const xhr = new XMLHttpRequest();
      await new Promise((resolve, reject) => {
        Object.assign(xhr, { onload: resolve, onerror: reject, onabort: reject });
        xhr.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
        signal?.addEventListener("abort", () => xhr.abort());
        xhr.open(request.method, request.url);
        xhr.setRequestHeader("Authorization", request.headers.get("Authorization") ?? "");
        xhr.send(body);
      });
      const headers = { "Content-Type": xhr.getResponseHeader("Content-Type") ?? "" };
      return new Response(xhr.responseText, { status: xhr.status, headers });
    },
  };
}
