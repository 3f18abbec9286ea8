/** The bounds of a visit summary. The app builds within them, and the server refuses more. */
export const SUMMARY_LIMITS = {
  labelLength: 200,
  cellLength: 700,
  noteLength: 5_000,
  rowCount: 150,
  /** The total text length of one table. */
  tableLength: 15_000,
  pointCount: 100,
} as const;

export function countRowCharacters(row: {
  cells: readonly { text: string }[];
  note: string | null;
}): number {
  return row.cells.reduce((total, cell) => total + cell.text.length, row.note?.length ?? 0);
}
