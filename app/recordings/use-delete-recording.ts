import { useConfirm } from "@/components/ui/dialog";
import { useAction } from "@/hooks/use-action";
import type { Recording } from "@/lib/recordings/tables";
import { useRuntime } from "@/lib/runtime/context";

/** Returns a function that asks first, and calls `onConfirmed` just before the recording disappears. */
export function useDeleteRecording() {
  const { library, playback } = useRuntime().recordings;
  const confirm = useConfirm();
  const runAction = useAction();

  return async function deleteRecording(recording: Recording, onConfirmed?: () => void): Promise<void> {
    const isConfirmed = await confirm({
      title: "Delete this recording?",
      message: "The audio and its transcript are deleted for good. The call stays in Recents.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    playback.stopAudio();
    onConfirmed?.();
    runAction(library.deleteRecording(recording), { message: "Recording deleted" });
  };
}
