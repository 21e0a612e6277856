import type { BackgroundRefresh } from "@/lib/services/background-refresh";

export function createFakeBackgroundRefresh() {
  let scheduledTask: (() => Promise<void>) | undefined;
  const service: BackgroundRefresh = { scheduleTask: async (task) => void (scheduledTask = task) };
  return { ...service, simulateRun: async () => scheduledTask?.() };
}
