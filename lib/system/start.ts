import type { Core } from "@/lib/runtime/core";

export async function startSystem(_core: Core) {
  return {};
}
