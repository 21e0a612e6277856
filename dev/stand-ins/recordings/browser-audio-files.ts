import pLimit from "p-limit";

import type { AudioFileStore } from "@/lib/services/audio-files";

const URI_SCHEME = "opfs:";

/** A `File` becomes unreadable once its content is rewritten, so operations run one at a time. */
const enqueue = pLimit(1);

async function locateFile(uri: string) {
  const [directoryName = "", fileName = ""] = uri.slice(URI_SCHEME.length).split("/");
  const root = await navigator.storage.getDirectory();
  return { directory: await root.getDirectoryHandle(directoryName, { create: true }), fileName };
}

function ignoreMissingFile(error: DOMException): null {
  if (error.name !== "NotFoundError") throw error;
  return null;
}

async function openFile(uri: string): Promise<Blob> {
  const { directory, fileName } = await locateFile(uri);
  const handle = await directory.getFileHandle(fileName).catch(ignoreMissingFile);
  return handle ? handle.getFile() : new Blob();
}

/** Also reads the `blob:` and `data:` URIs that other stand-ins create. */
export async function readBlob(uri: string): Promise<Blob> {
  return uri.startsWith(URI_SCHEME) ? enqueue(() => openFile(uri)) : (await fetch(uri)).blob();
}

/** Keeps audio in the browser's origin private file system, which outlasts a reload as the database does. */
export const browserAudioFiles: AudioFileStore = {
  getUri: (directory, fileName) => `${URI_SCHEME}${directory}/${fileName}`,
  getSizeBytes: async (uri) => (await readBlob(uri)).size,
  readBytes: async (uri, offset, length) =>
    new Uint8Array(await (await readBlob(uri)).slice(offset, offset + length).arrayBuffer()),
  async readRanges(uri, offsets, length) {
    const file = await readBlob(uri);
    const slices = offsets.map((offset) => file.slice(offset, offset + length));
    const content = await new Blob(slices).arrayBuffer();
    let endOffset = 0;
    return slices.map(({ size }) => {
      endOffset += size;
      return new Uint8Array(content, endOffset - size, size);
    });
  },
  writeBytes: (uri, offset, bytes) =>
    enqueue(async () => {
      const { directory, fileName } = await locateFile(uri);
      const handle = await directory.getFileHandle(fileName, { create: true });
      const output = await handle.createWritable({ keepExistingData: true });
      await output.write({ type: "write", position: offset, data: bytes.slice() });
      await output.close();
    }),
  deleteFile: (uri) =>
    enqueue(async () => {
      const { directory, fileName } = await locateFile(uri);
      await directory.removeEntry(fileName).catch(ignoreMissingFile);
    }),
  deleteTemporaryFiles: () =>
    enqueue(async () => {
      const root = await navigator.storage.getDirectory();
      await root.removeEntry("temporary", { recursive: true }).catch(ignoreMissingFile);
    }),
  copyForSharing: async (uri) => URL.createObjectURL(await readBlob(uri)),
};
