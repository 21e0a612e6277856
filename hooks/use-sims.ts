import { useQuery } from "@tanstack/react-query";

import { useRuntime } from "@/lib/runtime/context";
import type { Sim } from "@/lib/services/telephony";

const NO_SIMS: Sim[] = [];

/** The SIMs to choose between, which is none on a phone with one SIM. */
export function useSims(): Sim[] {
  const { telephony } = useRuntime().services;
  const { data } = useQuery({ queryKey: ["sims"], queryFn: () => telephony.getSims() });
  return data && data.length > 1 ? data : NO_SIMS;
}

/** A removed SIM has no label. */
export function getSimLabel(sims: Sim[], simId: string | null): string | undefined {
  return sims.find((sim) => sim.id === simId)?.label;
}
