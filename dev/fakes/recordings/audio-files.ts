import type { AudioFileStore } from "@/lib/services/audio-files";

export function createFakeAudioFiles() {
  const bytesByUri = new Map<string, Uint8Array>();
  const getBytes = (uri: string) => bytesByUri.get(uri) ?? new Uint8Array();
  const getUri: AudioFileStore["getUri"] = (directory, fileName) => `audio:${directory}/${fileName}`;

  const store: AudioFileStore = {
    getUri,
    getSizeBytes: async (uri) => getBytes(uri).length,
    readBytes: async (uri, offset, length) => getBytes(uri).slice(offset, offset + length),
    readRanges: (uri, offsets, length) =>
      Promise.all(offsets.map((offset) => store.readBytes(uri, offset, length))),
    async writeBytes(uri, offset, bytes) {
      const content = new Uint8Array(Math.max(getBytes(uri).length, offset + bytes.length));
      content.set(getBytes(uri));
      content.set(bytes, offset);
      bytesByUri.set(uri, content);
    },
    deleteFile: async (uri) => void bytesByUri.delete(uri),
    async deleteTemporaryFiles() {
      for (const uri of bytesByUri.keys())
        if (uri.startsWith(getUri("temporary", ""))) bytesByUri.delete(uri);
    },
    async copyForSharing(uri, fileName) {
      bytesByUri.set(getUri("temporary", fileName), getBytes(uri));
      return getUri("temporary", fileName);
    },
  };
  return { ...store, bytesByUri };
}
