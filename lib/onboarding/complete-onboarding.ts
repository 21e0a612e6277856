import type { Runtime } from "@/lib/runtime/runtime";

export async function completeOnboarding(_runtime: Runtime): Promise<void> {}
