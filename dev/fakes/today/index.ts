import type { TodayServices } from "@/lib/services/today-services";

export function createTodayFakes() {
  return {} satisfies TodayServices;
}
