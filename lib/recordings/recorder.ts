import pLimit from "p-limit";
import { createStore } from "zustand";

import type { Call, TransportName } from "@/lib/calls/call";
import type { CallChange } from "@/lib/calls/call-manager";
import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";
import type { CallAudioCapture, CaptureInterruption } from "@/lib/services/call-audio-capture";

import type { Library } from "./library";
import {
  hasEmergencyCall,
  listMissingPermissions,
  listRecordableCalls,
  selectCallToCapture,
} from "./recording-rules";
import type { RecordingSettings } from "./settings";
import type { Recording } from "./tables";

/** Recording is on for a call, or it ended early for the given reason. */
export type CallRecordingState = "manual" | "auto" | CaptureInterruption;

interface RunningCapture {
  call: Call;
  recording: Recording;
  capture: CallAudioCapture;
}

interface RecorderState {
  statesByCallId: Partial<Record<string, CallRecordingState>>;
  running: RunningCapture | null;
}

export function isRecordingOn(state: CallRecordingState | undefined): boolean {
  return state === "manual" || state === "auto";
}

/** Captures at most one call at a time, whatever its transport. */
export function startRecorder(core: Core, library: Library, settings: RecordingSettings) {
  const { calls, permissions } = core;
  const store = createStore<RecorderState>(() => ({ statesByCallId: {}, running: null }));
  const captures = new Map<TransportName, CallAudioCapture>();
  const enqueue = pLimit(1);

  const getState = (callId: string) => store.getState().statesByCallId[callId];

  function setCallState(callId: string, state: CallRecordingState | undefined): void {
    const { [callId]: _previousState, ...otherStates } = store.getState().statesByCallId;
    store.setState({ statesByCallId: state ? { ...otherStates, [callId]: state } : otherStates });
  }

  function canRecord(call: Call): boolean {
    return (
      call.connectedAt !== null &&
      captures.has(call.transport) &&
      !hasEmergencyCall(calls.store.getState().calls) &&
      listMissingPermissions(permissions.store.getState()).length === 0
    );
  }

  async function finishCapture(
    { call, recording, capture }: RunningCapture,
    interruption: CaptureInterruption | null,
  ) {
    store.setState({ running: null });
    if (interruption && getState(call.id)) setCallState(call.id, interruption);
    // The samples that reached the file are kept, also when the capture fails to close it.
    const finalInterruption = await capture.stopCapture(call.id).then(
      () => interruption,
      () => interruption ?? "failed",
    );
    const outcome = await library.finishRecording(recording, finalInterruption);
    if (call.transport === "cellular" && outcome !== "empty") {
      await settings.save({ isHandsetUnsupported: outcome === "silent" || interruption === "silenced" });
    }
  }

  async function beginCapture(call: Call, capture: CallAudioCapture): Promise<void> {
    const recording = await library.beginRecording(call, getState(call.id) === "auto");
    const running = { call, recording, capture };
    const handleInterruption = (interruption: CaptureInterruption) =>
      runInBackground(
        enqueue(() =>
          store.getState().running === running ? finishCapture(running, interruption) : undefined,
        ),
      );
    try {
      await capture.startCapture(call.id, library.getFileUri(recording), handleInterruption);
    } catch (error) {
      await library.deleteRecording(recording);
      throw error;
    }
    store.setState({ running });
  }

  async function updateCapture(): Promise<void> {
    const { running } = store.getState();
    const call = selectCallToCapture(
      calls.store.getState().calls,
      ({ id }) => isRecordingOn(getState(id)),
      running?.call.id ?? null,
    );
    if (call?.id === running?.call.id) return;
    if (running) {
      scheduleUpdate();
      return finishCapture(running, null);
    }
    const capture = call && captures.get(call.transport);
    if (!capture) return;
    await beginCapture(call, capture).catch((error: unknown) => {
      setCallState(call.id, "failed");
      throw error;
    });
  }

  function scheduleUpdate(): void {
    runInBackground(enqueue(updateCapture));
  }

  function handleCallChange({ call, previous }: CallChange): void {
    const hasJustConnected = call.connectedAt !== null && !previous?.connectedAt;
    const startsAutomatically = hasJustConnected && !call.isConference && settings.getState().autoRecord;
    if (startsAutomatically && canRecord(call)) setCallState(call.id, "auto");
    if (call.state === "ended") setCallState(call.id, undefined);
    scheduleUpdate();
  }

  runInBackground(enqueue(library.recoverRecordings));
  core.addCleanup(calls.onCallChange(handleCallChange));

  return {
    store,
    registerCapture: (transport: TransportName, capture: CallAudioCapture) =>
      void captures.set(transport, capture),

    /** Does nothing if the call has ended. */
    startRecording(callId: string): void {
      for (const call of listRecordableCalls(callId, calls.store.getState().calls)) {
        setCallState(call.id, canRecord(call) ? "manual" : "failed");
      }
      scheduleUpdate();
    },

    stopRecording(callId: string): void {
      for (const { id } of listRecordableCalls(callId, calls.store.getState().calls))
        setCallState(id, undefined);
      scheduleUpdate();
    },
  };
}
