const sizeFormat = new Intl.NumberFormat(undefined, { maximumSignificantDigits: 2 });

/** "0.4 MB", "38 MB" or "1.2 GB", in the decimal units that phones use for storage. */
export function formatSize(sizeBytes: number): string {
  return sizeBytes < 1e9
    ? `${sizeFormat.format(sizeBytes / 1e6)} MB`
    : `${sizeFormat.format(sizeBytes / 1e9)} GB`;
}
