import { generateFakeUuid } from "@/dev/fakes/common/device";
import type { FileUploader } from "@/lib/services/file-uploader";

/** Accepts every upload, unless `behavior.isReachable` is false. */
export function createFakeFileUploader() {
  const uploads: { id: string; fileUri: string }[] = [];
  const behavior = { isReachable: true };

  const uploader: FileUploader = {
    async sendFile(_request, fileUri, { onProgress }) {
      if (!behavior.isReachable) throw new TypeError("Network request failed");
      const id = generateFakeUuid();
      uploads.push({ id, fileUri });
      onProgress?.(1);
      const headers = { "Content-Type": "application/json" };
      return new Response(JSON.stringify({ id, mediaUrl: `/media/${id}` }), { status: 201, headers });
    },
  };
  return { ...uploader, uploads, behavior };
}
