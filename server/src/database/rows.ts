/** For statements that always return exactly one row, such as an upsert. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new RangeError(`Expected 1 row, received ${rows.length}`);
  return row;
}
