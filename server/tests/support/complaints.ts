import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { onTestFinished } from "vitest";

import { importComplaints } from "../../src/complaints/import-complaints";
import { createImportReporter } from "../../src/imports/reporter";

async function writeCsvFile(content) {
  const directory = await mkdtemp(join(tmpdir(), "ringwell-csv-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, "complaints.csv");
  await writeFile(path, content);
  return path;
}

/** Imports at the server's current time, and returns the summary with the printed lines. */
export async function importFile({ database, dependencies }, path, options = {}) {
  const lines = [];
  const reporter = createImportReporter({ log: (line) => lines.push(line), error: () => {} });
  const now = dependencies.getCurrentTime();
  return {
    ...(await importComplaints(database, { path, homeRegion: "US", now, reporter, ...options })),
    lines,
  };
}

export async function importText(server, content, options = {}) {
  return importFile(server, await writeCsvFile(content), options);
}
