import { type CanvasSize, type Drawing, drawPolygon } from '../drawing';
import { TOLERANCE_MM, toRadians } from '../geometry';
import type { Section } from '../profiles';
import type { Formatter } from '../units';

/** `angleDeg` is the saw angle from square; `side` is the side of the section that the cut crosses. */
export type EndCut = { angleDeg: number; side: 'h' | 'b' };
/** Equal signs make a trapezoid, as in a frame. Opposite signs make parallel cuts, as on a sloped baluster. */
export type EndCuts = [EndCut, EndCut];

export const SQUARE_END_CUTS: EndCuts = [
  { angleDeg: 0, side: 'h' },
  { angleDeg: 0, side: 'h' },
];

export function hasMitre(endCuts: EndCuts): boolean {
  return endCuts.some(({ angleDeg }) => angleDeg !== 0);
}

function measureSetbackMm({ angleDeg, side }: EndCut, section: Section): number {
  return (side === 'h' ? section.heightMm : section.widthMm) * Math.tan(toRadians(Math.abs(angleDeg)));
}

/** False if the two cuts would cross inside the piece. */
export function doEndCutsFit([start, end]: EndCuts, section: Section, lengthMm: number): boolean {
  const [startMm, endMm] = [measureSetbackMm(start, section), measureSetbackMm(end, section)];
  const areOnOppositeEdges = start.side === end.side && start.angleDeg * end.angleDeg < 0;
  return (areOnOppositeEdges ? Math.max(startMm, endMm) : startMm + endMm) <= lengthMm + TOLERANCE_MM;
}

/** "45° h / 0°" */
export function formatEndCuts(endCuts: EndCuts, formatter: Formatter): string {
  return endCuts
    .map(({ angleDeg, side }) => formatter.formatQuantity(angleDeg, 'deg') + (angleDeg === 0 ? '' : ` ${side}`))
    .join(' / ');
}

/** A side view that shows the direction of both cuts. The length is not to scale. */
export function drawEndCuts([start, end]: EndCuts, size: CanvasSize): Drawing {
  const [leftPx, rightPx, topPx, bottomPx] = [1, size.widthPx - 1, 1, size.heightPx - 1];
  // A positive angle shortens the top edge.
  const measureInsetPx = (angleDeg: number): number =>
    Math.min(0.42 * size.widthPx, Math.max(0, (bottomPx - topPx) * Math.tan(toRadians(angleDeg))));
  const corners = [
    { xPx: leftPx + measureInsetPx(start.angleDeg), yPx: topPx },
    { xPx: rightPx - measureInsetPx(end.angleDeg), yPx: topPx },
    { xPx: rightPx - measureInsetPx(-end.angleDeg), yPx: bottomPx },
    { xPx: leftPx + measureInsetPx(-start.angleDeg), yPx: bottomPx },
  ];
  return { ...size, shapes: [drawPolygon(corners, 'steel')] };
}
