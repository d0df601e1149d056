import type { LineFields, SourceRow } from './model';
import { parseQuantity } from './values';

const DITTO = /^(?:["”„〃]|''|,,|idem|ditto|dito|dto\.?|id\.?)$/i;

function isHeading({ fields }: SourceRow, next: SourceRow | undefined): boolean {
  const isNameOnly = fields.designation !== '' && !fields.lengthText && !fields.quantityText;
  return isNameOnly && next?.fields.designation === '';
}

function inheritName(row: SourceRow, { designation, nameReading, gradeText }: LineFields): SourceRow {
  const hasOwnGrade = row.fields.gradeText !== '' && !DITTO.test(row.fields.gradeText);
  return {
    ...row,
    fields: { ...row.fields, designation, nameReading, gradeText: hasOwnGrade ? row.fields.gradeText : gradeText },
  };
}

/** A blank name may mean "as above" or may be an omission, so the profile above is only offered. */
function suggestName(row: SourceRow, { nameReading }: LineFields): SourceRow {
  const candidates = nameReading.status === 'found' ? [nameReading.profile] : nameReading.candidates;
  return { ...row, fields: { ...row.fields, nameReading: { status: 'unknown', candidates } } };
}

/** Resolves rows that depend on others: lengths under a profile heading, ditto marks, and a totals row with no label. */
export function linkRows(rows: SourceRow[]): SourceRow[] {
  const lineRows = rows.filter(({ skipReason }) => !skipReason);
  const replacements = new Map<SourceRow, SourceRow>();
  let heading: LineFields | undefined;
  let previous: LineFields | undefined;

  const isUnlabelledTotal = ({ fields }: SourceRow, index: number): boolean => {
    if (index < lineRows.length - 1 || index < 2) return false;
    const pieceCount = lineRows
      .slice(0, index)
      .reduce((sum, row) => sum + (parseQuantity(row.fields.quantityText ?? '1') ?? 0), 0);
    return fields.quantityText === '' || fields.quantityText === String(pieceCount);
  };

  lineRows.forEach((row, index) => {
    const { designation } = row.fields;
    if (isHeading(row, lineRows[index + 1])) {
      heading = row.fields;
      replacements.set(row, { ...row, skipReason: 'heading' });
    } else if (previous && DITTO.test(designation)) replacements.set(row, inheritName(row, previous));
    else if (designation !== '') heading = undefined;
    else if (heading) replacements.set(row, inheritName(row, heading));
    else if (isUnlabelledTotal(row, index)) replacements.set(row, { ...row, skipReason: 'total' });
    else if (previous) replacements.set(row, suggestName(row, previous));
    previous = (replacements.get(row) ?? row).fields;
  });
  return rows.map((row) => replacements.get(row) ?? row);
}
