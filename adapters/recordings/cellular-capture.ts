import type { CallAudioCapture, CaptureInterruption } from "@/lib/services/call-audio-capture";
import { callRecorderModule } from "@/modules/call-recorder";

export function createCellularCapture(): CallAudioCapture | null {
  const recorder = callRecorderModule;
  if (!recorder) return null;

  const listenersByCallId = new Map<string, (interruption: CaptureInterruption) => void>();
  recorder.addListener("onInterrupted", ({ callId, interruption }) =>
    listenersByCallId.get(callId)?.(interruption),
  );

  return {
    startCapture(callId, fileUri, onInterrupted) {
      listenersByCallId.set(callId, onInterrupted);
      return recorder.startCapture(callId, fileUri);
    },
    stopCapture(callId) {
      listenersByCallId.delete(callId);
      return recorder.stopCapture(callId);
    },
  };
}
