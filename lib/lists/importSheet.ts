import { UserError } from '../i18n/userError';
import type { Sizing } from '../profiles';
import type { Sheet } from './files/loadSheets';
import type { NumberColumns } from './model';
import { type SourceList, splitRows, splitRowsInBatches } from './splitRows';

/** Without `sheetIndex`, the first sheet that names a profile is read. */
export type ImportRequest = { fileName?: string; sheets: Sheet[]; sheetIndex?: number; numberColumns?: NumberColumns };
export type ImportedList = SourceList & { fileName?: string; sheets: Sheet[]; sheetIndex: number };

const PREVIEW_ROW_COUNT = 50;

function hasProfile({ rows }: Sheet): boolean {
  return splitRows(rows.slice(0, PREVIEW_ROW_COUNT)).rows.some(({ fields }) => fields.nameReading.status === 'found');
}

/** Reads one sheet only, since a summary sheet repeats the lines of the others. */
export async function importSheet(
  request: ImportRequest,
  sizing: Sizing,
  onProgress: (fraction: number) => void,
): Promise<ImportedList> {
  const { fileName, numberColumns } = request;
  const sheets = request.sheets.filter(({ rows }) => rows.some((cells) => cells.some((cell) => cell.trim() !== '')));
  const sheetIndex = request.sheetIndex ?? (sheets.length > 1 ? Math.max(0, sheets.findIndex(hasProfile)) : 0);
  const sheet = sheets[sheetIndex];
  if (!sheet) throw new UserError('lists.emptyList');
  const list = await splitRowsInBatches(sheet.rows, { sizing, numberColumns }, onProgress);
  return { ...list, fileName, sheets, sheetIndex };
}

/** The file's name or, for a paste, its title. A greeting ends in punctuation and is no title. */
export function suggestProjectName({ fileName, rows: [firstRow] }: ImportedList): string {
  if (fileName) return fileName.replace(/\.\w+$/, '');
  return firstRow?.skipReason === 'text' && !/[,:!?]$/.test(firstRow.sourceText) ? firstRow.sourceText : '';
}
