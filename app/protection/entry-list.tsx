import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { useStore } from "zustand";

import { CallerRow } from "@/components/caller-row";
import { Avatar } from "@/components/ui/avatar";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { SearchField } from "@/components/ui/search-field";
import { useAction } from "@/hooks/use-action";
import { useIdentifyCaller } from "@/hooks/use-caller";
import { useRuntime } from "@/lib/runtime/context";
import type { ListName } from "@/lib/screening/tables";

const MIN_SEARCHABLE_COUNT = 10;

const REMOVAL_TEXTS: Record<ListName, { verb: string; result: string }> = {
  blockedNumbers: { verb: "Unblock", result: "Unblocked" },
  blockedPrefixes: { verb: "Unblock", result: "Unblocked" },
  allowedNumbers: { verb: "Remove", result: "Removed" },
};

function EntryRow({ list, entry }: { list: ListName; entry: string }) {
  const { lists } = useRuntime();
  const navigation = useNavigation();
  const runAction = useAction();
  const caller = useIdentifyCaller()({ dialString: entry, presentation: "allowed" });
  const { verb, result } = REMOVAL_TEXTS[list];
  const isPrefix = list === "blockedPrefixes";

  function removeEntry() {
    const action = { label: "Undo", onPress: () => runAction(lists.addNumbers(list, [entry])) };
    runAction(lists.removeNumbers(list, [entry]), { message: result, action });
  }

  const action = (
    <IconButton
      icon="close"
      color="muted"
      label={`${verb} ${isPrefix ? entry : caller.title}`}
      onPress={removeEntry}
    />
  );
  if (isPrefix) {
    return (
      <ListRow
        leading={<Avatar icon="dialpad" tone="danger" />}
        title={`Starts with ${entry}`}
        action={action}
      />
    );
  }
  return (
    <CallerRow
      caller={caller}
      subtitle={caller.name && caller.formattedNumber}
      action={action}
      onPress={() => navigation.navigate("NumberDetail", { dialString: entry })}
    />
  );
}

/** The entries of one list, newest first. */
export function EntryList({ list, emptyState }: { list: ListName; emptyState: ReactNode }) {
  const entries = useStore(useRuntime().lists.store, (state) => state[list]);
  const [searchText, setSearchText] = useState("");
  const newestFirst = [...entries].reverse();
  // Entries have neither formatting nor the leading zero of a national number.
  const query = searchText.replace(/[\s().+-]/g, "").replace(/^0+/, "");
  const matches = query ? newestFirst.filter((entry) => entry.includes(query)) : newestFirst;

  if (entries.size === 0) return emptyState;
  return (
    <>
      {(entries.size >= MIN_SEARCHABLE_COUNT || searchText !== "") && (
        <SearchField
          label="Search by number"
          value={searchText}
          onChange={setSearchText}
          className="my-1.5"
        />
      )}
      {matches.length === 0 ? (
        <EmptyState icon="search-off" title="No matches" message="No number on this list has these digits." />
      ) : (
        <FlashList
          data={matches}
          keyExtractor={(entry) => entry}
          renderItem={({ item }) => <EntryRow list={list} entry={item} />}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </>
  );
}
