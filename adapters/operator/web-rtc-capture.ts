import type { CallAudioCapture } from "@/lib/services/call-audio-capture";
import { voipModule } from "@/modules/voip";

const subscriptionsByCallId = new Map<string, { remove(): void }>();

function removeSubscription(callId: string): void {
  subscriptionsByCallId.get(callId)?.remove();
  subscriptionsByCallId.delete(callId);
}

/** Records at WebRTC's audio device, so it needs no peer connection. */
export const webRtcCapture: CallAudioCapture = {
  async startCapture(callId, fileUri, onInterrupted) {
    removeSubscription(callId);
    const subscription = voipModule.addListener("onCaptureInterrupted", (event) => {
      if (event.callId !== callId) return;
      removeSubscription(callId);
      onInterrupted(event.interruption);
    });
    subscriptionsByCallId.set(callId, subscription);
    try {
      await voipModule.startCapture(callId, fileUri);
    } catch (error) {
      removeSubscription(callId);
      throw error;
    }
  },
  async stopCapture(callId) {
    removeSubscription(callId);
    await voipModule.stopCapture(callId);
  },
};
