import type { RowReading } from '../../../lib/lists/model';
import { readRows } from '../../../lib/lists/readRows';
import type { ScanKind, ScanLine } from '../../../lib/scan/contract';
import { correctCurl } from './curl';
import { correctPerspective } from './perspective';
import { groupRows } from './rows';
import { type Section, splitSections } from './sections';
import type { TextBox } from './textBox';
import { isUncertain } from './uncertainty';

const ZERO_QUANTITY = /^0(?:[.,]0+)?(?: ?\p{L}+)?$/u;
const SIZE_PATTERN = /\d ?x ?\d/i;

/** An address, a dimension or a title block also has numbers, but not two of the three parts of a line. */
function isLine({
  skipReason,
  sourceText,
  fields,
  profile,
  candidates,
  lengthMm,
  quantity,
  isQuantityAssumed,
}: RowReading): boolean {
  // A delivery note lists a back order with 0 delivered.
  if (ZERO_QUANTITY.test(fields.quantityText ?? '')) return false;
  const parts = [
    candidates.length > 0 || SIZE_PATTERN.test(sourceText),
    lengthMm !== null,
    quantity !== null && !isQuantityAssumed,
  ];
  // A misread name can make a line look like plain text, and a line that is left out cannot be reviewed.
  if (skipReason) return skipReason === 'text' && parts.every(Boolean);
  return profile !== null || parts.filter(Boolean).length >= 2;
}

function readSection({ titles, rows }: Section, kind: ScanKind): ScanLine[] {
  const cellTexts = rows.map(({ cells }) => cells.map(({ text }) => text));
  const quantityKind = kind === 'delivery' ? 'delivered' : 'ordered';
  const readings = readRows([titles, ...cellTexts], { quantityKind }).filter(isLine);
  // Text without a single profile is no list, and must not cost a scan.
  if (!readings.some(({ profile }) => profile)) return [];
  return readings.map((reading) => {
    // `rowNumber` is one-based, and counts the titles.
    const row = rows[reading.rowNumber - 2];
    return {
      designation: reading.fields.designation,
      lengthMm: reading.lengthMm,
      quantity: reading.quantity,
      grade: reading.fields.gradeText || null,
      uncertain: !row || isUncertain(reading, row, titles, kind),
    };
  });
}

/** Rebuilds the rows and cells of a page, and reads them with the row reader of pasted lists. */
export function extractLines(boxes: TextBox[], kind: ScanKind): ScanLine[] {
  const rows = groupRows(correctCurl(correctPerspective(boxes)));
  return splitSections(rows).flatMap((section) => readSection(section, kind));
}
