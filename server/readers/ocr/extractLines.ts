import type { RowReading } from '../../../lib/lists/model';
import { readRows } from '../../../lib/lists/readRows';
import { readHeaderCell } from '../../../lib/lists/tables/header';
import { hasMitre } from '../../../lib/projects/endCuts';
import type { ScanKind, ScanLine } from '../../../lib/scan/contract';
import { createTable, findHeaderWords } from './columns';
import { correctPerspective } from './perspective';
import { repairValueText } from './repairText';
import { groupRows, joinWords, type Row, type Word } from './rows';
import type { TextBox } from './textBox';

const MIN_DIGIT_CONFIDENCE = 0.9;
const MIN_PLAUSIBLE_LENGTH_MM = 25;
const ZERO_QUANTITY = /^0(?:[.,]0+)?$/;

type Cell = { text: string; confidence: number };
/** Without `titles`, each row is a note of one cell. */
type Section = { titles: string[]; rows: Cell[][] };

function createCell(words: Word[]): Cell {
  return {
    text: repairValueText(joinWords(words)),
    confidence: Math.min(1, ...words.map(({ confidence }) => confidence)),
  };
}

/** Each header starts a section. The first also covers the rows above it, as a drawing's parts list reads upwards. */
function splitSections(rows: Row[]): Section[] {
  const headers = rows.flatMap((row, index) => {
    const words = findHeaderWords(row);
    return words ? [{ words, index }] : [];
  });
  if (headers.length === 0) return [{ titles: [], rows: rows.map((row) => [createCell(row)]) }];
  return headers.map(({ words, index }, sectionIndex) => {
    const rowsAbove = sectionIndex === 0 ? rows.slice(0, index) : [];
    const bodyRows = [...rowsAbove.reverse(), ...rows.slice(index + 1, headers[sectionIndex + 1]?.index)];
    const { titles, splitRow } = createTable(words, bodyRows);
    return { titles, rows: bodyRows.map((row) => splitRow(row).map(createCell)) };
  });
}

/** An address, a dimension or a title block also has numbers, but not the parts of a line. */
function isLine({
  skipReason,
  fields,
  profile,
  candidates,
  lengthMm,
  quantity,
  isQuantityAssumed,
}: RowReading): boolean {
  // A delivery note lists a back order with 0 delivered.
  if (skipReason || ZERO_QUANTITY.test(fields.quantityText ?? '')) return false;
  const parts = [candidates.length > 0, lengthMm !== null, quantity !== null && !isQuantityAssumed];
  return profile !== null || parts.filter(Boolean).length >= 2;
}

/** Whether the values suggest a misread that the model's confidence would not show. */
function isSuspect({ problems, isQuantityAssumed, hasBareLength, lengthMm, profile, endCuts }: RowReading): boolean {
  return (
    problems.length > 0 ||
    // The detector can miss a lone digit.
    isQuantityAssumed ||
    // Foot and inch marks can vanish, and "m" can be read as "mm".
    (hasBareLength && profile?.sizing === 'US') ||
    (lengthMm ?? 0) < MIN_PLAUSIBLE_LENGTH_MM ||
    // Most misread sizes are valid custom sizes.
    profile?.isCustom === true ||
    // The response has no field for end cuts.
    hasMitre(endCuts)
  );
}

function hasDoubtfulDigit({ fields }: RowReading, cells: Cell[]): boolean {
  const values = [fields.designation, fields.lengthText, fields.quantityText];
  const usedCells = cells.filter(({ text }) =>
    values.some((value) => value && (text.includes(value) || value.includes(text))),
  );
  return usedCells.some(({ confidence }) => confidence < MIN_DIGIT_CONFIDENCE);
}

function readSection({ titles, rows }: Section, kind: ScanKind): ScanLine[] {
  const roles = titles.map((title) => readHeaderCell(title).role);
  // If the title of the delivered column was misread, the row reader takes the ordered quantity.
  const hasOrderedQuantity = kind === 'delivery' && roles.includes('ordered') && !roles.includes('delivered');
  const readings = readRows([titles, ...rows.map((cells) => cells.map(({ text }) => text))], {
    quantityKind: kind === 'delivery' ? 'delivered' : 'ordered',
  });
  return readings.filter(isLine).map((reading) => ({
    designation: reading.fields.designation,
    lengthMm: reading.lengthMm,
    quantity: reading.quantity,
    grade: reading.fields.gradeText || null,
    // Row 1 holds the titles.
    uncertain: hasOrderedQuantity || isSuspect(reading) || hasDoubtfulDigit(reading, rows[reading.rowNumber - 2] ?? []),
  }));
}

/** Rebuilds the rows and cells of a page, and reads them with the row reader of pasted lists. */
export function extractLines(boxes: TextBox[], kind: ScanKind): ScanLine[] {
  return splitSections(groupRows(correctPerspective(boxes))).flatMap((section) => readSection(section, kind));
}
