import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { ImportErrorState, ImportProgress } from "@/components/file-import";
import { SectionTitle } from "@/components/ui/card";
import { Chip, ChipRow } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { createImportPreview, MAX_FILE_SIZE_MB } from "@/lib/block-list-files/import-preview";
import { readNumberTable, type NumberTable } from "@/lib/block-list-files/table";
import { useRuntime } from "@/lib/runtime/context";
import { ImportFileError, readImportFile } from "@/lib/text/import-file";

import { IMPORT_TITLE, ImportPreviewScreen } from "./import-preview-screen";

interface ImportSource {
  fileName: string;
  table: NumberTable;
  columnIndex: number;
}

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
  const { services, lists, addressBook } = useRuntime();
  const [fraction, setFraction] = useState(0);

  async function pickSource(): Promise<ImportSource | null> {
    const file = await services.files.pickFile();
    if (!file) return null;
    const table = readNumberTable(await readImportFile(file, MAX_FILE_SIZE_MB));
    return { fileName: file.name, table, columnIndex: table.numberColumns[0].index };
  }

  /** Previews `knownSource`, or else a file that the user picks. */
  async function loadPreview(knownSource: ImportSource | null) {
    setFraction(0);
    const source = knownSource ?? (await pickSource());
    if (!source) return null;
    await addressBook.firstLoad;
    const { status, findContact } = addressBook.store.getState();
    if (status !== "ready") {
      throw new ImportFileError(
        "Your contacts didn’t load, so this list could block one of them. Try again later.",
      );
    }
    const context = {
      ...lists.store.getState(),
      homeRegion: services.config.homeRegion,
      isContact: (number: string) => findContact(number) !== undefined,
    };
    return {
      source,
      preview: await createImportPreview(source.table, source.columnIndex, context, setFraction),
    };
  }

  const { data, error, isPending, mutate } = useMutation({ mutationFn: loadPreview });
  const chooseFile = () => mutate(null);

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
          icon="playlist-add"
          title="Block a whole list"
          message="Choose a CSV or text file with one number in each row. You’ll see what’s in it before anything is blocked."
          action={{ label: "Choose a file", onPress: chooseFile }}
        />
      )}
    </Screen>
  );
}
