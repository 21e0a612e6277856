import { formatCount } from "@/lib/text/format";

/** "2 numbers and 1 prefix", without a part whose count is 0. Empty if both are. */
export function formatEntryCounts(numberCount: number, prefixCount: number): string {
  return [
    numberCount > 0 && formatCount(numberCount, "number"),
    prefixCount > 0 && formatCount(prefixCount, "prefix", "prefixes"),
  ]
    .filter(Boolean)
    .join(" and ");
}
