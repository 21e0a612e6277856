import type { Core } from "@/lib/runtime/core";

export async function startRecordings(_core: Core) {
  return {};
}
