import type { Fakes } from "@/dev/fakes/fakes";
import type { RecordingsServices } from "@/lib/services/recordings-services";

export function createRecordingsStandIns(_fakes: Fakes): Partial<RecordingsServices> {
  return {};
}
