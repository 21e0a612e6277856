import { View } from "react-native";
import { useStore } from "zustand";

import { UploadProgress } from "@/components/audio/upload-progress";
import { SignedOutState } from "@/components/signed-out-state";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ScreenScrollView } from "@/components/ui/screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useNetworkType } from "@/hooks/use-network-type";
import { useUser } from "@/hooks/use-user";
import { formatSize } from "@/lib/recordings/format-size";
import { useAreTranscriptsAvailable } from "@/lib/recordings/queries";
import type { Recording } from "@/lib/recordings/tables";
import { useRuntime } from "@/lib/runtime/context";

export function TranscriptSkeleton() {
  return (
    <Skeleton>
      <View className="gap-2 px-4">
        <SkeletonBlock className="h-16 w-3/4 rounded-2xl" />
        <SkeletonBlock className="h-12 w-3/5 self-end rounded-2xl" />
        <SkeletonBlock className="h-16 w-2/3 rounded-2xl" />
      </View>
    </Skeleton>
  );
}

function TranscriptProgress({ recording, onCancel }: { recording: Recording; onCancel(): void }) {
  const { store } = useRuntime().recordings.transcripts;
  const fraction = useStore(store, ({ upload }) =>
    upload?.recordingId === recording.id ? upload.fraction : null,
  );
  const waitingText =
    recording.transcriptRetryCount > 0
      ? "That didn’t work. Trying again…"
      : "Writing the transcript. You can leave this screen.";
  return (
    <ScreenScrollView>
      <View className="flex-row items-center gap-2 pb-3 pl-5 pr-2">
        <View className="flex-1 gap-2">
          <Text color="muted" aria-live="polite">
            {fraction === null ? waitingText : "Uploading the audio…"}
          </Text>
          {fraction !== null && <UploadProgress fraction={fraction} />}
        </View>
        <Button
          variant="plain"
          isCompact
          label="Cancel"
          accessibilityLabel="Cancel transcript"
          onPress={onCancel}
        />
      </View>
      <TranscriptSkeleton />
    </ScreenScrollView>
  );
}

/** The state of a transcript that does not exist yet, with the action that requests or cancels it. */
export function TranscriptRequest({ recording }: { recording: Recording }) {
  const { transcripts } = useRuntime().recordings;
  const runAction = useAction();
  const user = useUser();
  const isOffline = useNetworkType() === "none";
  const isAvailable = useAreTranscriptsAvailable();
  const requestTranscript = () => runAction(transcripts.requestTranscript(recording.id));
  const cancelTranscript = () => runAction(transcripts.cancelTranscript(recording));

  if (recording.transcriptRequesterId) {
    if (!isOffline) return <TranscriptProgress recording={recording} onCancel={cancelTranscript} />;
    return (
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title="Waiting for a connection"
        message="The transcript continues when you’re back online."
        action={{ label: "Cancel transcript", onPress: cancelTranscript }}
      />
    );
  }
  if (recording.transcriptFailure === "tooLong") {
    return (
      <EmptyState
        icon="hourglass-disabled"
        tone="muted"
        title="Too long for a transcript"
        message="You can still listen to this recording and share it."
      />
    );
  }
  if (!isAvailable) {
    return (
      <EmptyState
        icon="subtitles-off"
        tone="muted"
        title="Transcripts are unavailable"
        message="Your operator doesn’t offer them right now."
      />
    );
  }
  if (!user)
    return (
      <SignedOutState icon="subtitles" message="Sign in to read this call as a chat and search its words." />
    );
  if (recording.transcriptStatus === "failed") {
    return (
      <EmptyState
        icon="error-outline"
        tone="warning"
        title="The transcript failed"
        message="Your recording is safe on this phone."
        action={{ label: "Try again", onPress: requestTranscript }}
      />
    );
  }
  return (
    <EmptyState
      icon="subtitles"
      title="Read this call as a chat"
      message={`The audio (${formatSize(recording.sizeBytes)}) is uploaded to make the transcript, then deleted from the server.`}
      action={{ label: "Get transcript", onPress: requestTranscript }}
    />
  );
}
