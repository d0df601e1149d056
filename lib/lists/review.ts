import { getProfile, type Profile } from '../profiles';
import type { LineInput } from '../projects';
import { computeLineMassKg } from '../projects/totals';
import type { LengthUnit } from '../units';
import type { LineFields, RowReading } from './model';
import { isPlateRow } from './plateRows';
import { readRow, toLineInput } from './readRow';
import { formatEndCutCell } from './values';

export type Correction = {
  /** The row as the user saved it. */
  line?: LineInput;
  /** The unit in which `line` took over a bare length unchanged. Such a length follows a later change of unit. */
  bareUnit?: LengthUnit;
  /** Carried over from a row with the same unknown text. */
  profile?: Profile;
  gradeCode?: string;
  isExcluded?: boolean;
};
/** By index in the list of rows. */
export type Corrections = ReadonlyMap<number, Correction>;

/** The rows that are ready to add. `plateLines` are flats that are added as plates. */
export type ReviewedList = { lines: LineInput[]; plateLines: LineInput[] };

export type ReviewSummary = ReviewedList & {
  massKg: number;
  pieceCount: number;
  problemIndexes: number[];
  skippedIndexes: number[];
};

export function createCorrection(row: RowReading, line: LineInput, bareUnit: LengthUnit): Correction {
  const keepsBareLength = row.hasBareLength && row.lengthMm === line.lengthMm;
  return { line, bareUnit: keepsBareLength ? bareUnit : undefined, isExcluded: false };
}

/** The fields of `line`, with the length text of `fields`. */
function createFieldsFromLine(fields: LineFields, line: LineInput): LineFields {
  return {
    ...fields,
    nameReading: { status: 'found', profile: getProfile(line.profileId) },
    quantityText: String(line.quantity),
    gradeText: line.gradeCode,
    mark: line.mark,
    endCutsText: line.endCuts.map(formatEndCutCell).join(' / '),
    splitProblems: [],
  };
}

export function applyCorrection(row: RowReading, correction: Correction | undefined, bareUnit: LengthUnit): RowReading {
  if (!correction) return row;
  const { line, profile, gradeCode, isExcluded } = correction;
  const skipReason = isExcluded ? 'excluded' : null;
  if (line) {
    const reading = readRow({ ...row, skipReason, fields: createFieldsFromLine(row.fields, line) }, bareUnit);
    const hasUnitChanged = correction.bareUnit !== undefined && correction.bareUnit !== bareUnit;
    return hasUnitChanged ? reading : { ...reading, lengthMm: line.lengthMm, problems: [] };
  }
  const nameReading = profile ? ({ status: 'found', profile } as const) : row.fields.nameReading;
  const fields = { ...row.fields, nameReading, gradeText: gradeCode ?? row.fields.gradeText };
  return readRow({ ...row, skipReason, fields }, bareUnit);
}

function hasSameUnknownName(row: RowReading, other: RowReading): boolean {
  // Blank names are the same only under the same profile, which is their candidate.
  const isSameText =
    row.fields.designation === other.fields.designation && row.candidates[0]?.id === other.candidates[0]?.id;
  return !row.profile && !other.profile && isSameText;
}

function hasSameUnknownGrade(row: RowReading, other: RowReading): boolean {
  return row.profile !== null && !row.gradeCode && !other.gradeCode && row.fields.gradeText === other.fields.gradeText;
}

/** What the correction of `rows[index]` to `line` implies for other rows with the same unknown name or grade. */
export function deriveCorrections(rows: RowReading[], index: number, line: LineInput): Corrections {
  const row = rows[index];
  const corrections = new Map<number, Correction>();
  for (const otherIndex of listSimilarIndexes(rows, index)) {
    const other = rows[otherIndex];
    if (!row || !other) continue;
    corrections.set(otherIndex, {
      ...(hasSameUnknownName(row, other) && { profile: getProfile(line.profileId) }),
      ...(hasSameUnknownGrade(row, other) && { gradeCode: line.gradeCode }),
    });
  }
  return corrections;
}

/** The other lines with the same unknown name or grade as `rows[index]`. */
export function listSimilarIndexes(rows: RowReading[], index: number): number[] {
  const row = rows[index];
  if (!row) return [];
  return rows.flatMap((other, otherIndex) => {
    const isSimilar = hasSameUnknownName(row, other) || hasSameUnknownGrade(row, other);
    return isSimilar && otherIndex !== index && !other.skipReason ? [otherIndex] : [];
  });
}

export function mergeCorrections(current: Corrections, changes: Iterable<readonly [number, Correction]>): Corrections {
  const merged = new Map(current);
  for (const [index, change] of changes) merged.set(index, { ...merged.get(index), ...change });
  return merged;
}

export function summarizeReview(rows: RowReading[], separatesPlates = false): ReviewSummary {
  const summary: ReviewSummary = {
    lines: [],
    plateLines: [],
    massKg: 0,
    pieceCount: 0,
    problemIndexes: [],
    skippedIndexes: [],
  };
  rows.forEach((row, index) => {
    const line = toLineInput(row);
    if (!line) {
      (row.skipReason ? summary.skippedIndexes : summary.problemIndexes).push(index);
      return;
    }
    (separatesPlates && isPlateRow(row) ? summary.plateLines : summary.lines).push(line);
    summary.massKg += computeLineMassKg(line);
    summary.pieceCount += line.quantity;
  });
  return summary;
}
