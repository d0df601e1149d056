import type { ReadOptions, RowReading } from './model';
import { readRow } from './readRow';
import { splitRows } from './splitRows';

/** Reads rows of cells from a paste, a file or a scan. A note is a row of one cell. Empty rows give no reading. */
export function readRows(rows: string[][], options: ReadOptions = {}): RowReading[] {
  return splitRows(rows, options).rows.map((row) => readRow(row, options.bareUnit ?? 'mm'));
}
