import { Directory, File, Paths } from "expo-file-system";

import type { ThemeFileStore } from "@/lib/services/theme-files";

export function createThemeFiles(): ThemeFileStore {
  const directory = new Directory(Paths.document, "themes");
  directory.create({ idempotent: true });

  return {
    listFiles: async () => Object.fromEntries(directory.list().map(({ name, uri }) => [name, uri])),
    async writeFile(name, bytes) {
      const partialFile = new File(directory, `${name}.partial`);
      const file = new File(directory, name);
      partialFile.write(bytes);
      await partialFile.move(file, { overwrite: true });
      return file.uri;
    },
    deleteFile: async (name) => new File(directory, name).delete(),
    deleteTemporaryFile: async (uri) => new File(uri).delete(),
  };
}
