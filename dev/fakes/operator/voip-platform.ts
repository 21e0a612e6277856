import { createStore } from "zustand";

import { createEmitter } from "@/lib/services/subscription";
import type {
  SystemAudioState,
  SystemCall,
  SystemCallAction,
  SystemEndReason,
  VoipPlatform,
} from "@/lib/services/voip-platform";

const DEFAULT_AUDIO_STATE: SystemAudioState = { route: "earpiece", availableRoutes: ["earpiece", "speaker"] };

export function createFakeVoipPlatform() {
  const store = createStore(() => ({ calls: [] as SystemCall[], audioState: DEFAULT_AUDIO_STATE }));
  const actions = createEmitter<SystemCallAction>();
  const audioStates = createEmitter<SystemAudioState>();
  const endReasons: SystemEndReason[] = [];
  const silencedCallIds = new Set<string>();

  const getOtherCalls = (callId: string) => store.getState().calls.filter(({ id }) => id !== callId);

  /** Like the system, it reports after the command has returned. */
  async function simulateAudioState(changes: Partial<SystemAudioState>): Promise<void> {
    store.setState(({ audioState }) => ({ audioState: { ...audioState, ...changes } }));
    await Promise.resolve();
    audioStates.emit(store.getState().audioState);
  }

  const platform: VoipPlatform = {
    async reportCall(call) {
      const isFirstCall = store.getState().calls.length === 0;
      const tone = call.state === "ringing" && silencedCallIds.has(call.id) ? "silence" : call.tone;
      store.setState({ calls: [...getOtherCalls(call.id), { ...call, tone }] });
      if (isFirstCall) await simulateAudioState({});
    },
    async endCall(callId, reason) {
      endReasons.push(reason);
      const calls = getOtherCalls(callId);
      store.setState(calls.length > 0 ? { calls } : { calls, audioState: DEFAULT_AUDIO_STATE });
    },
    async silenceCall(callId) {
      silencedCallIds.add(callId);
      const call = store.getState().calls.find(({ id }) => id === callId);
      if (call) await platform.reportCall(call);
    },
    setAudioRoute: (route) => simulateAudioState({ route }),
    subscribeToActions: actions.subscribe,
    subscribeToAudioState: audioStates.subscribe,
  };
  return { ...platform, store, endReasons, simulateAction: actions.emit, simulateAudioState };
}
