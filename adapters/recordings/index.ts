import type { RecordingsServices } from "@/lib/services/recordings-services";

export function createRecordingsAdapters(): RecordingsServices {
  return {};
}
