import type { Fakes } from "@/dev/fakes/fakes";
import type { TodayServices } from "@/lib/services/today-services";

export function createTodayStandIns(_fakes: Fakes): Partial<TodayServices> {
  return {};
}
