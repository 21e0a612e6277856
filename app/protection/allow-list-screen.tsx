import { useState } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

import { AddEntrySheet } from "./add-entry-sheet";
import { EntryList } from "./entry-list";

export function AllowListScreen() {
  const [isAdding, setIsAdding] = useState(false);
  const emptyState = (
    <EmptyState
      icon="verified-user"
      tone="success"
      title="No allowed numbers"
      message="Numbers here always ring, with no warning. Your contacts already do."
    />
  );
  return (
    <Screen
      title="Allowed numbers"
      footer={<Button label="Allow a number" icon="add" onPress={() => setIsAdding(true)} />}
    >
      <EntryList list="allowedNumbers" emptyState={emptyState} />
      {isAdding && <AddEntrySheet list="allowedNumbers" onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
