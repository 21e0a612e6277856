import { readData, type ApiClient } from "@/lib/api/client";
import { ConnectionError } from "@/lib/api/errors";
import type { FileUploader, UploadOptions } from "@/lib/services/file-uploader";

export function createMediaClient(api: ApiClient, fileUploader: FileUploader) {
  return {
    /** Uploads a JPEG, WAV or M4A file. It rejects with `ApiError` or `ConnectionError`, like other API calls. */
    uploadFile(fileUri: string, options: UploadOptions = {}) {
      return readData(
        api.POST("/media", {
          body: { file: fileUri },
          // The uploader builds the multipart body natively.
          bodySerializer: () => undefined,
          fetch: (request) =>
            fileUploader.sendFile(request, fileUri, options).catch((error: unknown) => {
              throw new ConnectionError("The upload received no response", { cause: error });
            }),
        }),
      );
    },

    /** Reads a small file, such as a theme image or a voice message, into memory. */
    async downloadFile(mediaUrl: string): Promise<{ bytes: Uint8Array; contentType: string }> {
      const id = mediaUrl.slice(mediaUrl.lastIndexOf("/") + 1);
      const call = api.GET("/media/{id}", { params: { path: { id } }, parseAs: "arrayBuffer" });
      const bytes = new Uint8Array(await readData(call));
      return { bytes, contentType: (await call).response.headers.get("Content-Type") ?? "" };
    },
  };
}

export type MediaClient = ReturnType<typeof createMediaClient>;
