import Papa from "papaparse";

import { PREFIX_WILDCARD } from "./number-cell";

/** A cell with a plus sign starts with an apostrophe, since a spreadsheet would run "+1415…" as a formula. */
export function formatBlockList(numbers: Iterable<string>, prefixes: Iterable<string>): string {
  const cells = [...numbers, ...[...prefixes].map((prefix) => prefix + PREFIX_WILDCARD)];
  const csv = Papa.unparse(
    { fields: ["number"], data: cells.map((cell) => [cell]) },
    { escapeFormulae: true },
  );
  return `${csv}\r\n`;
}
