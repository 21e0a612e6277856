import { useStore } from "zustand";

import { CallButton } from "@/components/calls/call-button";
import { useConfirm } from "@/components/ui/dialog";
import { useAction } from "@/hooks/use-action";
import type { Call } from "@/lib/calls/call";
import { isRecordingOn } from "@/lib/recordings/recorder";
import { hasEmergencyCall, listMissingPermissions } from "@/lib/recordings/recording-rules";
import { useRuntime } from "@/lib/runtime/context";

import { useCallRecordingState } from "./use-call-recording-state";
import { describeMissingPermissions, useRecordingSetup } from "./use-recording-setup";

interface RecordButtonProps {
  call: Call;
  size?: number;
  hidesLabel?: boolean;
}

export function RecordButton({ call, ...layout }: RecordButtonProps) {
  const { calls, permissions, recordings } = useRuntime();
  const confirm = useConfirm();
  const runAction = useAction();
  const { requestMissingPermissions, explainConsentOnce } = useRecordingSetup();
  const isOn = isRecordingOn(useCallRecordingState(call));
  const isEmergency = useStore(calls.store, (state) => hasEmergencyCall(state.calls));
  const missingPermissions = listMissingPermissions(useStore(permissions.store));

  async function explainPermissions(): Promise<boolean> {
    const message = `${describeMissingPermissions(missingPermissions)}.`;
    const isConfirmed = await confirm({
      title: "Permission needed",
      message,
      confirmLabel: "Allow",
      cancelLabel: "Not now",
    });
    return isConfirmed && requestMissingPermissions();
  }

  async function startRecording(): Promise<void> {
    if (missingPermissions.length > 0 && !(await explainPermissions())) return;
    if (await explainConsentOnce()) recordings.recorder.startRecording(call.id);
  }

  return (
    <CallButton
      {...layout}
      icon="fiber-manual-record"
      label="Record"
      isOn={isOn}
      isDisabled={isEmergency || call.connectedAt === null || call.state === "ended"}
      isDimmed={missingPermissions.length > 0}
      onPress={() => (isOn ? recordings.recorder.stopRecording(call.id) : runAction(startRecording()))}
    />
  );
}
