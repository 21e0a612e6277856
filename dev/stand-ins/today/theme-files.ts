import type { ThemeFileStore } from "@/lib/services/theme-files";

const CACHE_NAME = "themes";

/** Keeps the files in the browser's Cache Storage, so that they outlast a reload. */
export const browserThemeFiles: ThemeFileStore = {
  async listFiles() {
    const cache = await caches.open(CACHE_NAME);
    const urisByName: Record<string, string> = {};
    for (const request of await cache.keys()) {
      const blob = await (await cache.match(request))?.blob();
      if (blob) urisByName[new URL(request.url).pathname.slice(1)] = URL.createObjectURL(blob);
    }
    return urisByName;
  },
  async writeFile(name, bytes) {
    const blob = new Blob([new Uint8Array(bytes)], { type: "image/jpeg" });
    await (await caches.open(CACHE_NAME)).put(`/${name}`, new Response(blob));
    return URL.createObjectURL(blob);
  },
  async deleteFile(name) {
    await (await caches.open(CACHE_NAME)).delete(`/${name}`);
  },
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
};
