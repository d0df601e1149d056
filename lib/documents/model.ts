import type { Solution } from '../calc/calculation';
import { formatSource, formatWorking } from '../calc/formatWorking';
import type { Drawing } from '../drawing';
import type { Language, Translate } from '../i18n';
import type { Formatter } from '../units';
import type { PageSize } from './page';

export type Fact = { label: string; value: string };
export type Party = { heading: string; name: string; lines: string[] };
export type TableColumn = { heading: string; isNumeric?: boolean };
export type RichTableCell = { text: string; note?: string; sketch?: Drawing };
export type TableCell = string | RichTableCell;
export type TableBlock = { kind: 'table'; columns: TableColumn[]; rows: TableCell[][]; totals?: string[] };

export type Block =
  | { kind: 'heading' | 'paragraph' | 'note' | 'warning'; text: string }
  | { kind: 'facts'; facts: Fact[] }
  | { kind: 'parties'; parties: Party[] }
  | { kind: 'drawing'; drawing: Drawing; caption?: string }
  | TableBlock;

/** What a preview and a PDF both show. All strings are plain, translated text. */
export type DocumentModel = {
  language: Language;
  pageSize: PageSize;
  title: string;
  subtitle?: string;
  /** Printed beside each page number, to identify a loose page. */
  pageLabel?: string;
  /** A data: URI, since iOS drops local images from printed HTML. */
  logoDataUri?: string;
  blocks: Block[];
};

/** The width at which a drawing fills the page. */
export const DOCUMENT_DRAWING_WIDTH_PX = 660;

/** The Working panel, on paper. */
export function createWorkingBlocks(
  { working, source }: Pick<Solution<unknown>, 'working' | 'source'>,
  formatter: Formatter,
  translate: Translate,
): Block[] {
  const facts = formatWorking(working, formatter, translate).map(
    ({ symbol, label = '', formula, substitution, result }) => ({
      label,
      value: [...new Set([symbol, formula, substitution, result])].filter(Boolean).join(' = '),
    }),
  );
  return [
    { kind: 'heading', text: translate('working.title') },
    { kind: 'facts', facts },
    { kind: 'note', text: formatSource(source, translate) },
  ];
}
