import type { Fakes } from "@/dev/fakes/fakes";
import type { DirectoryServices } from "@/lib/services/directory-services";

export function createDirectoryStandIns(_fakes: Fakes): Partial<DirectoryServices> {
  return {};
}
