import type { Core } from "@/lib/runtime/core";

export async function startToday(_core: Core) {
  return {};
}
