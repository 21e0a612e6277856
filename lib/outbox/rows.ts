import type { OutboxRow } from "./tables";

/** The rows that `userId` will send, which include a guest's. With a null `userId`, only a guest's. */
export function listRowsOfUser(rows: OutboxRow[], userId: string | null): OutboxRow[] {
  return rows.filter((row) => row.userId === null || row.userId === userId);
}

/**
 * True if the same user later reported the number or withdrew the report. Sending `row` could undo that: the
 * server dates a withdrawal on arrival, and ignores a report that was made before it.
 */
export function isSuperseded(row: OutboxRow, rows: OutboxRow[]): boolean {
  return rows.some(
    ({ sequence, userId, number, request }) =>
      sequence > row.sequence && userId === row.userId && number === row.number && request.kind !== "dispute",
  );
}
