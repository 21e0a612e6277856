import type { SystemServices } from "@/lib/services/system-services";

export function createSystemAdapters(): SystemServices {
  throw new Error("The system adapters are not implemented");
}
