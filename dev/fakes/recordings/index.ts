import type { RecordingsServices } from "@/lib/services/recordings-services";

export function createRecordingsFakes() {
  return {} satisfies RecordingsServices;
}
