import { useState } from "react";

import { ExportButton } from "@/app/block-list-files/export-button";
import type { RouteProps } from "@/app/navigation/area";
import { CallDirectoryBanner } from "@/app/system/call-directory-banner";
import { Button } from "@/components/ui/button";
import { Chip, ChipRow } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { useRuntime } from "@/lib/runtime/context";

import { AddEntrySheet } from "./add-entry-sheet";
import { EntryList } from "./entry-list";

const LIST_TEXTS = {
  blockedNumbers: {
    chip: "Numbers",
    action: "Block a number",
    title: "No blocked numbers",
    message: "Calls from a blocked number are rejected without ringing.",
  },
  blockedPrefixes: {
    chip: "Prefixes",
    action: "Block a prefix",
    title: "No blocked prefixes",
    message: "Block a whole range, such as an area code or a country.",
  },
};

export function BlockListScreen({ navigation }: RouteProps<"BlockList">) {
  const { controlsCellularCalls } = useRuntime().services.capabilities;
  const [list, setList] = useState<keyof typeof LIST_TEXTS>("blockedNumbers");
  const [isAdding, setIsAdding] = useState(false);
  const { action, title, message } = LIST_TEXTS[list];

  const actions = (
    <>
      <IconButton
        icon="upload-file"
        label="Import block list"
        onPress={() => navigation.navigate("BlockListImport")}
      />
      <ExportButton />
    </>
  );
  return (
    <Screen
      title="Block list"
      actions={actions}
      footer={<Button label={action} icon="add" onPress={() => setIsAdding(true)} />}
    >
      <CallDirectoryBanner />
      {controlsCellularCalls && (
        <ChipRow>
          {(["blockedNumbers", "blockedPrefixes"] as const).map((name) => (
            <Chip
              key={name}
              label={LIST_TEXTS[name].chip}
              isSelected={name === list}
              onPress={() => setList(name)}
            />
          ))}
        </ChipRow>
      )}
      <EntryList
        key={list}
        list={list}
        emptyState={<EmptyState icon="block" tone="danger" title={title} message={message} />}
      />
      {isAdding && <AddEntrySheet list={list} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
