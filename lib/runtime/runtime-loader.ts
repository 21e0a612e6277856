import type { Services } from "@/lib/services/services";

import { startRuntime, type Runtime } from "./runtime";

/** Returns a function that starts the runtime once. After a failed start, the next call tries again. */
export function createRuntimeLoader(services: Services): () => Promise<Runtime> {
  let runtime: Promise<Runtime> | null = null;
  return function getRuntime() {
    runtime ??= startRuntime(services).catch((error: unknown) => {
      runtime = null;
      throw error;
    });
    return runtime;
  };
}
