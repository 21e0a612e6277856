import { File, Paths } from "expo-file-system";

import type { FileDownloader } from "@/lib/services/file-downloader";

export const fileDownloader: FileDownloader = {
  async downloadFile(url, headers, fileName) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
      headers,
      idempotent: true,
    });
    return file.uri;
  },
  async deleteDownload(fileName) {
    const file = new File(Paths.cache, fileName);
    if (file.exists) file.delete();
  },
};
