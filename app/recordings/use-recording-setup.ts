import { useConfirm } from "@/components/ui/dialog";
import { listMissingPermissions, type RecordingPermission } from "@/lib/recordings/recording-rules";
import { useRuntime } from "@/lib/runtime/context";

const PERMISSION_LABELS: Record<RecordingPermission, string> = {
  microphone: "the microphone",
  storage: "storage",
};

/** "Allow the microphone and storage to record calls" */
export function describeMissingPermissions(names: RecordingPermission[]): string {
  return `Allow ${names.map((name) => PERMISSION_LABELS[name]).join(" and ")} to record calls`;
}

/** The steps before recording is turned on. Each resolves to whether the user may continue. */
export function useRecordingSetup() {
  const { permissions, recordings } = useRuntime();
  const confirm = useConfirm();

  async function requestMissingPermissions(): Promise<boolean> {
    for (const name of listMissingPermissions(permissions.store.getState())) {
      if (!(await permissions.requestPermission(name))) return false;
    }
    return true;
  }

  async function explainConsentOnce(): Promise<boolean> {
    if (recordings.settings.getState().hasSeenConsentNotice) return true;
    const isConfirmed = await confirm({
      title: "Before you record",
      message:
        "In many places you need the other person’s consent to record a call. Ringwell doesn’t announce the recording, so tell them yourself.",
      confirmLabel: "I understand",
    });
    if (isConfirmed) await recordings.settings.save({ hasSeenConsentNotice: true });
    return isConfirmed;
  }

  return { requestMissingPermissions, explainConsentOnce };
}
