import type { Fakes } from "@/dev/fakes/fakes";

export function VideoSection(_props: { fakes: Fakes }) {
  return null;
}
