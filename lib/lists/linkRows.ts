import type { LengthUnit } from '../units';
import type { LineFields, SourceRow } from './model';
import { findStatedUnit } from './tables/header';
import { parseQuantity } from './values';

const DITTO = /^(?:["”„〃]|''|,,|idem|ditto|dito|dto\.?|id\.?)$/i;

function updateFields(row: SourceRow, changes: Partial<LineFields>): SourceRow {
  return { ...row, fields: { ...row.fields, ...changes } };
}

function isHeading({ fields }: SourceRow, next: SourceRow | undefined): boolean {
  const isNameOnly = fields.designation !== '' && !fields.lengthText && !fields.quantityText;
  return isNameOnly && next?.fields.designation === '' && !next.skipReason;
}

function inheritName(row: SourceRow, { designation, nameReading, gradeText, splitProblems }: LineFields): SourceRow {
  const hasOwnGrade = row.fields.gradeText !== '' && !DITTO.test(row.fields.gradeText);
  return updateFields(row, {
    designation,
    nameReading,
    gradeText: hasOwnGrade ? row.fields.gradeText : gradeText,
    splitProblems: row.fields.splitProblems.length > 0 ? row.fields.splitProblems : splitProblems,
  });
}

/** A blank name may mean "as above" or may be an omission, so the profile above is only offered. */
function suggestName(row: SourceRow, { nameReading }: LineFields): SourceRow {
  const candidates = nameReading.status === 'found' ? [nameReading.profile] : nameReading.candidates;
  return updateFields(row, { nameReading: { status: 'unknown', candidates } });
}

/** A last line with no name, whose quantity is blank or the sum of the others, is a totals row. */
function skipUnlabelledTotal(rows: SourceRow[]): SourceRow[] {
  const lineRows = rows.filter(({ skipReason }) => !skipReason);
  const last = lineRows.pop();
  if (
    last?.fields.designation !== '' ||
    lineRows.length < 2 ||
    lineRows.some(({ fields }) => !fields.designation || !fields.lengthText)
  )
    return rows;
  const pieceCount = lineRows.reduce((sum, { fields }) => sum + (parseQuantity(fields.quantityText ?? '1') ?? 0), 0);
  const isTotal = last.fields.quantityText === '' || last.fields.quantityText === String(pieceCount);
  return isTotal ? rows.map((row) => (row === last ? { ...row, skipReason: 'total' } : row)) : rows;
}

/** A remark such as "Lengths in cm" holds for the lines below it. */
function applyStatedUnits(rows: SourceRow[]): SourceRow[] {
  let statedUnit: LengthUnit | null = null;
  return rows.map((row) => {
    if (row.skipReason === 'text') statedUnit = findStatedUnit(row.sourceText) ?? statedUnit;
    return statedUnit && !row.fields.headerUnit ? updateFields(row, { headerUnit: statedUnit }) : row;
  });
}

function resolveBlankNames(rows: SourceRow[]): SourceRow[] {
  let heading: LineFields | undefined;
  let previous: LineFields | undefined;
  const resolveRow = (row: SourceRow, index: number): SourceRow => {
    const { designation } = row.fields;
    if (previous && DITTO.test(designation)) return inheritName(row, previous);
    if (designation === '' && heading) return inheritName(row, heading);
    if (designation === '') return previous ? suggestName(row, previous) : row;
    const next = rows[rows[index + 1]?.skipReason === 'header' ? index + 2 : index + 1];
    heading = isHeading(row, next) ? row.fields : undefined;
    return heading ? { ...row, skipReason: 'heading' } : row;
  };
  return rows.map((row, index) => {
    // Skipped text may be the heading of a profile that was not recognised.
    if (row.skipReason === 'text') heading = undefined;
    if (row.skipReason) return row;
    const resolved = resolveRow(row, index);
    previous = resolved.fields;
    return resolved;
  });
}

/** Resolves what a row takes from other rows. */
export function linkRows(rows: SourceRow[]): SourceRow[] {
  return resolveBlankNames(applyStatedUnits(skipUnlabelledTotal(rows)));
}
