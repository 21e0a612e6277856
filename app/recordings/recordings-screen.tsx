import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useState } from "react";

import { SectionTitle } from "@/components/ui/card";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useIdentifyCaller } from "@/hooks/use-caller";
import { useStopPlaybackOnBlur } from "@/hooks/use-playback";
import { formatSize } from "@/lib/recordings/format-size";
import { useRecordings } from "@/lib/recordings/queries";
import type { Recording } from "@/lib/recordings/tables";
import { formatCount, joinDetails } from "@/lib/text/format";

import { RecordingRow } from "./recording-row";
import { SearchResults } from "./search-results";

function describeStorage(recordings: Recording[]): string {
  const sizeBytes = recordings.reduce((total, recording) => total + recording.sizeBytes, 0);
  return joinDetails(formatCount(recordings.length, "recording"), `${formatSize(sizeBytes)} used`);
}

function RecordingList({ recordings }: { recordings: Recording[] }) {
  const identifyParty = useIdentifyCaller();
  const [query, setQuery] = useState("");
  return (
    <>
      <SearchField label="Search recordings" value={query} onChange={setQuery} />
      {query.trim() ? (
        <SearchResults recordings={recordings} query={query.trim()} onClear={() => setQuery("")} />
      ) : (
        <FlashList
          data={recordings}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={<SectionTitle title={describeStorage(recordings)} />}
          renderItem={({ item }) => <RecordingRow recording={item} caller={identifyParty(item)} />}
        />
      )}
    </>
  );
}

export function RecordingsScreen() {
  const navigation = useNavigation();
  const { data: recordings, error, refetch } = useRecordings();
  const openSettings = () => navigation.navigate("Settings");
  useStopPlaybackOnBlur();

  function renderContent() {
    if (!recordings) return error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />;
    if (recordings.length > 0) return <RecordingList recordings={recordings} />;
    return (
      <EmptyState
        icon="graphic-eq"
        title="No recordings yet"
        message="Tap Record during a call, or let Ringwell record every call."
        action={{ label: "Open Settings", onPress: openSettings }}
      />
    );
  }

  return (
    <Screen
      title="Recordings"
      actions={<IconButton icon="tune" label="Recording settings" onPress={openSettings} />}
    >
      {renderContent()}
    </Screen>
  );
}
