import type { DirectoryServices } from "@/lib/services/directory-services";

export function createDirectoryAdapters(): DirectoryServices {
  return {};
}
