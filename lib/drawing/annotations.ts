import { toDegrees } from '../geometry';
import { type CanvasPoint, type Emphasis, LABEL_FONT_SIZE_PX, type LabelShape, type Shape } from './model';
import { drawPolygon, drawPolyline, roundCoordinate } from './paths';

export type DimensionOptions = {
  from: CanvasPoint;
  to: CanvasPoint;
  /** Distance of the dimension line from the points; positive is on the left, going from `from` to `to`. */
  offsetPx: number;
  text: string;
  emphasis?: Emphasis;
};
export type LeaderOptions = { target: CanvasPoint; labelAt: CanvasPoint; text: string; emphasis?: Emphasis };

const ARROW_LENGTH_PX = 8;
const ARROW_HALF_ANGLE_RAD = 0.28;
const EXTENSION_GAP_PX = 3;
const LEADER_SHOULDER_PX = 10;

export function offsetPoint({ xPx, yPx }: CanvasPoint, distancePx: number, directionRad: number): CanvasPoint {
  return { xPx: xPx + distancePx * Math.cos(directionRad), yPx: yPx + distancePx * Math.sin(directionRad) };
}

function getCanvasDirectionRad(from: CanvasPoint, to: CanvasPoint): number {
  return Math.atan2(to.yPx - from.yPx, to.xPx - from.xPx);
}

export function drawArrowhead(tip: CanvasPoint, directionRad: number, emphasis?: Emphasis): Shape {
  const barbs = [-ARROW_HALF_ANGLE_RAD, ARROW_HALF_ANGLE_RAD].map((spreadRad) =>
    offsetPoint(tip, -ARROW_LENGTH_PX, directionRad + spreadRad),
  );
  return drawPolygon([tip, ...barbs], 'arrowhead', emphasis);
}

export function drawLabel(
  at: CanvasPoint,
  text: string,
  options: Partial<Pick<LabelShape, 'anchor' | 'rotationDeg' | 'emphasis'>> = {},
): LabelShape {
  const { anchor = 'middle', rotationDeg = 0, emphasis } = options;
  const roundedAt = { xPx: roundCoordinate(at.xPx), yPx: roundCoordinate(at.yPx) };
  return { kind: 'label', at: roundedAt, text, anchor, rotationDeg: roundCoordinate(rotationDeg), emphasis };
}

/** A dimension line with extension lines and arrows. Its text reads from the bottom or from the right. */
export function drawDimension({ from, to, offsetPx, text, emphasis }: DimensionOptions): Shape[] {
  const alongRad = getCanvasDirectionRad(from, to);
  const outwardRad = alongRad + (offsetPx < 0 ? Math.PI / 2 : -Math.PI / 2);
  const distancePx = Math.abs(offsetPx);
  const [start, end] = [offsetPoint(from, distancePx, outwardRad), offsetPoint(to, distancePx, outwardRad)];
  const middle = { xPx: (start.xPx + end.xPx) / 2, yPx: (start.yPx + end.yPx) / 2 };
  // Arrows that do not fit between the extension lines point inwards from outside.
  const isNarrow = Math.hypot(to.xPx - from.xPx, to.yPx - from.yPx) < 2.5 * ARROW_LENGTH_PX;
  const overhangPx = isNarrow ? 1.5 * ARROW_LENGTH_PX : 0;
  const endArrowRad = isNarrow ? alongRad + Math.PI : alongRad;
  const rotationDeg = ((Math.round(toDegrees(alongRad)) + 450) % 180) - 90;
  return [
    ...[from, to].map((point) =>
      drawPolyline(
        [
          offsetPoint(point, EXTENSION_GAP_PX, outwardRad),
          offsetPoint(point, distancePx + EXTENSION_GAP_PX, outwardRad),
        ],
        'thinLine',
        emphasis,
      ),
    ),
    drawPolyline(
      [offsetPoint(start, -overhangPx, alongRad), offsetPoint(end, overhangPx, alongRad)],
      'thinLine',
      emphasis,
    ),
    drawArrowhead(start, endArrowRad + Math.PI, emphasis),
    drawArrowhead(end, endArrowRad, emphasis),
    drawLabel(offsetPoint(middle, 0.8 * LABEL_FONT_SIZE_PX, outwardRad), text, { rotationDeg, emphasis }),
  ];
}

/** A label with an arrow to `target`. The text runs away from the target. */
export function drawLeader({ target, labelAt, text, emphasis }: LeaderOptions): Shape[] {
  const side = labelAt.xPx >= target.xPx ? 1 : -1;
  const elbow = offsetPoint(labelAt, -side * LEADER_SHOULDER_PX, 0);
  return [
    drawPolyline([target, elbow, offsetPoint(labelAt, -side * EXTENSION_GAP_PX, 0)], 'thinLine', emphasis),
    drawArrowhead(target, getCanvasDirectionRad(elbow, target), emphasis),
    drawLabel(labelAt, text, { anchor: side > 0 ? 'start' : 'end', emphasis }),
  ];
}
