import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { ImportErrorState, ImportProgress } from "@/components/file-import";
import { SectionTitle } from "@/components/ui/card";
import { Chip, ChipRow } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useAction } from "@/hooks/use-action";
import { loadImportPreview, readImportSource, type ImportSource } from "@/lib/block-list-files/load-preview";
import { useRuntime } from "@/lib/runtime/context";
import type { PickedFile } from "@/lib/services/files";

import { IMPORT_TITLE, ImportPreviewScreen } from "./import-preview-screen";

function ColumnPicker({ source, onChange }: { source: ImportSource; onChange(source: ImportSource): void }) {
  const { numberColumns } = source.table;
  if (numberColumns.length === 1) return null;
  return (
    <>
      <SectionTitle title="Column to import" />
      <ChipRow>
        {numberColumns.map(({ index, name }) => (
          <Chip
            key={index}
            label={name}
            isSelected={index === source.columnIndex}
            onPress={() => onChange({ ...source, columnIndex: index })}
          />
        ))}
      </ChipRow>
    </>
  );
}

export function BlockListImportScreen() {
  const runtime = useRuntime();
  const runAction = useAction();
  const [fraction, setFraction] = useState(0);
  const { data, error, isPending, mutate } = useMutation({
    async mutationFn(input: PickedFile | ImportSource) {
      setFraction(0);
      const source = "table" in input ? input : await readImportSource(input);
      return { source, preview: await loadImportPreview(runtime, source, setFraction) };
    },
  });
  const chooseFile = () => runAction(runtime.services.files.pickFile().then((file) => file && mutate(file)));

  if (data) {
    return (
      <ImportPreviewScreen
        fileName={data.source.fileName}
        preview={data.preview}
        columnPicker={<ColumnPicker source={data.source} onChange={mutate} />}
        onChooseFile={chooseFile}
      />
    );
  }
  return (
    <Screen title={IMPORT_TITLE}>
      {isPending && <ImportProgress title="Reading the file" fraction={fraction} />}
      {error && <ImportErrorState error={error} onChooseFile={chooseFile} />}
      {!isPending && !error && (
        <EmptyState
          icon="upload-file"
          title="Block a whole list"
          message="Choose a CSV or text file with one number in each row. You’ll see what’s in it before anything is blocked."
          action={{ label: "Choose a file", onPress: chooseFile }}
        />
      )}
    </Screen>
  );
}
