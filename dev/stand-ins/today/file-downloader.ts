import type { FileDownloader } from "@/lib/services/file-downloader";

export function createBrowserFileDownloader(): FileDownloader {
  const urisByName = new Map<string, string>();
  return {
    async downloadFile(url, headers, fileName) {
      const response = await fetch(url, { headers });
      if (!response.ok) throw new Error(`Expected a 2xx status, received ${response.status}`);
      const uri = URL.createObjectURL(await response.blob());
      urisByName.set(fileName, uri);
      return uri;
    },
    deleteDownload: async (fileName) => URL.revokeObjectURL(urisByName.get(fileName) ?? ""),
  };
}
