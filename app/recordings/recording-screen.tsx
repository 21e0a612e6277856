import { View } from "react-native";

import type { RouteProps } from "@/app/navigation/area";
import { Badge } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useIdentifyCaller } from "@/hooks/use-caller";
import { useStopPlaybackOnBlur } from "@/hooks/use-playback";
import type { Caller } from "@/lib/callers/caller";
import { useHasAudio, usePlayableRecording, useRecording, useSegments } from "@/lib/recordings/queries";
import type { Recording } from "@/lib/recordings/tables";
import { useRuntime } from "@/lib/runtime/context";
import type { CaptureInterruption } from "@/lib/services/call-audio-capture";

import { RecordingPlayer } from "./recording-player";
import { TranscriptChat } from "./transcript-chat";
import { TranscriptRequest, TranscriptSkeleton } from "./transcript-request";
import { useDeleteRecording } from "./use-delete-recording";
import { useIsKeyboardVisible } from "./use-is-keyboard-visible";

const INTERRUPTION_MESSAGES: Record<CaptureInterruption, string> = {
  silenced: "Ended early: this phone cut off the call’s audio.",
  storageFull: "Ended early: your storage was full.",
  failed: "Ended early: the recording was interrupted.",
};

interface TranscriptProps {
  recording: Recording;
  caller: Caller;
  query: string;
}

function Transcript({ recording, caller, query }: TranscriptProps) {
  const audio = usePlayableRecording(recording);
  const { data: segments, error, refetch } = useSegments(recording.id);
  if (!segments) return error ? <ErrorState error={error} onRetry={refetch} /> : <TranscriptSkeleton />;
  if (segments.length === 0) {
    return (
      <EmptyState
        icon="voice-over-off"
        tone="muted"
        title="No speech found"
        message="No words could be made out in this recording."
      />
    );
  }
  return <TranscriptChat audio={audio} segments={segments} otherName={caller.title} initialQuery={query} />;
}

export function RecordingScreen({ route: { params }, navigation }: RouteProps<"Recording">) {
  const { library } = useRuntime().recordings;
  const { data: recording, error, refetch } = useRecording(params.recordingId);
  const hasAudio = useHasAudio(recording);
  const identifyParty = useIdentifyCaller();
  const deleteRecording = useDeleteRecording();
  const runAction = useAction();
  const isKeyboardVisible = useIsKeyboardVisible();
  useStopPlaybackOnBlur();

  if (!recording) {
    return (
      <Screen title="Recording">
        {recording === null ? (
          <EmptyState
            icon="delete-outline"
            tone="muted"
            title="Recording deleted"
            message="This recording is no longer on your phone."
            action={{ label: "All recordings", onPress: () => navigation.popTo("Recordings") }}
          />
        ) : error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <Skeleton>
            <SkeletonBlock className="mx-4 h-40 rounded-2xl" />
            <SkeletonBlock className="mx-5 mt-5 h-4 w-1/3" />
            <SkeletonBlock className="mx-4 mt-4 h-12" />
          </Skeleton>
        )}
      </Screen>
    );
  }

  const caller = identifyParty(recording);
  const handleDelete = () => deleteRecording(recording, navigation.goBack);
  const actions = (
    <>
      {hasAudio && (
        <IconButton
          icon="share"
          label="Share recording"
          onPress={() => runAction(library.shareRecording(recording))}
        />
      )}
      <IconButton icon="delete-outline" label="Delete recording" onPress={handleDelete} />
    </>
  );
  if (!hasAudio && recording.transcriptStatus !== "done") {
    return (
      <Screen title={caller.title}>
        <EmptyState
          icon="volume-off"
          tone="warning"
          title="The audio is missing"
          message="This recording’s audio is no longer on your phone."
          action={{ label: "Delete recording", onPress: handleDelete }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={caller.title} actions={actions}>
      {/* Above a keyboard, the player would leave no room for the matches. */}
      <View style={{ display: isKeyboardVisible ? "none" : "flex" }}>
        <RecordingPlayer recording={recording} />
        {recording.interruption && (
          <Banner
            icon="warning-amber"
            message={INTERRUPTION_MESSAGES[recording.interruption]}
            className="mt-2"
          />
        )}
        <View className="flex-row items-center gap-2 px-5 pb-2.5 pt-4">
          <Text role="heading" variant="label" className="font-semibold" maxFontSizeMultiplier={1.5}>
            Transcript
          </Text>
          <Badge label="Beta" />
        </View>
      </View>
      {recording.transcriptStatus === "done" ? (
        <Transcript recording={recording} caller={caller} query={params.query ?? ""} />
      ) : (
        <TranscriptRequest recording={recording} />
      )}
    </Screen>
  );
}
