import { useStore } from "zustand";

import { IconButton } from "@/components/ui/icon-button";
import { useAction } from "@/hooks/use-action";
import { formatBlockList } from "@/lib/block-list-files/format-block-list";
import { useRuntime } from "@/lib/runtime/context";

/** Hands the blocked numbers and prefixes to the system's share sheet as a CSV file. */
export function ExportButton() {
  const { lists, services } = useRuntime();
  const { blockedNumbers, blockedPrefixes } = useStore(lists.store);
  const runAction = useAction();

  function exportList() {
    const text = formatBlockList(blockedNumbers, blockedPrefixes);
    runAction(services.files.shareText({ name: "block-list.csv", mimeType: "text/csv", text }));
  }

  return (
    <IconButton
      icon="share"
      label="Export block list"
      isDisabled={blockedNumbers.size + blockedPrefixes.size === 0}
      onPress={exportList}
    />
  );
}
