import { useQuery } from "@tanstack/react-query";

import { useRuntime } from "@/lib/runtime/context";
import type { Sim } from "@/lib/services/telephony";

const NO_SIMS: Sim[] = [];

export function useSims(): Sim[] {
  const { telephony } = useRuntime().services;
  return useQuery({ queryKey: ["sims"], queryFn: () => telephony.getSims() }).data ?? NO_SIMS;
}

/** Names the SIM only on a phone that has several. A removed SIM has no label. */
export function getSimLabel(sims: Sim[], simId: string | null): string | undefined {
  return sims.length > 1 ? sims.find((sim) => sim.id === simId)?.label : undefined;
}
