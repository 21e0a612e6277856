import { useStore } from "zustand";

import type { Call } from "@/lib/calls/call";
import { isRecordingOn, type CallRecordingState } from "@/lib/recordings/recorder";
import { listRecordableCalls } from "@/lib/recordings/recording-rules";
import { useRuntime } from "@/lib/runtime/context";

/** A conference has the state of its participants. */
export function useCallRecordingState(call: Call): CallRecordingState | undefined {
  const { calls, recordings } = useRuntime();
  const allCalls = useStore(calls.store, (state) => state.calls);
  const statesByCallId = useStore(recordings.recorder.store, (state) => state.statesByCallId);
  const states = listRecordableCalls(call.id, allCalls).flatMap(({ id }) => statesByCallId[id] ?? []);
  return states.find(isRecordingOn) ?? states[0];
}
