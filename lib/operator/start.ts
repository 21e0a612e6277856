import type { TransportName } from "@/lib/calls/call";
import type { Core } from "@/lib/runtime/core";

export async function startOperator(_core: Core) {
  return { selectTransport: async (_dialString: string): Promise<TransportName> => "cellular" };
}
