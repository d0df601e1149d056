import { type CellObject, read, type WorkSheet } from '@e965/xlsx';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import { Unzip, UnzipInflate } from 'fflate';
import { UserError } from '../../i18n/userError';
import { assertLineCount, assertListSize, LIST_LIMITS } from '../limits';
import { formatNumberCell } from '../values';
import type { Sheet } from './loadSheets';

/** Deflate expands at most about 1000 times, so one chunk overshoots the size limit by 4 MB at most. */
const CHUNK_SIZE_BYTES = 4096;
/** Ends a row whose last cell has a value, so its count is a lower bound of the non-empty rows. */
const FILLED_ROW_END = /<\/c><\/row>/g;

/** Checks the limits while unpacking: declared sizes can be wrong, and parsing is far slower. */
function assertUnpackedLimits(bytes: Uint8Array): void {
  let unpackedBytes = 0;
  const unzip = new Unzip((entry) => {
    assertListSize(unpackedBytes + (entry.originalSize ?? 0));
    let rowCount = 0;
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      rowCount += latin1toString(chunk).match(FILLED_ROW_END)?.length ?? 0;
      assertLineCount(rowCount, LIST_LIMITS.maxRowCount);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += CHUNK_SIZE_BYTES) {
    const end = start + CHUNK_SIZE_BYTES;
    unzip.push(bytes.subarray(start, end), end >= bytes.length);
    assertListSize(unpackedBytes);
  }
}

/** Excel shows this many digits. Those past it are rounding noise of a formula, as in 2.9999999999999996. */
const EXCEL_SIGNIFICANT_DIGITS = 15;

function formatCell(cell: CellObject | undefined): string {
  // The value of an error cell is a numeric code, which must not pass for a length.
  if (cell?.t === 'e') return '#ERROR';
  if (typeof cell?.v !== 'number') return String(cell?.v ?? '');
  return formatNumberCell(Number(cell.v.toPrecision(EXCEL_SIGNIFICANT_DIGITS)));
}

function listRows(sheet: WorkSheet): string[][] {
  const cellRows: (CellObject[] | undefined)[] = sheet['!data'] ?? [];
  assertLineCount(cellRows.length, LIST_LIMITS.maxRowNumber);
  const rows = Array.from(cellRows, (cells = []) => Array.from(cells.slice(0, LIST_LIMITS.maxColumnCount), formatCell));
  // A cell that is merged downwards holds for each of its rows.
  for (const { s: first, e: last } of sheet['!merges'] ?? []) {
    const text = rows[first.r]?.[first.c];
    for (const cells of rows.slice(first.r + 1, last.r + 1)) {
      if (text && first.c < cells.length) cells[first.c] = text;
    }
  }
  return rows;
}

/** The visible sheets of an XLSX file. */
export function readWorkbook(bytes: Uint8Array, fileName: string): Sheet[] {
  try {
    assertUnpackedLimits(bytes);
    const workbook = read(bytes, { type: 'array', dense: true, cellText: false, cellHTML: false, cellFormula: false });
    return workbook.SheetNames.filter((_, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden).map((name) => ({
      name,
      rows: listRows(workbook.Sheets[name] ?? {}),
    }));
  } catch (error) {
    throw error instanceof UserError ? error : new UserError('lists.unsupportedFile', { name: fileName });
  }
}
