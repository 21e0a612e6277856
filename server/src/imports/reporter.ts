const PROGRESS_INTERVAL_MS = 1_000;

export interface ImportReporter {
  readonly skippedRowCount: number;
  reportMessage(message: string): void;
  reportProgress(label: string, count: number): void;
  reportSkippedRow(rowNumber: number, reason: string): void;
}

export function formatCount(count: number): string {
  return count.toLocaleString("en-US");
}

/** Prints messages and skipped rows to standard output, and progress to standard error once a second. */
export function createImportReporter(output: Pick<Console, "log" | "error"> = console): ImportReporter {
  let skippedRowCount = 0;
  let nextProgressTime = performance.now() + PROGRESS_INTERVAL_MS;

  return {
    get skippedRowCount() {
      return skippedRowCount;
    },
    reportMessage: (message) => output.log(message),
    reportProgress(label, count) {
      if (performance.now() < nextProgressTime) return;
      nextProgressTime = performance.now() + PROGRESS_INTERVAL_MS;
      output.error(`${label}: ${formatCount(count)}`);
    },
    reportSkippedRow(rowNumber, reason) {
      skippedRowCount += 1;
      output.log(`Skipped row ${rowNumber}: ${reason}`);
    },
  };
}
