import { createTodayAdapters } from "@/adapters/today";
import type { Fakes } from "@/dev/fakes/fakes";
import type { TodayServices } from "@/lib/services/today-services";

/** expo-image-manipulator, expo-audio and expo-video all run in a browser. */
export function createTodayStandIns(_fakes: Fakes): Partial<TodayServices> {
  return createTodayAdapters();
}
