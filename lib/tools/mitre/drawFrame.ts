import type { MitredRectangle } from '../../calc';
import type { Drawing } from '../../drawing';
import { getCyclicItem, type Point } from '../../geometry';
import { createPoint, Sketch } from '../sketch';
import type { DrawingContext } from '../tool';
import type { MitreValues } from './mitreValues';

type Rectangle = Record<'bottomLeft' | 'bottomRight' | 'topRight' | 'topLeft', Point>;

const MARGINS_PX = { left: 38, right: 38, top: 38, bottom: 38 };
const DIMENSION_OFFSET_PX = 18;
const MIN_OPENING_FOR_DIAGONAL_PX = 40;

function createCentredRectangle(widthMm: number, heightMm: number): Rectangle {
  return {
    bottomLeft: createPoint(-widthMm / 2, -heightMm / 2),
    bottomRight: createPoint(widthMm / 2, -heightMm / 2),
    topRight: createPoint(widthMm / 2, heightMm / 2),
    topLeft: createPoint(-widthMm / 2, heightMm / 2),
  };
}

/** Outside sizes stand above and to the left; inside or centre sizes below and to the right. */
export function drawFrame(
  values: MitreValues,
  { horizontal, vertical }: MitredRectangle,
  context: DrawingContext,
): Drawing {
  const outside = createCentredRectangle(horizontal.outsideMm, vertical.outsideMm);
  const inside = createCentredRectangle(horizontal.insideMm, vertical.insideMm);
  const centre = createCentredRectangle(
    (horizontal.outsideMm + horizontal.insideMm) / 2,
    (vertical.outsideMm + vertical.insideMm) / 2,
  );
  const [outerCorners, innerCorners] = [Object.values(outside), Object.values(inside)];
  const sketch = new Sketch(context, outerCorners, MARGINS_PX);
  for (const [index, corner] of outerCorners.entries()) {
    sketch.addPolygon([
      corner,
      getCyclicItem(outerCorners, index + 1),
      getCyclicItem(innerCorners, index + 1),
      getCyclicItem(innerCorners, index),
    ]);
  }
  if (values.measuredAt === 'centre') sketch.addPolygon(Object.values(centre), 'centerLine');

  const measured = { outside, centre, inside }[values.measuredAt];
  const bindField = (rectangle: Rectangle, field: string): { field?: string } =>
    rectangle === measured ? { field } : {};
  sketch.addDimension(outside.topLeft, outside.topRight, DIMENSION_OFFSET_PX, bindField(outside, 'widthMm'));
  sketch.addDimension(outside.bottomLeft, outside.topLeft, DIMENSION_OFFSET_PX, bindField(outside, 'heightMm'));

  const inner = measured === centre ? centre : inside;
  const { pxPerMm } = sketch.viewport;
  const belowPx = DIMENSION_OFFSET_PX + (outside.topRight.yMm - inner.topRight.yMm) * pxPerMm;
  const rightPx = DIMENSION_OFFSET_PX + (outside.topRight.xMm - inner.topRight.xMm) * pxPerMm;
  sketch.addDimension(inner.bottomLeft, inner.bottomRight, -belowPx, bindField(inner, 'widthMm'));
  sketch.addDimension(inner.bottomRight, inner.topRight, -rightPx, bindField(inner, 'heightMm'));
  const openingPx = Math.min(horizontal.insideMm, vertical.insideMm) * pxPerMm;
  if (openingPx >= MIN_OPENING_FOR_DIAGONAL_PX) sketch.addDimension(outside.bottomLeft, outside.topRight, 0);

  const depthXMm = 0.6 * inside.topLeft.xMm;
  sketch.addThickness(createPoint(depthXMm, outside.topLeft.yMm), createPoint(depthXMm, inside.topLeft.yMm), 'member');
  if (values.hasOtherMember) {
    const depthYMm = 0.6 * inside.bottomRight.yMm;
    sketch.addThickness(
      createPoint(outside.topRight.xMm, depthYMm),
      createPoint(inside.topRight.xMm, depthYMm),
      'otherMember',
    );
  }
  return sketch.toDrawing();
}
