import type { Translate } from '../i18n';
import { formatFullProfileName, getProfile } from '../profiles';
import { formatEndCuts, hasMitre } from '../projects/endCuts';
import type { Formatter } from '../units';
import type { Pieces, PlanBar, ProfilePlan } from './plan';
import type { NumberedBar } from './planRows';
import type { PlanSettings, ProfileAndGrade } from './planSettings';
import { measureWasteMm, type PlanTotals } from './totals';

export type PlanLocale = { translate: Translate; formatter: Formatter };

export function formatProfileAndGrade({ profileId, gradeCode }: ProfileAndGrade, { translate }: PlanLocale): string {
  return `${formatFullProfileName(getProfile(profileId), translate)} · ${gradeCode}`;
}

/** "4 × 1750 mm" */
export function formatLengths(
  { quantity, lengthMm }: Pick<Pieces, 'quantity' | 'lengthMm'>,
  { formatter }: PlanLocale,
): string {
  return `${quantity} × ${formatter.formatLength(lengthMm)}`;
}

/** "F1: 4 × 1750 mm (45° h / 45° h)" */
export function formatPieces(pieces: Pieces, locale: PlanLocale): string {
  const mark = pieces.mark ? `${pieces.mark}: ` : '';
  const endCuts = hasMitre(pieces.endCuts) ? ` (${formatEndCuts(pieces.endCuts, locale.formatter)})` : '';
  return mark + formatLengths(pieces, locale) + endCuts;
}

/** Keeps an item of a running list on one line. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** "Bars 3–5" */
export function formatBarNumbers({ bar, firstNumber }: NumberedBar, { translate }: PlanLocale): string {
  return bar.count === 1
    ? translate('cutting.barNumber', { number: firstNumber })
    : translate('cutting.barNumbers', { first: firstNumber, last: firstNumber + bar.count - 1 });
}

/** What to do with the end of the bar. */
export function formatLeftover(
  { leftoverMm, isLeftoverReusable }: PlanBar,
  { translate, formatter }: PlanLocale,
): string {
  if (leftoverMm === 0) return translate('cutting.noLeftover');
  return translate(isLeftoverReusable ? 'cutting.keepLeftover' : 'cutting.scrapLeftover', {
    length: formatter.formatLength(leftoverMm),
  });
}

export function formatBarWaste(bar: PlanBar, { translate, formatter }: PlanLocale): string {
  const wasteMm = measureWasteMm(bar);
  const share = formatter.formatQuantity((100 * wasteMm) / bar.stockMm, 'percent');
  return `${translate('cutting.waste')} ${formatter.formatLength(wasteMm)} (${share})`;
}

/** "6000 mm, 12000 mm (max. 4)" */
export function formatStock(stock: PlanSettings['stock'], { translate, formatter }: PlanLocale): string {
  return stock
    .map(({ lengthMm, count }) => {
      const length = formatter.formatLength(lengthMm);
      return count === null ? length : translate('cutting.limitedStock', { length, max: count });
    })
    .join(', ');
}

/** "Kerf 3 mm · End trim 10 mm" */
export function formatSawSetup(
  { kerfMm, trimMm }: Pick<PlanSettings, 'kerfMm' | 'trimMm'>,
  { translate, formatter }: PlanLocale,
): string {
  const kerf = `${translate('cutting.kerf')} ${formatter.formatQuantity(kerfMm, 'mm')}`;
  return trimMm > 0 ? `${kerf} · ${translate('cutting.trim')} ${formatter.formatLength(trimMm)}` : kerf;
}

/** One message for each line that is on no bar. */
export function listUnplacedWarnings({ unplaced }: ProfilePlan, locale: PlanLocale): string[] {
  return unplaced.map((pieces) => `${locale.translate(`cutting.${pieces.reason}`)} · ${formatPieces(pieces, locale)}`);
}

/** The lines that are on no bar, and the pieces on bars that no line asks for. */
export function listProfileWarnings(profile: ProfilePlan, locale: PlanLocale): string[] {
  return [
    ...listUnplacedWarnings(profile, locale),
    ...profile.surplus.map((pieces) => `${locale.translate('cutting.surplus')} · ${formatPieces(pieces, locale)}`),
  ];
}

/** Where the steel of a plan comes from and goes to. */
export function listPlanFacts(
  totals: PlanTotals,
  { translate, formatter }: PlanLocale,
): { label: string; value: string }[] {
  const { formatTotalLength, formatQuantity } = formatter;
  return [
    { label: translate('cuttingWorking.newStock'), value: formatTotalLength(totals.newStockMm) },
    { label: translate('cuttingWorking.usedOffcuts'), value: formatTotalLength(totals.usedOffcutsMm) },
    { label: translate('cuttingWorking.allPieces'), value: formatTotalLength(totals.piecesMm) },
    { label: translate('cuttingWorking.reusable'), value: formatTotalLength(totals.reusableMm) },
    {
      label: translate('cutting.waste'),
      value: `${formatTotalLength(totals.wasteMm)} (${formatQuantity(totals.wastePct, 'percent')})`,
    },
  ];
}
