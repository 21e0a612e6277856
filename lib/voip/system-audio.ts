import type { Call } from "@/lib/calls/call";
import { runInBackground } from "@/lib/runtime/background";
import type { CallTransport } from "@/lib/services/call-transport";
import type { SystemAudioState, VoipPlatform } from "@/lib/services/voip-platform";

/**
 * Gives the system a transport's audio: calls show the route that the system reports, and route and silence
 * commands go to it. A call that `transport` reports on the speaker moves there once, unless a headset is in use.
 */
export function withSystemAudio(
  transport: Omit<CallTransport, "silenceCall" | "setAudioRoute">,
  platform: VoipPlatform,
): CallTransport {
  const routedCallIds = new Set<string>();

  function applyInitialRoute(call: Call, audioState: SystemAudioState): void {
    if (call.state === "ringing" || routedCallIds.has(call.id)) return;
    routedCallIds.add(call.id);
    if (call.audioRoute === "speaker" && audioState.route === "earpiece") {
      runInBackground(platform.setAudioRoute("speaker"));
    }
  }

  return {
    ...transport,
    silenceCall: (callId) => platform.silenceCall(callId),
    setAudioRoute: (_callId, route) => platform.setAudioRoute(route),
    subscribe(listener) {
      const callsInProgress = new Map<string, Call>();
      let audioState: SystemAudioState | null = null;

      function reportCall(call: Call): void {
        if (!audioState || call.state === "ended") return listener(call);
        applyInitialRoute(call, audioState);
        listener({ ...call, audioRoute: audioState.route, availableAudioRoutes: audioState.availableRoutes });
      }

      const unsubscribeFromAudio = platform.subscribeToAudioState((state) => {
        audioState = state;
        callsInProgress.forEach(reportCall);
      });
      const unsubscribeFromCalls = transport.subscribe((call) => {
        // The state of an earlier call says nothing about this one.
        if (callsInProgress.size === 0) audioState = null;
        if (call.state === "ended") {
          callsInProgress.delete(call.id);
          routedCallIds.delete(call.id);
        } else callsInProgress.set(call.id, call);
        reportCall(call);
      });
      return () => {
        unsubscribeFromAudio();
        unsubscribeFromCalls();
      };
    },
  };
}
