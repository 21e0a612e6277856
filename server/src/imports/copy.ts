import { pipeline } from "node:stream/promises";

import type { PoolClient } from "pg";
import { from as copyFrom } from "pg-copy-streams";

export type CopyValue = string | number | boolean | null;

function formatValue(value: CopyValue): string {
  return typeof value === "string" ? `"${value.replaceAll('"', '""')}"` : String(value ?? "");
}

/** Streams `batches` into `tableName` with COPY. A row's values are in the order of the table's columns. */
export async function copyRows(client: PoolClient, tableName: string, batches: AsyncIterable<CopyValue[][]>) {
  async function* formatBatches() {
    for await (const rows of batches) yield rows.map((row) => `${row.map(formatValue).join(",")}\n`).join("");
  }
  const statement = `copy ${client.escapeIdentifier(tableName)} from stdin (format csv)`;
  await pipeline(formatBatches, client.query(copyFrom(statement)));
}
