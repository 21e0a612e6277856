import type { Fakes } from "@/dev/fakes/fakes";

export function ContactsSection(_props: { fakes: Fakes }) {
  return null;
}
