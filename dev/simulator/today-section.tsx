import type { Fakes } from "@/dev/fakes/fakes";

export function TodaySection(_props: { fakes: Fakes }) {
  return null;
}
