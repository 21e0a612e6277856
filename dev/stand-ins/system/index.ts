import type { Fakes } from "@/dev/fakes/fakes";
import type { SystemServices } from "@/lib/services/system-services";

export function createSystemStandIns(_fakes: Fakes): Partial<SystemServices> {
  return {};
}
