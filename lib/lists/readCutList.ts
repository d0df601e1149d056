import { getProfile, type Profile } from '../profiles';
import type { LineInput } from '../projects';
import type { Problem, ReadOptions, RowReading, SourceRow } from './model';
import { parseListText } from './parseText';
import { toLineInput } from './readRow';
import { readRows } from './readRows';

export type CutList = {
  lines: (LineInput & { profile: Profile })[];
  /** A row with a problem is not in `lines`. */
  problems: (Problem & Pick<SourceRow, 'rowNumber' | 'sourceText'>)[];
  /** Every non-empty row, including those that were skipped. */
  rows: RowReading[];
};

/** Reads pasted text: a table, or one note per line. Throws a UserError past `LIST_LIMITS`. */
export function readCutList(text: string, options: ReadOptions = {}): CutList {
  const list: CutList = { lines: [], problems: [], rows: readRows(parseListText(text), options) };
  for (const row of list.rows) {
    const line = toLineInput(row);
    if (line) list.lines.push({ ...line, profile: getProfile(line.profileId) });
    for (const problem of row.problems)
      list.problems.push({ ...problem, rowNumber: row.rowNumber, sourceText: row.sourceText });
  }
  return list;
}
