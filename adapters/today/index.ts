import type { TodayServices } from "@/lib/services/today-services";

export function createTodayAdapters(): TodayServices {
  return {};
}
