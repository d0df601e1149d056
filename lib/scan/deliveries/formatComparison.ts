import type { Translate } from '../../i18n';
import { formatPlateSize } from '../../plates/savedPlate';
import { formatFullProfileName, getProfile } from '../../profiles';
import type { Formatter } from '../../units';
import type { Allocation, ComparisonRow, Difference } from './compare';

export function formatRowName({ article, item }: ComparisonRow, translate: Translate, formatter: Formatter): string {
  if (item?.plate) return `${item.plate.name}, ${formatPlateSize(item.plate, formatter)}`;
  return article.profileId ? formatFullProfileName(getProfile(article.profileId), translate) : '';
}

/** "4 × 6000 mm", or "4 ×" for a plate. */
export function formatPieces(quantity: number, lengthMm: number | null, formatter: Formatter): string {
  return lengthMm === null ? `${quantity} ×` : `${quantity} × ${formatter.formatLength(lengthMm)}`;
}

export function formatAllocation({ line, quantity }: Allocation, formatter: Formatter): string {
  return `${formatPieces(quantity, line.lengthMm, formatter)} ${line.gradeText}`.trim();
}

export function formatDifference({ kind, pieceCount }: Difference, translate: Translate): string {
  return translate(`deliveryDifference.${kind}`, { pieceCount });
}
