import { useStore } from "zustand";

import { useVoiceMessageAlerts } from "@/app/voice-messages/use-voice-message-alerts";
import { useRuntime } from "@/lib/runtime/context";

import { HandsetNotice } from "./handset-notice";

/** The alerts that can appear on any screen of the main root. During a call, the call screen shows the notice. */
export function RecordingAlerts() {
  const isInCall = useStore(useRuntime().calls.store, (state) => state.calls.length > 0);
  useVoiceMessageAlerts();
  return isInCall ? null : <HandsetNotice />;
}
