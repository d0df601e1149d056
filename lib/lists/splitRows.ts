import { runInSlices } from '../scheduling';
import { isCompleteNote, isLineNote, isLineRow, isTotalRow } from './classifyRow';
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
import { splitNumberedNote } from './notes/numberedNotes';
import { splitNote } from './notes/splitNote';
import { isNumberCell } from './tables/inferColumns';
import { findSections, type Section } from './tables/sections';
import { splitTableRow } from './tables/splitTableRow';

export type SourceList = { rows: SourceRow[]; inference: ColumnInference | null };

const BATCH_ROW_COUNT = 500;

function splitRow(cells: string[], rowIndex: number, section: Section, names: NameReader): SourceRow[] {
  const { headerIndex, layout, hasNumberedNotes } = section;
  const values = cells.filter(Boolean);
  if (values.length === 0) return [];
  const sourceText = values.join(' | ');
  const createRow = (fields: LineFields, skipReason: SkipReason | null): SourceRow => ({
    rowNumber: rowIndex + 1,
    sourceText,
    skipReason: skipReason !== 'header' && isTotalRow(values, fields) ? 'total' : skipReason,
    fields,
  });
  if (rowIndex === headerIndex) return [createRow(EMPTY_FIELDS, 'header')];

  const isAboveHeader = headerIndex !== null && rowIndex < headerIndex;
  if (layout && (values.length > 1 || isNumberCell(sourceText))) {
    if (layout.isPlateTable) return [createRow(EMPTY_FIELDS, 'plate')];
    const fields = splitTableRow(cells, layout, names);
    return [createRow(fields, isLineRow(fields, isAboveHeader) ? null : 'text')];
  }
  // A table without a profile column has its profile above the header.
  const isInTitleBlock = isAboveHeader && layout?.name.length !== 0;
  return (hasNumberedNotes ? splitNumberedNote : splitNote)(values.join(' '), names).map((fields) => {
    const isLine = isLineNote(fields, sourceText, names) && (!isInTitleBlock || isCompleteNote(fields));
    return createRow(fields, isLine ? null : 'text');
  });
}

/** Yields the fraction that is done after each batch of rows. */
function* generateSourceList(rawRows: string[][], options: ReadOptions): Generator<number, SourceList> {
  const rows = rawRows.map((cells) => cells.slice(0, LIST_LIMITS.maxColumnCount).map((cell) => cell.trim()));
  assertLineCount(rows.filter((cells) => cells.some(Boolean)).length, LIST_LIMITS.maxRowCount);
  const names = createNameReader(options.sizing);
  const sections = findSections(rows, names, options);
  const sourceRows: SourceRow[] = [];
  for (const section of sections) {
    for (let index = section.startIndex; index < section.endIndex; index++) {
      sourceRows.push(...splitRow(rows[index] ?? [], index, section, names));
      if ((index + 1) % BATCH_ROW_COUNT === 0) yield (index + 1) / rows.length;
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
export function splitRowsInBatches(
  rows: string[][],
  options: ReadOptions,
  onProgress: (fraction: number) => void,
): Promise<SourceList> {
  return runInSlices(generateSourceList(rows, options), onProgress);
}
