import type { OperatorServices } from "@/lib/services/operator-services";

export function createOperatorAdapters(): OperatorServices {
  return {};
}
