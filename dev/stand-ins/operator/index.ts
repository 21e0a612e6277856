import type { Fakes } from "@/dev/fakes/fakes";
import type { OperatorServices } from "@/lib/services/operator-services";

export function createOperatorStandIns(_fakes: Fakes): Partial<OperatorServices> {
  return {};
}
