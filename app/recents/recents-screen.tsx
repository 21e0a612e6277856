import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { VerificationReminder } from "@/app/operator/verification-reminder";
import { TabScreen } from "@/components/tab-screen";
import { Chip, ChipRow } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useNow } from "@/hooks/use-now";
import { groupEntries, type CallGroup } from "@/lib/call-log/grouping";
import { useRecents, type RecentsFilter } from "@/lib/call-log/queries";
import { runInBackground } from "@/lib/runtime/background";
import { useRuntime } from "@/lib/runtime/context";

import { RecentsEmptyState } from "./recents-empty-state";
import { SearchHeader, SelectionHeader, VoiceMessagesButton } from "./recents-headers";
import { RecentsList } from "./recents-list";
import { StoppedCallsCard } from "./stopped-calls-card";
import { useRowActions } from "./use-row-actions";
import { useSelection } from "./use-selection";

const DAY_CHECK_INTERVAL_MS = 60_000;

const FILTERS: { filter: RecentsFilter; label: string }[] = [
  { filter: "all", label: "All" },
  { filter: "missed", label: "Missed" },
  { filter: "recorded", label: "Recorded" },
];

export function RecentsScreen() {
  const { system } = useRuntime();
  const isFocused = useIsFocused();
  const [filter, setFilter] = useState<RecentsFilter>("all");
  const [searchInput, setSearchInput] = useState<string | null>(null);
  const { openDetail, callBack, deleteGroups } = useRowActions();
  const now = useNow(DAY_CHECK_INTERVAL_MS);

  const searchText = searchInput?.trim() ?? "";
  const recents = useRecents(filter, searchText);
  const items = groupEntries(recents.data?.pages.flat() ?? []);
  const { selectedGroups, toggleGroup, clearSelection } = useSelection(items);
  const showsWholeLog = filter === "all" && searchInput === null;

  useEffect(() => {
    if (isFocused) runInBackground(system.clearMissedCalls());
  }, [isFocused, system]);

  function deleteAndDeselect(groups: CallGroup[]) {
    deleteGroups(groups);
    clearSelection();
  }

  function showCalls(nextFilter: RecentsFilter, nextSearchInput: string | null) {
    setFilter(nextFilter);
    setSearchInput(nextSearchInput);
    clearSelection();
  }

  function renderHeader() {
    if (selectedGroups.length > 0) {
      return (
        <SelectionHeader
          selectedCount={selectedGroups.length}
          onDelete={() => deleteAndDeselect(selectedGroups)}
          onClose={clearSelection}
        />
      );
    }
    if (searchInput !== null)
      return (
        <SearchHeader text={searchInput} onChange={setSearchInput} onClose={() => setSearchInput(null)} />
      );
    return undefined;
  }

  function renderContent() {
    // While a filter loads, the data is the previous filter's, whose being empty says nothing about this one.
    const isFilterLoading = recents.isPlaceholderData && items.length === 0 && !searchText;
    if (recents.isPending || isFilterLoading) return <ListSkeleton />;
    if (recents.isLoadingError)
      return (
        <EmptyState
          icon="error-outline"
          tone="warning"
          title="Recents didn’t load"
          message="Your call history couldn’t be read."
          action={{ label: "Try again", onPress: () => recents.refetch() }}
        />
      );
    if (items.length === 0)
      return (
        <>
          {showsWholeLog && <VerificationReminder />}
          <RecentsEmptyState
            filter={filter}
            searchText={searchText}
            onShowAll={() => showCalls("all", null)}
          />
        </>
      );
    const summary = (
      <>
        <VerificationReminder />
        <StoppedCallsCard />
      </>
    );
    return (
      <RecentsList
        key={filter}
        items={items}
        selectedGroups={selectedGroups}
        now={now}
        header={showsWholeLog ? summary : null}
        onEndReached={() => recents.fetchNextPage({ cancelRefetch: false })}
        onOpen={openDetail}
        onCall={callBack}
        onSelect={toggleGroup}
        onDelete={(group) => deleteAndDeselect([group])}
      />
    );
  }

  const actions = (
    <>
      <VoiceMessagesButton />
      <IconButton icon="search" label="Search calls" onPress={() => setSearchInput("")} />
    </>
  );
  return (
    <TabScreen title="Recents" actions={actions} header={renderHeader()}>
      <ChipRow>
        {FILTERS.map((option) => (
          <Chip
            key={option.filter}
            label={option.label}
            isSelected={filter === option.filter}
            onPress={() => showCalls(option.filter, searchInput)}
          />
        ))}
      </ChipRow>
      {renderContent()}
    </TabScreen>
  );
}
