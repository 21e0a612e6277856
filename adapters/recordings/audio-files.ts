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

function accessFile<Result>(file: File, mode: FileMode, access: (handle: FileHandle) => Result): Result {
  const handle = file.open(mode);
  try {
    return access(handle);
  } finally {
    handle.close();
  }
}

function readFromHandle(handle: FileHandle, offset: number, length: number): Uint8Array {
  const availableLength = Math.min(length, (handle.size ?? 0) - offset);
  if (availableLength <= 0) return new Uint8Array();
  handle.offset = offset;
  return handle.readBytes(availableLength);
}

export const audioFiles: AudioFileStore = {
  getUri,
  async getSizeBytes(uri) {
    const file = new File(uri);
    return file.exists ? file.size : 0;
  },
  async readBytes(uri, offset, length) {
    return accessFile(new File(uri), FileMode.ReadOnly, (handle) => readFromHandle(handle, offset, length));
  },
  async readRanges(uri, offsets, length) {
    return accessFile(new File(uri), FileMode.ReadOnly, (handle) =>
      offsets.map((offset) => readFromHandle(handle, offset, length)),
    );
  },
  async writeBytes(uri, offset, bytes) {
    const file = new File(uri);
    if (!file.exists) file.create();
    accessFile(file, FileMode.ReadWrite, (handle) => {
      handle.offset = offset;
      handle.writeBytes(bytes);
    });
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
