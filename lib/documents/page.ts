import type { PageDimensions } from '../services';
import { MM_PER_INCH, type UnitSystem } from '../units';

export type PageSize = 'A4' | 'Letter';

/** Upright. */
export const PAGE_DIMENSIONS: Record<PageSize, PageDimensions> = {
  A4: { widthMm: 210, heightMm: 297 },
  Letter: { widthMm: 215.9, heightMm: 279.4 },
};
export const PAGE_MARGIN_MM = 15;
export const POINTS_PER_MM = 72 / MM_PER_INCH;

/** The paper in the user's own printer. */
export function getLocalPageSize(units: UnitSystem): PageSize {
  return units === 'imperial' ? 'Letter' : 'A4';
}
