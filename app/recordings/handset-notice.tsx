import { useStore } from "zustand";

import { Dialog } from "@/components/ui/dialog";
import { runInBackground } from "@/lib/runtime/background";
import { useRuntime } from "@/lib/runtime/context";

/** Appears once, after the first capture that the handset silenced. */
export function HandsetNotice() {
  const { settings } = useRuntime().recordings;
  const isDue = useStore(settings, (state) => state.isHandsetUnsupported && !state.hasSeenHandsetNotice);
  if (!isDue) return null;
  return (
    <Dialog
      title="This phone can’t record calls"
      message="It gave Ringwell only silence. Recording works best on phones sold by your operator. You can still record Wi-Fi and video calls."
      confirmLabel="OK"
      cancelLabel={null}
      onAnswer={() => runInBackground(settings.save({ hasSeenHandsetNotice: true }))}
    />
  );
}
