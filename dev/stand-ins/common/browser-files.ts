import { getDocumentAsync } from "expo-document-picker";

import { files } from "@/adapters/common/files";
import type { FileService } from "@/lib/services/files";

function downloadFile(url: string, fileName: string): void {
  Object.assign(document.createElement("a"), { href: url, download: fileName }).click();
}

/** A browser has no file system and no share sheet, so it reads `File` objects and downloads what is shared. */
export const browserFiles: FileService = {
  pickImage: files.pickImage,
  async pickFile() {
    const file = (await getDocumentAsync()).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
  shareFile: async (uri) => downloadFile(uri, ""),
  shareText: async ({ name, mimeType, text }) =>
    downloadFile(URL.createObjectURL(new Blob([text], { type: mimeType })), name),
};
