import { timestamp } from "drizzle-orm/pg-core";

/** A `timestamptz` column with the millisecond precision of a JavaScript Date. */
export function defineTimestamp(name: string) {
  return timestamp(name, { withTimezone: true, precision: 3 });
}
