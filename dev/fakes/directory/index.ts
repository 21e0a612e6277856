import type { DirectoryServices } from "@/lib/services/directory-services";

export function createDirectoryFakes() {
  return {} satisfies DirectoryServices;
}
