import type { Fishmouth } from '../../calc';
import type { Drawing } from '../../drawing';
import type { Point } from '../../geometry';
import { formatAngle } from '../formatFigures';
import { createPoint, Sketch } from '../sketch';
import type { DrawingContext } from '../tool';

export const UNWRAPPED_TUBE_HEIGHT_PX = 190;
export const QUARTER_LINES_DEG = [0, 90, 180, 270, 360];

const MARGINS_PX = { left: 40, right: 22, top: 36, bottom: 26 };
const MIN_WIDTH_FOR_ALL_LABELS_PX = 140;
/** A screen needs only one point in this many. */
const SCREEN_CURVE_STRIDE = 6;

/** x runs round the branch from the crotch, and y back from the long point. */
export function unwrapCutLine({ curveMm, wrapMm }: Fishmouth, stride = 1): Point[] {
  const cutbacksMm = curveMm.filter((_, index) => index % stride === 0);
  return cutbacksMm.map((cutbackMm, index) => createPoint((wrapMm * index) / (cutbacksMm.length - 1), cutbackMm));
}

/** The template at the scale of the canvas. `referenceMm` is the height of its straight edge. */
export function drawUnwrappedTube(cut: Fishmouth, referenceMm: number, context: DrawingContext): Drawing {
  const { wrapMm, depthMm } = cut;
  const cutLine = unwrapCutLine(cut, SCREEN_CURVE_STRIDE);
  const [topLeft, topRight] = [createPoint(0, referenceMm), createPoint(wrapMm, referenceMm)];
  const outline = [topLeft, ...cutLine, topRight];
  const sketch = new Sketch(context, outline, MARGINS_PX);
  sketch.addPolygon(outline);
  sketch.addLine(cutLine, 'outline');
  sketch.addLine([createPoint(0, 0), createPoint(wrapMm, 0)], 'dashedLine');
  sketch.addDimension(topLeft, topRight, 14);
  sketch.addDimension(createPoint(0, 0), createPoint(0, depthMm), 18);
  const isNarrow = wrapMm * sketch.viewport.pxPerMm < MIN_WIDTH_FOR_ALL_LABELS_PX;
  for (const stationDeg of QUARTER_LINES_DEG) {
    const foot = createPoint((wrapMm * stationDeg) / 360, 0);
    sketch.addLine([foot, createPoint(foot.xMm, referenceMm)], 'centerLine');
    if (isNarrow && stationDeg % 360 !== 0) continue;
    sketch.addLabel(foot, formatAngle(stationDeg, context.formatter), { directionDeg: -90, gapPx: 2, isMuted: true });
  }
  return sketch.toDrawing();
}
