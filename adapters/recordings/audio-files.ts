import { Directory, File, FileMode, Paths, type FileHandle } from "expo-file-system";

import type { AudioDirectory, AudioFileStore } from "@/lib/services/audio-files";

function getDirectory(name: AudioDirectory): Directory {
  return name === "recordings"
    ? new Directory(Paths.document, "recordings")
    : new Directory(Paths.cache, "temporary-audio");
}

function getUri(directoryName: AudioDirectory, fileName: string): string {
  const directory = getDirectory(directoryName);
  directory.create({ idempotent: true });
  return new File(directory, fileName).uri;
}

function accessFileAt<Result>(
  file: File,
  mode: FileMode,
  offset: number,
  access: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    handle.offset = offset;
    return access(handle);
  } finally {
    handle.close();
  }
}

export const audioFiles: AudioFileStore = {
  getUri,
  async getSizeBytes(uri) {
    const file = new File(uri);
    return file.exists ? file.size : 0;
  },
  async readBytes(uri, offset, length) {
    const file = new File(uri);
    const availableLength = Math.min(length, file.size - offset);
    if (availableLength <= 0) return new Uint8Array();
    return accessFileAt(file, FileMode.ReadOnly, offset, (handle) => handle.readBytes(availableLength));
  },
  async writeBytes(uri, offset, bytes) {
    const file = new File(uri);
    if (!file.exists) file.create();
    accessFileAt(file, FileMode.ReadWrite, offset, (handle) => handle.writeBytes(bytes));
  },
  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  async deleteTemporaryFiles() {
    const directory = getDirectory("temporary");
    if (directory.exists) directory.delete();
  },
  async copyForSharing(uri, fileName) {
    const copy = new File(getUri("temporary", fileName));
    await new File(uri).copy(copy, { overwrite: true });
    return copy.uri;
  },
};
