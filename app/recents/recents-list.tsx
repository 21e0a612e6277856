import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";

import { SwipeToDeleteList } from "@/components/swipe-to-delete";
import { SectionTitle } from "@/components/ui/card";
import { useIdentifyCaller } from "@/hooks/use-caller";
import { getSimLabel, useSims } from "@/hooks/use-sims";
import { getStoredReputation } from "@/lib/call-log/entry";
import type { CallGroup, RecentsItem } from "@/lib/call-log/grouping";
import { formatDay } from "@/lib/text/format";

import { RecentsRow, type RecentsRowHandlers } from "./recents-row";

interface RecentsListProps extends RecentsRowHandlers {
  items: RecentsItem[];
  selectedGroups: CallGroup[];
  /** The time that "Today" and "Yesterday" are relative to. */
  now: number;
  header: ReactElement | null;
  onEndReached(): void;
}

export function RecentsList({
  items,
  selectedGroups,
  now,
  header,
  onEndReached,
  ...handlers
}: RecentsListProps) {
  const identifyParty = useIdentifyCaller();
  const sims = useSims();

  function renderItem({ item }: { item: RecentsItem }) {
    if (item.type === "day") return <SectionTitle title={formatDay(item.time, now)} />;
    return (
      <RecentsRow
        group={item}
        caller={identifyParty(item.entry, getStoredReputation(item.entry))}
        simLabel={getSimLabel(sims, item.entry.simId)}
        isSelecting={selectedGroups.length > 0}
        isSelected={selectedGroups.includes(item)}
        {...handlers}
      />
    );
  }

  return (
    <SwipeToDeleteList>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        ListHeaderComponent={header}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // A new call must appear at the top, not above the visible rows.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </SwipeToDeleteList>
  );
}
