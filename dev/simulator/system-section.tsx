import type { Fakes } from "@/dev/fakes/fakes";

export function SystemSection(_props: { fakes: Fakes }) {
  return null;
}
