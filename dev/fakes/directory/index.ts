import type { DirectoryServices } from "@/lib/services/directory-services";

export function createDirectoryFakes(): DirectoryServices {
  return {
    maps: {
      NativeMap: null,
      tileBundle: null,
      buildDirectionsUrl: ({ lat, lon }, mode) => `geo:${lat},${lon}?mode=${mode}`,
    },
  };
}
