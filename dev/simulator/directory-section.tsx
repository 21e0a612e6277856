import type { Fakes } from "@/dev/fakes/fakes";

export function DirectorySection(_props: { fakes: Fakes }) {
  return null;
}
