import type { RowReading } from '../../../lib/lists/model';
import { type ColumnRole, readHeaderCell } from '../../../lib/lists/tables/header';
import { extractGradeText } from '../../../lib/profiles';
import { hasMitre } from '../../../lib/projects/endCuts';
import type { ScanKind } from '../../../lib/scan/contract';
import type { SectionRow } from './sections';

const MIN_DIGIT_CONFIDENCE = 0.9;
const MIN_PLAUSIBLE_LENGTH_MM = 25;
/** On a delivery note, the row reader falls back on the ordered quantity if the other title was misread. */
const QUANTITY_ROLES: Record<ScanKind, ColumnRole[]> = {
  drawing: ['count', 'quantity', 'nombre', 'delivered', 'ordered'],
  delivery: ['count', 'quantity', 'nombre', 'delivered'],
};

/** Whether the values suggest a misread that the model's confidence would not show. */
function hasSuspectValue({ problems, isQuantityAssumed, hasBareLength, lengthMm, profile }: RowReading): boolean {
  return (
    problems.length > 0 ||
    profile === null ||
    // The detector can miss a lone digit.
    isQuantityAssumed ||
    // Foot and inch marks can vanish, and "m" can be read as "mm".
    (hasBareLength && profile.sizing === 'US') ||
    (lengthMm ?? 0) < MIN_PLAUSIBLE_LENGTH_MM ||
    // Most misread sizes are valid custom sizes.
    profile.isCustom
  );
}

function hasLowConfidence({ fields }: RowReading, { cells }: SectionRow): boolean {
  const values = [fields.designation, fields.lengthText, fields.quantityText];
  const usedCells = cells.filter(({ text }) =>
    values.some((value) => value && (text.includes(value) || value.includes(text))),
  );
  return usedCells.some(({ confidence }) => confidence < MIN_DIGIT_CONFIDENCE);
}

/** A column that lacks its title may be another column, or may have been joined to the wrong rows. */
function hasUntitledValue({ fields }: RowReading, { cells }: SectionRow, titles: string[], kind: ScanKind): boolean {
  const isUntitled = (value: string | null, expectedRoles: (ColumnRole | null)[]): boolean => {
    const valueTitles = titles.filter((_title, index) => cells[index]?.text === value);
    return valueTitles.length > 0 && !valueTitles.some((title) => expectedRoles.includes(readHeaderCell(title).role));
  };
  return isUntitled(fields.lengthText, ['length']) || isUntitled(fields.quantityText, QUANTITY_ROLES[kind]);
}

/** Whether the user must compare `reading` with the photo. */
export function isUncertain(reading: RowReading, row: SectionRow, titles: string[], kind: ScanKind): boolean {
  const isGradeLost = reading.fields.gradeText === '' && extractGradeText(row.text).gradeText !== '';
  // A scan line has no field for end cuts.
  const isMitreLost = hasMitre(reading.endCuts);
  return (
    isGradeLost ||
    isMitreLost ||
    hasSuspectValue(reading) ||
    hasLowConfidence(reading, row) ||
    hasUntitledValue(reading, row, titles, kind)
  );
}
