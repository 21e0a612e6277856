import type { ThemeFileStore } from "@/lib/services/theme-files";

export function createFakeThemeFiles(): ThemeFileStore {
  const urisByName: Record<string, string> = {};
  return {
    listFiles: async () => ({ ...urisByName }),
    writeFile: async (name) => (urisByName[name] = `file:///themes/${name}`),
    deleteFile: async (name) => void delete urisByName[name],
    // The fake picker and image editor write no files.
    deleteTemporaryFile: async () => {},
  };
}
