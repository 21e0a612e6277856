import { generateFakeUuid } from "@/dev/fakes/common/device";
import type { FileUploader } from "@/lib/services/file-uploader";

/** Accepts every upload after `behavior.durationMs`, unless it is aborted or `behavior.isReachable` is false. */
export function createFakeFileUploader() {
  const uploads: { id: string; fileUri: string }[] = [];
  const behavior = { isReachable: true, durationMs: 0 };

  const uploader: FileUploader = {
    async sendFile(_request, fileUri, { onProgress, signal }) {
      if (behavior.durationMs > 0) await new Promise((resolve) => setTimeout(resolve, behavior.durationMs));
      if (!behavior.isReachable || signal?.aborted) throw new TypeError("Network request failed");
      const id = generateFakeUuid();
      uploads.push({ id, fileUri });
      onProgress?.(1);
      const headers = { "Content-Type": "application/json" };
      return new Response(JSON.stringify({ id, mediaUrl: `/media/${id}` }), { status: 201, headers });
    },
  };
  return { ...uploader, uploads, behavior };
}
