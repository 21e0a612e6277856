import { FlashList } from "@shopify/flash-list";

import { SectionTitle } from "@/components/ui/card";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useIdentifyCaller } from "@/hooks/use-caller";
import { useTranscriptSearch } from "@/lib/recordings/queries";
import type { Recording } from "@/lib/recordings/tables";
import { formatCount } from "@/lib/text/format";
import { foldQuery, foldText } from "@/lib/transcripts/search";

import { RecordingRow, TranscriptMatchRow } from "./recording-row";

interface SearchResultsProps {
  recordings: Recording[];
  query: string;
  onClear(): void;
}

/** The recordings whose transcript, caller's name or number contains `query`. */
export function SearchResults({ recordings, query, onClear }: SearchResultsProps) {
  const identifyParty = useIdentifyCaller();
  const { data: matchingIds, error, refetch } = useTranscriptSearch(query);

  const recordingsByDialString = new Map(recordings.map((recording) => [recording.dialString, recording]));
  const searchTextsByDialString = new Map(
    [...recordingsByDialString].map(([dialString, recording]) => [
      dialString,
      foldText(`${identifyParty(recording).title}\n${dialString}`),
    ]),
  );

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!matchingIds) return <ListSkeleton rowCount={3} />;

  const foldedQuery = foldQuery(query);
  const results = recordings.filter(
    ({ id, dialString }) =>
      matchingIds.has(id) || searchTextsByDialString.get(dialString)?.includes(foldedQuery),
  );
  if (results.length === 0) {
    return (
      <EmptyState
        icon="search-off"
        tone="muted"
        title="No matches"
        message="Words are found only in recordings that have a transcript."
        action={{ label: "Show all recordings", onPress: onClear }}
      />
    );
  }
  return (
    <FlashList
      data={results}
      keyExtractor={({ id }) => id}
      getItemType={({ id }) => String(matchingIds.has(id))}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<SectionTitle title={formatCount(results.length, "recording")} />}
      renderItem={({ item }) =>
        matchingIds.has(item.id) ? (
          <TranscriptMatchRow recording={item} caller={identifyParty(item)} query={query} />
        ) : (
          <RecordingRow recording={item} caller={identifyParty(item)} />
        )
      }
    />
  );
}
