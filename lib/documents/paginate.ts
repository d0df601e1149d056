import type { Block, DocumentModel, TableBlock, TableCell } from './model';
import { PAGE_DIMENSIONS, PAGE_MARGIN_MM, POINTS_PER_MM } from './page';
import {
  CHARACTER_WIDTH_PX,
  distributeWidthPx,
  estimateColumnWidths,
  SMALL_TEXT_SCALE,
  toRichCell,
} from './tableLayout';

/** The larger of WebKit's two print scales, which leaves the smaller page. */
const POINTS_PER_PX = 0.8;
// Upper bounds of the sizes in stylesheet.ts.
const LINE_HEIGHT_PX = 18;
const BLOCK_MARGIN_PX = 16;
const HEADING_MARGIN_PX = 32;
const HEADING_TEXT_SCALE = 1.2;
const HEADER_HEIGHT_PX = 125;
const PAGE_NUMBER_HEIGHT_PX = 24;
const FOOTER_HEIGHT_PX = 48;
const CELL_PADDING_PX = { horizontal: 15, vertical: 10 };
const FACT_PADDING_PX = 6;
const FACT_LABEL_FRACTION = 0.32;

function estimateTextHeightPx(text: string, widthPx: number, textScale = 1): number {
  if (text === '') return 0;
  const lineLength = Math.max(1, Math.round(widthPx / (CHARACTER_WIDTH_PX * textScale)));
  const lineCount = text
    .split('\n')
    .reduce((count, line) => count + Math.max(1, Math.ceil(line.length / lineLength)), 0);
  return lineCount * LINE_HEIGHT_PX * textScale;
}

function estimateRowHeightPx(cells: TableCell[], columnWidthsPx: number[], textScale = 1): number {
  const heightsPx = cells.map(toRichCell).map(({ text, note = '', sketch }, index) => {
    const widthPx = columnWidthsPx[index] ?? 0;
    const noteHeightPx = estimateTextHeightPx(note, widthPx, SMALL_TEXT_SCALE);
    return (sketch?.heightPx ?? 0) + estimateTextHeightPx(text, widthPx, textScale) + noteHeightPx;
  });
  return Math.max(...heightsPx) + CELL_PADDING_PX.vertical;
}

function estimateBlockHeightPx(block: Exclude<Block, TableBlock>, widthPx: number): number {
  switch (block.kind) {
    case 'heading':
      return estimateTextHeightPx(block.text, widthPx, HEADING_TEXT_SCALE) + HEADING_MARGIN_PX;
    case 'paragraph':
      return estimateTextHeightPx(block.text, widthPx) + BLOCK_MARGIN_PX;
    case 'note':
      return estimateTextHeightPx(block.text, widthPx, SMALL_TEXT_SCALE) + BLOCK_MARGIN_PX;
    case 'warning':
      return estimateTextHeightPx(block.text, widthPx) + 2 * BLOCK_MARGIN_PX;
    case 'facts':
      return block.facts.reduce((sumPx, { label, value }) => {
        const labelHeightPx = estimateTextHeightPx(label, FACT_LABEL_FRACTION * widthPx);
        const valueHeightPx = estimateTextHeightPx(value, (1 - FACT_LABEL_FRACTION) * widthPx);
        return sumPx + Math.max(labelHeightPx, valueHeightPx) + FACT_PADDING_PX;
      }, BLOCK_MARGIN_PX);
    case 'parties': {
      const texts = block.parties.map(({ heading, name, lines }) => [heading, name, ...lines].join('\n'));
      return Math.max(...texts.map((text) => estimateTextHeightPx(text, widthPx / texts.length))) + 2 * BLOCK_MARGIN_PX;
    }
    case 'drawing':
      return block.drawing.heightPx + estimateTextHeightPx(block.caption ?? '', widthPx) + BLOCK_MARGIN_PX;
  }
}

/** A block, or one row of a table. `headerHeightPx` counts only where the row starts its table on a page. */
type Fragment = { block: Block; heightPx: number; headerHeightPx: number; rowIndex: number };

function splitIntoFragments(block: Block, widthPx: number): Fragment[] {
  if (block.kind !== 'table') {
    return [{ block, heightPx: estimateBlockHeightPx(block, widthPx), headerHeightPx: 0, rowIndex: 0 }];
  }
  const { columns, rows, totals } = block;
  const widthsPx = distributeWidthPx(
    estimateColumnWidths(block),
    widthPx - columns.length * CELL_PADDING_PX.horizontal,
  );
  const headings = columns.map(({ heading }) => heading);
  const headerHeightPx = estimateRowHeightPx(headings, widthsPx, SMALL_TEXT_SCALE) + BLOCK_MARGIN_PX;
  return rows.map((row, rowIndex) => {
    const totalsHeightPx = totals && rowIndex === rows.length - 1 ? estimateRowHeightPx(totals, widthsPx) : 0;
    return { block, heightPx: estimateRowHeightPx(row, widthsPx) + totalsHeightPx, headerHeightPx, rowIndex };
  });
}

function joinFragments(pageFragments: Fragment[]): Block[] {
  return pageFragments.flatMap(({ block, rowIndex }, index): Block[] => {
    if (block.kind !== 'table') return [block];
    const isFirstRowOnPage = index === 0 || rowIndex === 0;
    if (!isFirstRowOnPage) return [];
    // The table runs to its own end or to the end of the page.
    const endIndex = rowIndex + pageFragments.length - index;
    const totals = endIndex >= block.rows.length ? block.totals : undefined;
    return [{ ...block, rows: block.rows.slice(rowIndex, endIndex), totals }];
  });
}

function toContentPx(pageLengthMm: number): number {
  return ((pageLengthMm - 2 * PAGE_MARGIN_MM) * POINTS_PER_MM) / POINTS_PER_PX;
}

/**
 * Splits the blocks into pages by estimated height, with a separate table on each page.
 * WebKit needs this: it neither repeats a table header nor keeps a row whole.
 */
export function paginateBlocks({ pageSize, blocks }: DocumentModel): Block[][] {
  const { widthMm, heightMm } = PAGE_DIMENSIONS[pageSize];
  const pageHeightPx = toContentPx(heightMm) - FOOTER_HEIGHT_PX;
  let page: Fragment[] = [];
  const pages = [page];
  let usedHeightPx = HEADER_HEIGHT_PX;
  for (const fragment of blocks.flatMap((block) => splitIntoFragments(block, toContentPx(widthMm)))) {
    usedHeightPx += fragment.heightPx + (fragment.rowIndex === 0 ? fragment.headerHeightPx : 0);
    if (usedHeightPx > pageHeightPx && page.some(({ block }) => block.kind !== 'heading')) {
      // A heading moves to the next page with its content.
      page = page.at(-1)?.block.kind === 'heading' ? page.splice(-1) : [];
      pages.push(page);
      usedHeightPx = PAGE_NUMBER_HEIGHT_PX + (page[0]?.heightPx ?? 0) + fragment.headerHeightPx + fragment.heightPx;
    }
    page.push(fragment);
  }
  return pages.map(joinFragments);
}
