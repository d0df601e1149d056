import type { Profile } from '../profiles';
import type { LineInput } from '../projects';
import type { Problem, ReadOptions, RowReading, SourceRow } from './model';
import { parseListText } from './parseText';
import { readRows } from './readRows';

export type CutListLine = Omit<LineInput, 'profileId'> & { profile: Profile };
export type CutList = {
  lines: CutListLine[];
  /** A row with a problem is not in `lines`. */
  problems: (Problem & Pick<SourceRow, 'rowNumber' | 'sourceText'>)[];
  /** Every non-empty row, including those that were skipped. */
  rows: RowReading[];
};

/** Reads pasted text: a table, or one note per line. Throws a UserError past `LIST_LIMITS`. */
export function readCutList(text: string, options: ReadOptions = {}): CutList {
  const list: CutList = { lines: [], problems: [], rows: readRows(parseListText(text), options) };
  for (const row of list.rows) {
    const { rowNumber, sourceText, skipReason, problems, profile, lengthMm, quantity, gradeCode, mark, endCuts } = row;
    for (const problem of problems) list.problems.push({ ...problem, rowNumber, sourceText });
    if (!skipReason && problems.length === 0 && profile && lengthMm && quantity && gradeCode) {
      list.lines.push({ profile, lengthMm, quantity, gradeCode, mark, endCuts });
    }
  }
  return list;
}
