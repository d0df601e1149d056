import type { RichTableCell, TableBlock, TableCell } from './model';

/** `minPx` fits the longest word of a column, and `maxPx` its longest cell. Neither includes padding. */
export type ColumnWidth = { minPx: number; maxPx: number };

/** A digit of the 10 pt body font; letters average less. */
export const CHARACTER_WIDTH_PX = 7.4;
/** The 8.5 pt of notes and column headings, relative to the body font. */
export const SMALL_TEXT_SCALE = 0.85;
/** A longer word may break anywhere, so that it cannot push a table off the page. */
export const MAX_UNBROKEN_WORD_LENGTH = 16;

export function toRichCell(cell: TableCell): RichTableCell {
  return typeof cell === 'string' ? { text: cell } : cell;
}

function measureLongestWordLength(text: string): number {
  return Math.min(MAX_UNBROKEN_WORD_LENGTH, Math.max(...text.split(' ').map((word) => word.length)));
}

export function estimateColumnWidths({ columns, rows, totals = [] }: TableBlock): ColumnWidth[] {
  return columns.map(({ heading, isNumeric }, columnIndex) => {
    let minLength = measureLongestWordLength(heading) * SMALL_TEXT_SCALE;
    let maxLength = heading.length * SMALL_TEXT_SCALE;
    for (const row of [...rows, totals]) {
      const { text, note = '', sketch } = toRichCell(row[columnIndex] ?? '');
      if (text.length > minLength) {
        minLength = Math.max(minLength, isNumeric ? text.length : measureLongestWordLength(text));
      }
      if (sketch) minLength = Math.max(minLength, sketch.widthPx / CHARACTER_WIDTH_PX);
      maxLength = Math.max(maxLength, minLength, text.length, note.length * SMALL_TEXT_SCALE);
    }
    return { minPx: minLength * CHARACTER_WIDTH_PX, maxPx: maxLength * CHARACTER_WIDTH_PX };
  });
}

/** Shares `availablePx` among columns as the automatic table layout of CSS does. */
export function distributeWidthPx(widths: ColumnWidth[], availablePx: number): number[] {
  const minTotalPx = widths.reduce((sumPx, { minPx }) => sumPx + minPx, 0);
  const maxTotalPx = widths.reduce((sumPx, { maxPx }) => sumPx + maxPx, 0);
  if (availablePx >= maxTotalPx) return widths.map(({ maxPx }) => maxPx);
  if (availablePx <= minTotalPx) return widths.map(({ minPx }) => minPx);
  const fraction = (availablePx - minTotalPx) / (maxTotalPx - minTotalPx);
  return widths.map(({ minPx, maxPx }) => minPx + fraction * (maxPx - minPx));
}
