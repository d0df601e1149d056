import {
  type Block,
  DOCUMENT_DRAWING_WIDTH_PX,
  type DocumentModel,
  getLocalPageSize,
  type TableCell,
} from '../documents';
import { type Language, UserError } from '../i18n';
import { computeLineMassKg } from '../projects/totals';
import { drawBar } from './barDrawing';
import {
  formatBarNumbers,
  formatBarWaste,
  formatLeftover,
  formatLengths,
  formatPieces,
  formatProfileAndGrade,
  formatSawSetup,
  listPlanFacts,
  listSurplusWarnings,
  listUnplacedWarnings,
  type PlanLocale,
} from './formatPlan';
import { listBars, type ProjectPlan } from './plan';
import { listPlanRows, type PlanRow } from './planRows';
import { PLAN_LIMITS } from './planSettings';
import { listBarsToBuy } from './purchaseList';
import { type PlanTotals, summarizePlan } from './totals';

export type PlanDocumentOptions = {
  projectName: string;
  language: Language;
  timeMs: number;
  isStale: boolean;
  logoDataUri?: string;
};

function createWarningBlocks(warnings: string[]): Block[] {
  return warnings.map((text) => ({ kind: 'warning', text }));
}

function createPurchaseBlocks({ profiles }: ProjectPlan, totals: PlanTotals, locale: PlanLocale): Block[] {
  const { translate, formatter } = locale;
  const rows = profiles
    .flatMap(listBarsToBuy)
    .map((bars): TableCell[] => [
      formatProfileAndGrade(bars, locale),
      String(bars.quantity),
      formatter.formatLength(bars.lengthMm),
      formatter.formatQuantity(computeLineMassKg(bars), 'kg'),
    ]);
  const columns = [
    { heading: translate('common.profile') },
    { heading: translate('common.quantity'), isNumeric: true },
    { heading: translate('common.length'), isNumeric: true },
    { heading: translate('common.weight'), isNumeric: true },
  ];
  const totalCells = [
    '',
    String(totals.newBarCount),
    formatter.formatTotalLength(totals.newStockMm),
    formatter.formatQuantity(totals.newMassKg, 'kg'),
  ];
  const warnings = profiles.flatMap((profile) =>
    listUnplacedWarnings(profile, locale).map((warning) => `${formatProfileAndGrade(profile, locale)} · ${warning}`),
  );
  return [
    { kind: 'heading', text: translate('cutting.barsToBuy') },
    { kind: 'table', columns, rows, totals: totalCells },
    ...createWarningBlocks(warnings),
  ];
}

function createRowBlocks(row: PlanRow, locale: PlanLocale): Block[] {
  if (row.kind === 'profile') {
    const warnings = [...listUnplacedWarnings(row.profile, locale), ...listSurplusWarnings(row.profile, locale)];
    return [{ kind: 'heading', text: formatProfileAndGrade(row.profile, locale) }, ...createWarningBlocks(warnings)];
  }
  const { bar, fullWidthMm } = row;
  const stock = formatLengths({ quantity: bar.count, lengthMm: bar.stockMm }, locale);
  const source = bar.sourceOffcutId === null ? stock : `${stock} (${locale.translate('cutting.offcut')})`;
  const caption = [
    `${formatBarNumbers(row, locale)}: ${source}`,
    formatLeftover(bar, locale),
    formatBarWaste(bar, locale),
  ].join(' · ');
  const drawing = drawBar(bar, { widthPx: DOCUMENT_DRAWING_WIDTH_PX, fullWidthMm, formatter: locale.formatter });
  return [
    { kind: 'drawing', drawing, caption },
    { kind: 'paragraph', text: bar.pieces.map((pieces) => formatPieces(pieces, locale)).join(' · ') },
  ];
}

/** Throws a UserError if the plan has more bar drawings than `PLAN_LIMITS` allows. */
export function createPlanDocument(plan: ProjectPlan, options: PlanDocumentOptions, locale: PlanLocale): DocumentModel {
  const { projectName, language, timeMs, isStale, logoDataUri } = options;
  const { translate, formatter } = locale;
  if (listBars(plan).length > PLAN_LIMITS.maxPdfDrawingCount) {
    throw new UserError('cutting.pdfTooLarge', { max: PLAN_LIMITS.maxPdfDrawingCount });
  }
  const totals = summarizePlan(plan.profiles);
  return {
    language,
    pageSize: getLocalPageSize(formatter.units),
    title: translate('projects.cuttingPlan'),
    subtitle: projectName,
    pageLabel: projectName,
    logoDataUri,
    blocks: [
      ...createWarningBlocks(isStale ? [translate('cutting.stale')] : []),
      { kind: 'paragraph', text: `${formatter.formatDate(timeMs)} · ${formatSawSetup(plan.settings, locale)}` },
      { kind: 'facts', facts: listPlanFacts(totals, locale) },
      ...createPurchaseBlocks(plan, totals, locale),
      ...listPlanRows(plan).flatMap((row) => createRowBlocks(row, locale)),
    ],
  };
}
