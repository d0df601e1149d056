import type { FlatBlank } from '../../calc';
import { type Drawing, drawLabel, estimateTextWidthPx, offsetPoint } from '../../drawing';
import { ORIGIN } from '../../geometry';
import type { Formatter } from '../../units';
import { formatAngle, formatFineDimension, formatThirtySeconds } from '../formatFigures';
import { createPoint, Sketch } from '../sketch';
import type { DrawingContext } from '../tool';

export const FLAT_STRIP_HEIGHT_PX = 160;

const MARGINS_PX = { left: 16, right: 16, top: 36, bottom: 56 };
const ORDINATE_TAIL_PX = 6;

/** "↑ 90°" is up, and "↓ 90°" is down. */
export function formatBend(angleDeg: number, formatter: Formatter): string {
  return `${angleDeg > 0 ? '↑' : '↓'} ${formatAngle(Math.abs(angleDeg), formatter)}`;
}

/** A rule in inches has no decimals. */
export function formatBendLine(positionMm: number, formatter: Formatter): string {
  return formatter.units === 'imperial' ? formatThirtySeconds(positionMm) : formatFineDimension(positionMm, formatter);
}

/** The blank from above, with each bend line as a running dimension. Only its length is to scale. */
export function drawFlatStrip({ flatMm, bends, bendLinesMm }: FlatBlank, context: DrawingContext): Drawing {
  const { formatter, size } = context;
  const stripPx = size.heightPx - MARGINS_PX.top - MARGINS_PX.bottom;
  const stripMm = (flatMm * stripPx) / (size.widthPx - MARGINS_PX.left - MARGINS_PX.right);
  const [topLeft, topRight] = [createPoint(0, stripMm), createPoint(flatMm, stripMm)];
  const outline = [ORIGIN, createPoint(flatMm, 0), topRight, topLeft];
  const sketch = new Sketch(context, outline, MARGINS_PX);
  const { pxPerMm, toCanvas } = sketch.viewport;
  sketch.addPolygon(outline);
  sketch.addDimension(topLeft, topRight, 14, { isFine: true });

  const ordinates = [0, ...bendLinesMm].map((xMm) => ({ xMm, text: formatBendLine(xMm, formatter) }));
  const isCrowded = ordinates.some(({ xMm, text }, index) => {
    const previous = ordinates[index - 1];
    return previous && (xMm - previous.xMm) * pxPerMm < estimateTextWidthPx(`${previous.text} ${text}`) / 2;
  });
  for (const { xMm, text } of ordinates) {
    const tail = createPoint(xMm, -ORDINATE_TAIL_PX / pxPerMm);
    sketch.addLine([createPoint(xMm, 0), tail], 'thinLine');
    if (isCrowded) sketch.shapes.push(drawLabel(toCanvas(tail), text, { anchor: 'end', rotationDeg: -90 }));
    else sketch.addLabel(tail, text, { directionDeg: -90 });
  }
  for (const [index, { angleDeg }] of bends.entries()) {
    const xMm = bendLinesMm[index] ?? 0;
    sketch.addLine([createPoint(xMm, 0), createPoint(xMm, stripMm)], 'dashedLine');
    const noteAt = offsetPoint(toCanvas(createPoint(xMm, stripMm / 2)), xMm < flatMm / 2 ? 10 : -10, 0);
    sketch.shapes.push(drawLabel(noteAt, formatBend(angleDeg, formatter), { rotationDeg: -90 }));
  }
  return sketch.toDrawing();
}
