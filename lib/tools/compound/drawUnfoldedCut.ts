import type { Drawing } from '../../drawing';
import { formatDimension } from '../formatFigures';
import { createPoint, Sketch } from '../sketch';
import type { DrawingContext } from '../tool';
import type { UnfoldedCut } from './unfoldCut';

export const UNFOLDED_CUT_HEIGHT_PX = 190;

const MARGINS_PX = { left: 30, right: 30, top: 24, bottom: 26 };
/** A shorter mark has no space for its arrowhead. */
const MIN_ARROW_PX = 9;

/** Each mark is dimensioned from the square line through the long point. */
export function drawUnfoldedCut({ perimeterMm, cutLine, marks, faces }: UnfoldedCut, context: DrawingContext): Drawing {
  const topMm = Math.max(...cutLine.map((point) => point.yMm)) + 0.12 * perimeterMm;
  const outline = [createPoint(0, topMm), ...cutLine, createPoint(perimeterMm, topMm)];
  const sketch = new Sketch(context, outline, MARGINS_PX);
  sketch.addPolygon(outline);
  sketch.addLine(cutLine, 'outline');
  sketch.addLine([createPoint(0, 0), createPoint(perimeterMm, 0)], 'dashedLine');
  for (const mark of marks) {
    const markPx = mark.yMm * sketch.viewport.pxPerMm;
    sketch.addLine([mark, createPoint(mark.xMm, topMm)], 'thinLine');
    if (markPx > MIN_ARROW_PX) sketch.addLeader(mark, -90, markPx);
    sketch.addLabel(createPoint(mark.xMm, 0), formatDimension(mark.yMm, context.formatter), {
      directionDeg: -90,
      gapPx: 2,
    });
  }
  for (const { name, xMm } of faces.length > 0 ? faces : marks) {
    sketch.addLabel(createPoint(xMm, topMm), context.translate(name), { directionDeg: 90, isMuted: true });
  }
  return sketch.toDrawing();
}
