import type { ReadOptions } from '../model';
import type { NameReader } from '../nameReader';
import { areNotesNumbered } from '../notes/numberedNotes';
import { readHeader } from './header';
import { createLayout, type TableLayout } from './layout';

/** The rows from `startIndex` up to, but not including, `endIndex`. Without a layout, they are notes. */
export type Section = {
  startIndex: number;
  endIndex: number;
  headerIndex: number | null;
  layout: TableLayout | null;
  hasNumberedNotes?: boolean;
};

const SAMPLE_ROW_COUNT = 20;

function hasSeveralValues(cells: string[]): boolean {
  return cells.findIndex(Boolean) !== cells.findLastIndex(Boolean);
}

function takeSampleRows(rows: string[][]): string[][] {
  const sampleRows: string[][] = [];
  for (const cells of rows) {
    if (hasSeveralValues(cells)) sampleRows.push(cells);
    if (sampleRows.length === SAMPLE_ROW_COUNT) break;
  }
  return sampleRows;
}

/** Each header starts a section. The first also covers the rows above it, as a drawing's parts list reads upwards. */
export function findSections(rows: string[][], names: NameReader, options: ReadOptions): Section[] {
  const headers = rows.flatMap((cells, index) => {
    const header = readHeader(cells);
    return header ? [{ header, index }] : [];
  });
  if (headers.length === 0) {
    const layout = createLayout(null, takeSampleRows(rows), names, options);
    const isTable = layout.name.length > 0 && layout.length !== null;
    return [
      {
        startIndex: 0,
        endIndex: rows.length,
        headerIndex: null,
        layout: isTable ? layout : null,
        hasNumberedNotes: areNotesNumbered(rows),
      },
    ];
  }
  return headers.map(({ header, index: headerIndex }, sectionIndex) => {
    const startIndex = sectionIndex === 0 ? 0 : headerIndex;
    const endIndex = headers[sectionIndex + 1]?.index ?? rows.length;
    const sampleRows = takeSampleRows(
      rows.slice(headerIndex + 1, endIndex).concat(rows.slice(startIndex, headerIndex)),
    );
    return { startIndex, endIndex, headerIndex, layout: createLayout(header, sampleRows, names, options) };
  });
}
