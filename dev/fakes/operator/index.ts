import type { OperatorServices } from "@/lib/services/operator-services";

export function createOperatorFakes() {
  return {} satisfies OperatorServices;
}
