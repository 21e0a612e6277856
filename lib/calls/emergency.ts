import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";

/** Hands the call straight to the system, and suspends blocking. The system's dialer runs it, so it is never in the call list. */
export function placeEmergencyCall({ services, screeningSettings }: Core, dialString: string): Promise<void> {
  runInBackground(screeningSettings.save({ lastEmergencyCallAt: Date.now() }));
  return services.telephony.placeCall(dialString);
}
