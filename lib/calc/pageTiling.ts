export const TILE_MARGIN_MM = 10;
export const TILE_OVERLAP_MM = 10;

/** How many overlapping pages of `pageMm` cover `sizeMm` at full scale, in one direction. */
export function countPages(sizeMm: number, pageMm: number): number {
  const stepMm = pageMm - 2 * TILE_MARGIN_MM - TILE_OVERLAP_MM;
  return Math.max(1, Math.ceil((sizeMm - TILE_OVERLAP_MM) / stepMm));
}
