import { assertLineCount, LIST_LIMITS } from './limits';
import { linkRows } from './linkRows';
import {
  type ColumnInference,
  EMPTY_FIELDS,
  type LineFields,
  type ReadOptions,
  type SkipReason,
  type SourceRow,
} from './model';
import { createNameReader, type NameReader } from './nameReader';
import { splitNote } from './notes/splitNote';
import { findSections, hasSeveralValues, type Section } from './tables/sections';
import { splitTableRow } from './tables/splitTableRow';
import { yieldToEventLoop } from './yieldToEventLoop';

export type SourceList = { rows: SourceRow[]; inference: ColumnInference | null };

const TOTAL_LABEL =
  /^(?:(?:sub|sous|grand|eind)[ -]?)?(?:totaa?l(?:e|es|s|gewicht)?|totaux|sum|som|suma|somme|(?:zwischen|end)?summe|(?:ins)?gesamt[a-zä]*)(?![a-z])/i;
const DATE_OR_PHONE = /\b\d{1,4}([-/.])\d\d?\1(?:20)?\d\d\b|\b20\d\d-\d+|(?:\+|\b0)\d[\d -]{7,}/;
const BATCH_ROW_COUNT = 500;

function hasDigit(text: string | null): boolean {
  return text !== null && /\d/.test(text);
}

/** Whether a note was meant as a line. A title, a date or a greeting was not. */
function isLineNote(
  { designation, nameReading, lengthText, quantityText }: LineFields,
  isAboveHeader: boolean,
): boolean {
  if (isAboveHeader) return nameReading.status === 'found' && lengthText !== '' && quantityText !== null;
  if (nameReading.status !== 'unknown' || designation.length > LIST_LIMITS.maxNoteLength) return true;
  if (designation === '') return lengthText !== '';
  return lengthText !== '' || quantityText !== null || /\dx\d/i.test(designation);
}

function isLineRow(
  { designation, nameReading, lengthText, quantityText }: LineFields,
  isAboveHeader: boolean,
): boolean {
  const numberCount = [designation, lengthText, quantityText].filter(hasDigit).length;
  return nameReading.status === 'found' || numberCount >= (isAboveHeader ? 3 : 1);
}

function splitRow(cells: string[], rowIndex: number, { headerIndex, layout }: Section, names: NameReader): SourceRow[] {
  const values = cells.filter(Boolean);
  if (values.length === 0) return [];
  const sourceText = values.join(' | ');
  const createRow = (fields: LineFields, skipReason: SkipReason | null): SourceRow => ({
    rowNumber: rowIndex + 1,
    sourceText,
    skipReason,
    fields,
  });
  if (rowIndex === headerIndex) return [createRow(EMPTY_FIELDS, 'header')];

  const isAboveHeader = headerIndex !== null && rowIndex < headerIndex;
  const classifyRow = (fields: LineFields, isLine: boolean): SourceRow => {
    const labels = fields.nameReading.status === 'found' ? values.slice(0, 1) : values;
    if (labels.some((label) => TOTAL_LABEL.test(label))) return createRow(fields, 'total');
    return createRow(fields, isLine ? null : 'text');
  };
  const isTableRow = layout && (hasSeveralValues(cells) || (cells[0] === '' && !/[a-z]{2}/i.test(sourceText)));
  if (isTableRow) {
    if (layout.isPlateTable) return [createRow(EMPTY_FIELDS, TOTAL_LABEL.test(sourceText) ? 'total' : 'plate')];
    const fields = splitTableRow(cells, layout, names);
    return [classifyRow(fields, isLineRow(fields, isAboveHeader))];
  }
  return splitNote(values.join(' '), names).map((fields) => {
    const isDateOrPhone = fields.nameReading.status !== 'found' && DATE_OR_PHONE.test(sourceText);
    return classifyRow(fields, !isDateOrPhone && isLineNote(fields, isAboveHeader));
  });
}

/** Yields the fraction that is done after each batch of rows. */
function* generateSourceList(rawRows: string[][], options: ReadOptions): Generator<number, SourceList> {
  const rows = rawRows.map((cells) => cells.map((cell) => cell.trim()));
  assertLineCount(rows.filter((cells) => cells.some(Boolean)).length, LIST_LIMITS.maxRowCount);
  const names = createNameReader(options.sizing);
  const sections = findSections(rows, names, options);
  const sourceRows: SourceRow[] = [];
  for (const section of sections) {
    for (let index = section.startIndex; index < section.endIndex; index++) {
      sourceRows.push(...splitRow(rows[index] ?? [], index, section, names));
      if ((index + 1) % BATCH_ROW_COUNT === 0) yield index / rows.length;
    }
  }
  const linkedRows = linkRows(sourceRows);
  assertLineCount(linkedRows.filter(({ skipReason }) => !skipReason).length, LIST_LIMITS.maxLineCount);
  return { rows: linkedRows, inference: sections.find(({ layout }) => layout?.inference)?.layout?.inference ?? null };
}

/** Splits rows of cells into the fields of lines. A note is a row of one cell. */
export function splitRows(rows: string[][], options: ReadOptions = {}): SourceList {
  const batches = generateSourceList(rows, options);
  let step = batches.next();
  while (!step.done) step = batches.next();
  return step.value;
}

/** As `splitRows`, but yields to the event loop between batches so that progress can be drawn. */
export async function splitRowsInBatches(
  rows: string[][],
  options: ReadOptions,
  onProgress: (fraction: number) => void,
): Promise<SourceList> {
  const batches = generateSourceList(rows, options);
  let step = batches.next();
  while (!step.done) {
    onProgress(step.value);
    await yieldToEventLoop();
    step = batches.next();
  }
  return step.value;
}
