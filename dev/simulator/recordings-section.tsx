import type { Fakes } from "@/dev/fakes/fakes";

export function RecordingsSection(_props: { fakes: Fakes }) {
  return null;
}
