import { copyFile, mkdir, open, rm } from "node:fs/promises";
import { dirname, join } from "node:path";

import type { MediaStore } from "./store";

export function createDirectoryStore(directory: string): MediaStore {
  /** The ID's first two characters name a subdirectory, which keeps each directory small. */
  function getFilePath(id: string): string {
    return join(directory, id.slice(0, 2), id);
  }

  return {
    async saveFile(id, sourcePath) {
      await mkdir(dirname(getFilePath(id)), { recursive: true, mode: 0o700 });
      await copyFile(sourcePath, getFilePath(id));
      // An acknowledged upload must survive a power failure, as its database row does.
      const file = await open(getFilePath(id), "r+");
      await file.sync().finally(() => file.close());
    },
    async readFile(id, range) {
      return (await open(getFilePath(id))).createReadStream(range);
    },
    async deleteFile(id) {
      await rm(getFilePath(id), { force: true });
    },
  };
}
