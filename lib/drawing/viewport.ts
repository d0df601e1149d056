import { type Bounds, type Point, TOLERANCE_MM } from '../geometry';
import type { CanvasPoint, CanvasSize } from './model';

export type Margins = { left: number; right: number; top: number; bottom: number };
export type Viewport = { pxPerMm: number; toCanvas: (point: Point) => CanvasPoint };

/** Centres `bounds` inside the margins, at the largest scale that fits. */
export function fitViewport(bounds: Bounds, size: CanvasSize, marginsPx: Margins): Viewport {
  const freeWidthPx = Math.max(1, size.widthPx - marginsPx.left - marginsPx.right);
  const freeHeightPx = Math.max(1, size.heightPx - marginsPx.top - marginsPx.bottom);
  const widthMm = Math.max(TOLERANCE_MM, bounds.maxXMm - bounds.minXMm);
  const heightMm = Math.max(TOLERANCE_MM, bounds.maxYMm - bounds.minYMm);
  const pxPerMm = Math.min(freeWidthPx / widthMm, freeHeightPx / heightMm);
  const leftPx = marginsPx.left + (freeWidthPx - widthMm * pxPerMm) / 2;
  const topPx = marginsPx.top + (freeHeightPx - heightMm * pxPerMm) / 2;
  return {
    pxPerMm,
    toCanvas: ({ xMm, yMm }) => ({
      xPx: leftPx + (xMm - bounds.minXMm) * pxPerMm,
      yPx: topPx + (bounds.maxYMm - yMm) * pxPerMm,
    }),
  };
}
