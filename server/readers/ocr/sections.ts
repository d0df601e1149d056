import type { RowReading } from '../../../lib/lists/model';
import { readRows } from '../../../lib/lists/readRows';
import { findColumns } from './columns';
import { findHeaders } from './headers';
import { repairValueText } from './repairText';
import { joinWords, type Row, splitIntoPhrases, splitSequence, type Word } from './rows';
import { getMedian } from './statistics';

/** Fewer cells are read as a note, which needs no columns. */
const MIN_HEADERLESS_COLUMN_COUNT = 4;

export type Cell = { text: string; confidence: number };
/** `text` is that of the whole row, including words outside the table. */
export type SectionRow = { text: string; cells: Cell[] };
/** `titles` is empty if the page has no header. A row of one cell is a note. */
export type Section = { titles: string[]; rows: SectionRow[] };

function createCell(words: Word[]): Cell {
  return {
    text: repairValueText(joinWords(words)),
    confidence: Math.min(1, ...words.map(({ confidence }) => confidence)),
  };
}

function createRow(words: Word[], cellWords: Word[][]): SectionRow {
  return { text: createCell(words).text, cells: cellWords.map(createCell) };
}

function readNote(text: string): RowReading | undefined {
  return readRows([[text]])[0];
}

/** On a sketch, the labels of two parts can stand side by side. */
function splitNotes(row: Row): Word[][] {
  const phrases = splitIntoPhrases(row);
  const laterNames = phrases.filter((phrase) => readNote(createCell(phrase).text)?.profile).slice(1);
  return splitSequence(phrases, (_previous, next) => laterNames.includes(next)).map((note) => note.flat());
}

function createHeaderlessSection(rows: Row[]): Section {
  const columnCount = getMedian(rows.map((row) => splitIntoPhrases(row).length));
  const sectionRows = rows.flatMap((row) => {
    const phrases = splitIntoPhrases(row);
    const isTableRow = columnCount >= MIN_HEADERLESS_COLUMN_COUNT && phrases.length === columnCount;
    return isTableRow ? [createRow(row, phrases)] : splitNotes(row).map((note) => createRow(note, [note]));
  });
  return { titles: [], rows: sectionRows };
}

/** If `row` is the second line of a description in `previous`, returns `previous` with that line's grade and length. */
function mergeWrappedRow(previous: SectionRow, row: SectionRow): SectionRow | undefined {
  const [cell, ...otherCells] = row.cells.filter(({ text }) => text !== '');
  if (!cell || otherCells.length > 0) return undefined;
  const columnIndex = row.cells.indexOf(cell);
  const description = previous.cells[columnIndex];
  const note = readNote(cell.text);
  if (!description || !note || note.profile || !readNote(description.text)?.profile) return undefined;

  const { designation, gradeText, lengthText } = note.fields;
  // Beside other words, as in "EN 10025-2", a bare number is no length.
  const hasLength = note.lengthMm !== null && (designation === '' || !note.hasBareLength);
  const text = [description.text, gradeText, hasLength ? `L=${lengthText}` : ''].filter(Boolean).join(' ');
  const confidence = Math.min(description.confidence, cell.confidence);
  return { ...previous, cells: previous.cells.with(columnIndex, { text, confidence }) };
}

function mergeWrappedRows(rows: SectionRow[]): SectionRow[] {
  const mergedRows: SectionRow[] = [];
  for (const row of rows) {
    const previous = mergedRows.at(-1);
    const merged = previous && mergeWrappedRow(previous, row);
    if (merged) mergedRows.pop();
    mergedRows.push(merged ?? row);
  }
  return mergedRows;
}

/** A lone text that names no profile, such as a dimension or "4x Ø18" above a parts list. */
function isAnnotation({ cells }: SectionRow): boolean {
  const [cell, ...otherCells] = cells.filter(({ text }) => text !== '');
  return otherCells.length === 0 && !readNote(cell?.text ?? '')?.profile;
}

/** Each header starts a section. The first also covers the rows above it, as a drawing's parts list reads upwards. */
export function splitSections(rows: Row[]): Section[] {
  const headers = findHeaders(rows);
  if (headers.length === 0) return [createHeaderlessSection(rows)];
  return headers.map((header, index) => {
    const rowsAbove = index === 0 ? rows.slice(0, header.startIndex) : [];
    const rowsBelow = rows.slice(header.endIndex, headers[index + 1]?.startIndex);
    const { titles, splitRow } = findColumns(header, [...rowsAbove, ...rowsBelow]);
    const createTableRow = (row: Row): SectionRow => createRow(row, splitRow(row));
    const tableRows = [...rowsAbove.map(createTableRow).reverse(), ...mergeWrappedRows(rowsBelow.map(createTableRow))];
    return { titles, rows: tableRows.filter((row) => !isAnnotation(row)) };
  });
}
