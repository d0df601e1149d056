import { type Block, type DocumentModel, getLocalPageSize, type TableCell } from '../documents';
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
  listProfileWarnings,
  listUnplacedWarnings,
  type PlanLocale,
  preventLineBreaks,
} from './formatPlan';
import { listBars, type ProjectPlan } from './plan';
import { numberBars, type NumberedBar } from './planRows';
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

/** Leaves room for the column of quantities. */
const DRAWING_WIDTH_PX = 490;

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

function createBarCells(row: NumberedBar, locale: PlanLocale): TableCell[] {
  const { bar, fullWidthMm } = row;
  const numbers = formatBarNumbers(row, locale);
  return [
    {
      text: formatLengths({ quantity: bar.count, lengthMm: bar.stockMm }, locale),
      note: bar.sourceOffcutId === null ? numbers : `${numbers} · ${locale.translate('cutting.offcut')}`,
    },
    {
      sketch: drawBar(bar, { widthPx: DRAWING_WIDTH_PX, fullWidthMm, formatter: locale.formatter }),
      text: bar.pieces.map((pieces) => preventLineBreaks(formatPieces(pieces, locale))).join(' · '),
      note: `${formatLeftover(bar, locale)} · ${formatBarWaste(bar, locale)}`,
    },
  ];
}

/** A table for each profile, so that no page break parts a drawing from its figures. */
function createProfileBlocks(plan: ProjectPlan, locale: PlanLocale): Block[] {
  const columns = [
    { heading: locale.translate('common.quantity'), isNumeric: true },
    { heading: locale.translate('cutting.piecesPerBar') },
  ];
  return numberBars(plan).flatMap(({ profile, bars }): Block[] => [
    { kind: 'heading', text: formatProfileAndGrade(profile, locale) },
    ...createWarningBlocks(listProfileWarnings(profile, locale)),
    ...(bars.length > 0
      ? [{ kind: 'table' as const, columns, rows: bars.map((bar) => createBarCells(bar, locale)) }]
      : []),
  ]);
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
      ...createProfileBlocks(plan, locale),
    ],
  };
}
