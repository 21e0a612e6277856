import type { Core } from "@/lib/runtime/core";

export async function startVideo(_core: Core) {
  return {};
}
