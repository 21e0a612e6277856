import type { PickedFile } from "@/lib/services/files";

import { decodeText } from "./decode";

const BYTES_PER_MB = 1024 * 1024;

/** A file that cannot be imported at all. Users see `message`. */
export class ImportFileError extends Error {}

/** Refuses a file above `maxSizeMb` before reading it. */
export async function readImportFile(file: PickedFile, maxSizeMb: number): Promise<string> {
  if (file.size > maxSizeMb * BYTES_PER_MB) {
    throw new ImportFileError(`This file is larger than ${maxSizeMb} MB. Split it and import each part.`);
  }
  const text = decodeText(await file.readBytes());
  if (text.trim() === "") throw new ImportFileError("This file is empty.");
  return text;
}

export function getImportErrorMessage(error: unknown): string {
  return error instanceof ImportFileError ? error.message : "This file couldn’t be opened.";
}
