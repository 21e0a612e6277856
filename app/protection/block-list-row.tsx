import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";

import { CardRow } from "@/components/ui/card-row";
import { useRuntime } from "@/lib/runtime/context";
import { formatEntryCounts } from "@/lib/screening/entry-counts";

/** A row of a `CardSection` that opens the block list. */
export function BlockListRow() {
  const navigation = useNavigation();
  const { blockedNumbers, blockedPrefixes } = useStore(useRuntime().lists.store);
  return (
    <CardRow
      icon="block"
      tone="danger"
      title="Block list"
      subtitle={formatEntryCounts(blockedNumbers.size, blockedPrefixes.size) || "None yet"}
      onPress={() => navigation.navigate("BlockList")}
    />
  );
}
