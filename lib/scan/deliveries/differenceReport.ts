import type { Store } from '../../db';
import { createDocumentPdf, type DocumentModel, type Fact, sendMail, type TableBlock } from '../../documents';
import { isSinglePlateRequest, type SupplierRequest } from '../../requests';
import { createRequestDocument, formatSignature, listParties } from '../../requests/documents';
import { createDocumentLocale, type DocumentLocale } from '../../requests/documents/documentLocale';
import type { DeviceServices } from '../../services';
import { loadLogoDataUri } from '../../suppliers';
import type { Comparison, ComparisonRow } from './compare';
import type { Delivery } from './delivery';
import { formatAllocation, formatDifference, formatPieces, formatRowName } from './formatComparison';

export type DifferenceReport = { order: SupplierRequest; deliveries: Delivery[]; comparison: Comparison };

type RowTexts = { name: string; ordered: string; delivered: string; differences: string };

const NOTHING = '–';
/** Android passes the body in an intent, whose size is limited. A longer list is only in the PDF. */
const MAX_BODY_ROW_COUNT = 50;

function formatRow(row: ComparisonRow, { translate, formatter }: DocumentLocale): RowTexts {
  const { item, allocations, differences } = row;
  return {
    name: formatRowName(row, translate, formatter),
    ordered: item ? `${formatPieces(item.quantity, item.lengthMm, formatter)} ${item.gradeCode}` : NOTHING,
    delivered: allocations.map((allocation) => formatAllocation(allocation, formatter)).join(' + ') || NOTHING,
    differences: differences.map((difference) => formatDifference(difference, translate)).join('; '),
  };
}

function listFacts({ order, deliveries }: DifferenceReport, { translate, formatter }: DocumentLocale): Fact[] {
  const facts = [
    { label: translate('projects.project'), value: isSinglePlateRequest(order) ? '' : order.title },
    { label: translate('requestDocument.customerNumber'), value: order.supplier.customerNumber },
    ...deliveries.map(({ noteNumber, receivedAtMs }) => ({
      label: translate('deliveries.delivery'),
      value: [noteNumber, formatter.formatDate(receivedAtMs)].filter(Boolean).join(', '),
    })),
  ];
  return facts.filter(({ value }) => value !== '');
}

function createTable(rows: RowTexts[], { translate }: DocumentLocale): TableBlock {
  const headings = [
    'deliveryReport.article',
    'deliveries.ordered',
    'deliveries.delivered',
    'deliveries.differences',
  ] as const;
  return {
    kind: 'table',
    columns: headings.map((key) => ({ heading: translate(key) })),
    rows: rows.map(({ name, ordered, delivered, differences }) => [name, ordered, delivered, differences]),
  };
}

function formatFacts(facts: Fact[], { translate }: DocumentLocale): string {
  return facts.map((fact) => translate('requestMail.fact', fact)).join('\n');
}

function formatRowParagraph({ name, ordered, delivered, differences }: RowTexts, locale: DocumentLocale): string {
  const facts = [
    { label: locale.translate('deliveries.ordered'), value: ordered },
    { label: locale.translate('deliveries.delivered'), value: delivered },
  ];
  return `${name} – ${differences}\n${formatFacts(facts, locale)}`;
}

/** Written in the order's language and units. The PDF repeats the body, since it alone reaches the share sheet. */
export async function mailDifferenceReport(
  store: Store,
  device: DeviceServices,
  report: DifferenceReport,
): Promise<void> {
  const { order, comparison } = report;
  const { reference } = order;
  const locale = createDocumentLocale(order.terms);
  const { translate } = locale;
  const rows = comparison.rows.filter((row) => row.differences.length > 0).map((row) => formatRow(row, locale));
  const facts = listFacts(report, locale);
  const intro = translate('deliveryReport.intro', { reference });
  const question = translate('deliveryReport.question');

  const document: DocumentModel = {
    // The order's page size, logo and reference.
    ...createRequestDocument({ ...order, lines: [], plates: [] }, await loadLogoDataUri(store, device.files)),
    title: translate('deliveryReport.title'),
    blocks: [
      { kind: 'parties', parties: listParties(order, locale) },
      { kind: 'facts', facts },
      { kind: 'paragraph', text: intro },
      createTable(rows, locale),
      { kind: 'paragraph', text: question },
    ],
  };
  const paragraphs = [
    translate('requestMail.greeting'),
    intro,
    ...(rows.length > MAX_BODY_ROW_COUNT
      ? [translate('deliveryReport.seeAttachment')]
      : rows.map((row) => formatRowParagraph(row, locale))),
    question,
    formatFacts(facts, locale),
    formatSignature(order.company, translate),
  ];
  await sendMail(device, {
    recipient: order.supplier.email,
    subject: translate('deliveryReport.subject', { reference }),
    body: paragraphs.join('\n\n'),
    attachments: [await createDocumentPdf(device.printer, document, [reference, document.title])],
  });
}
