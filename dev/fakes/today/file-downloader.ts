import type { FileDownloader } from "@/lib/services/file-downloader";

export function createFakeFileDownloader() {
  const fileNames = new Set<string>();
  const downloader: FileDownloader = {
    async downloadFile(_url, _headers, fileName) {
      fileNames.add(fileName);
      return `file:///cache/${fileName}`;
    },
    deleteDownload: async (fileName) => void fileNames.delete(fileName),
  };
  return { ...downloader, fileNames };
}
