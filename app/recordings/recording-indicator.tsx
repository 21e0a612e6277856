import { View } from "react-native";
import { useStore } from "zustand";

import { CallPill } from "@/components/calls/call-pill";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import type { Call } from "@/lib/calls/call";
import { useRuntime } from "@/lib/runtime/context";
import type { CaptureInterruption } from "@/lib/services/call-audio-capture";
import { formatTimer } from "@/lib/text/format";

import { HandsetNotice } from "./handset-notice";
import { useCallRecordingState } from "./use-call-recording-state";

const INTERRUPTION_LABELS: Record<CaptureInterruption, string> = {
  silenced: "Not recording: no call audio",
  storageFull: "Not recording: storage is full",
  failed: "Recording stopped",
};

/** The app's own colours keep it equally visible on every call theme. */
function RecordingTimer({ startedAt }: { startedAt: number }) {
  const now = useNow(1_000);
  return (
    <View
      accessible
      aria-label="Recording this call"
      className="flex-row items-center gap-2 rounded-full bg-danger-tint px-3.5 py-1.5"
    >
      <View className="h-2 w-2 rounded-full bg-danger" />
      <Text
        variant="detail"
        color="danger"
        className="font-semibold"
        hasTabularDigits
        maxFontSizeMultiplier={1.3}
      >
        Recording {formatTimer((now - startedAt) / 1000)}
      </Text>
    </View>
  );
}

/** Shows that a capture runs, even one of a held call, or else why the recording of `call` ended. */
export function RecordingIndicator({ call }: { call: Call }) {
  const { recorder } = useRuntime().recordings;
  const recording = useStore(recorder.store, (state) => state.running?.recording);
  const state = useCallRecordingState(call);
  if (recording) return <RecordingTimer startedAt={recording.createdAt} />;
  if (state === undefined || state === "manual" || state === "auto") return null;
  return (
    <>
      <CallPill icon="warning-amber" label={INTERRUPTION_LABELS[state]} />
      <HandsetNotice />
    </>
  );
}
