import type { Core } from "@/lib/runtime/core";
import type { PickedFile } from "@/lib/services/files";
import { ImportFileError, readImportFile } from "@/lib/text/import-file";

import { createImportPreview, MAX_FILE_SIZE_MB, type ImportPreview } from "./import-preview";
import { readNumberTable, type NumberTable } from "./table";

export interface ImportSource {
  fileName: string;
  table: NumberTable;
  columnIndex: number;
}

/** Reads `file`, and selects its likeliest number column. */
export async function readImportSource(file: PickedFile): Promise<ImportSource> {
  const table = readNumberTable(await readImportFile(file, MAX_FILE_SIZE_MB));
  return { fileName: file.name, table, columnIndex: table.numberColumns[0].index };
}

/** Previews `source` against this phone's lists and contacts. */
export async function loadImportPreview(
  { services, lists, addressBook }: Core,
  { table, columnIndex }: ImportSource,
  onProgress: (fraction: number) => void,
): Promise<ImportPreview> {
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
    blocksFullNumbersOnly: services.capabilities.hasCallDirectory,
    isContact: (number: string) => findContact(number) !== undefined,
  };
  return createImportPreview(table, columnIndex, context, onProgress);
}
