// The mean width of a letter of body text, and the gap between columns, in points.
const CHARACTER_WIDTH = 9;
const COLUMN_GAP = 12;

/** Returns the width at which equal columns hold the longest word of `rows` without breaking it. */
export function estimateTableWidth(
  rows: string[][],
  fontScale: number,
): number {
  const columnCount = rows[0]?.length ?? 0;
  const words = rows.flat().flatMap(cell => cell.split(/\s+/));
  const maxWordLength = Math.max(...words.map(word => word.length));
  const columnWidth = maxWordLength * CHARACTER_WIDTH * fontScale;
  return columnCount * columnWidth + (columnCount - 1) * COLUMN_GAP;
}
