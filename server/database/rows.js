/** Groups rows by a column. Gives a function from a value to its rows, in their order. */
export function rowsBy(column, rows) {
  const groups = new Map(rows.map((row) => [row[column], []]));
  for (const row of rows) groups.get(row[column]).push(row);
  return (value) => groups.get(value) ?? [];
}

/** For `onConflict`: a row that is already there stays as it is. */
export const ignoreDuplicates = (conflict) => conflict.doNothing();
