import { useState } from "react";

import type { CallGroup, RecentsItem } from "@/lib/call-log/grouping";

/** The selected rows. It stores entry IDs, because a row's key changes when the same caller calls again. */
export function useSelection(items: RecentsItem[]) {
  const [entryIds, setEntryIds] = useState<string[]>([]);
  const selectedGroups = items.filter(
    (item): item is CallGroup => item.type === "calls" && entryIds.some((id) => item.entryIds.includes(id)),
  );

  return {
    selectedGroups,
    clearSelection: () => setEntryIds([]),
    toggleGroup(group: CallGroup): void {
      setEntryIds((ids) => {
        const otherIds = ids.filter((id) => !group.entryIds.includes(id));
        return otherIds.length < ids.length ? otherIds : [...ids, group.entry.id];
      });
    },
  };
}
