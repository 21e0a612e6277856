import type { Core } from "@/lib/runtime/core";

export async function startDirectory(_core: Core) {
  return {};
}
