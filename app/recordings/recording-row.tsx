import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { PlayButton } from "@/components/audio/play-button";
import { CallerAvatar } from "@/components/caller-avatar";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import type { Caller } from "@/lib/callers/caller";
import { usePlayableRecording, useSegments } from "@/lib/recordings/queries";
import type { Recording } from "@/lib/recordings/tables";
import { formatDay, formatDayAndTime, formatDuration, joinDetails } from "@/lib/text/format";
import { createSnippet } from "@/lib/transcripts/search";

import { MarkedText } from "./marked-text";
import { useDeleteRecording } from "./use-delete-recording";

const DELETE_ACTIONS = [{ name: "delete", label: "Delete" }];

interface RecordingRowProps {
  recording: Recording;
  caller: Caller;
}

export function RecordingRow({ recording, caller }: RecordingRowProps) {
  const navigation = useNavigation();
  const audio = usePlayableRecording(recording);
  const deleteRecording = useDeleteRecording();
  const { id, direction, createdAt, durationSec, transcriptStatus } = recording;
  return (
    <ListRow
      leading={<CallerAvatar caller={caller} />}
      title={caller.title}
      titleSuffix={transcriptStatus === "done" && <Icon name="subtitles" size={16} color="muted" />}
      subtitlePrefix={
        <Icon name={direction === "in" ? "call-received" : "call-made"} size={14} color="muted" />
      }
      subtitle={joinDetails(formatDuration(durationSec), formatDayAndTime(createdAt))}
      action={
        <View className="px-3">
          <PlayButton audio={audio} subject={`recording with ${caller.title}`} size={40} isTinted />
        </View>
      }
      onPress={() => navigation.navigate("Recording", { recordingId: id })}
      onLongPress={() => deleteRecording(recording)}
      accessibilityActions={DELETE_ACTIONS}
      onAccessibilityAction={() => deleteRecording(recording)}
    />
  );
}

/** A recording whose transcript contains `query`, with the words around the first match. */
export function TranscriptMatchRow({ recording, caller, query }: RecordingRowProps & { query: string }) {
  const navigation = useNavigation();
  const { data: segments = [] } = useSegments(recording.id);
  const snippet = createSnippet(segments, query);
  return (
    <ListRow
      leading={<CallerAvatar caller={caller} />}
      title={caller.title}
      subtitle={snippet ? <MarkedText text={snippet.text} ranges={[snippet.range]} /> : " "}
      meta={formatDay(recording.createdAt)}
      onPress={() => navigation.navigate("Recording", { recordingId: recording.id, query })}
    />
  );
}
