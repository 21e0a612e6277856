import type { Fakes } from "@/dev/fakes/fakes";

export function OperatorSection(_props: { fakes: Fakes }) {
  return null;
}
