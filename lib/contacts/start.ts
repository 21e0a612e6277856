import type { Core } from "@/lib/runtime/core";

export async function startContacts(_core: Core) {
  return {};
}
