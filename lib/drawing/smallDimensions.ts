import { drawArrowhead, offsetPoint } from './annotations';
import { drawLabelBeside } from './labelLayout';
import type { CanvasPoint, Emphasis, Shape } from './model';
import { drawPolyline } from './paths';

/** Directions are canvas angles, so they run clockwise. */
export type AngleOptions = {
  vertex: CanvasPoint;
  fromRad: number;
  toRad: number;
  radiusPx: number;
  text: string;
  /** Puts the label beside the start of the arc, in this direction, instead of beyond its middle. */
  labelRad?: number;
  emphasis?: Emphasis;
};
export type ThicknessOptions = { from: CanvasPoint; to: CanvasPoint; text: string; emphasis?: Emphasis };

const ARC_STEP_RAD = 0.15;
/** A shorter arc has space for one arrowhead only. */
const MIN_TWO_ARROW_ARC_PX = 22;
const THICKNESS_TAIL_PX = 14;

/** An angle dimension, with a reference line in the direction `fromRad`. */
export function drawAngle({ vertex, fromRad, toRad, radiusPx, text, labelRad, emphasis }: AngleOptions): Shape[] {
  const sweepRad = toRad - fromRad;
  const middleRad = fromRad + sweepRad / 2;
  const getArcPoint = (directionRad: number): CanvasPoint => offsetPoint(vertex, radiusPx, directionRad);
  const stepCount = Math.ceil(Math.abs(sweepRad) / ARC_STEP_RAD) + 1;
  const arcPoints = Array.from({ length: stepCount + 1 }, (_, step) =>
    getArcPoint(fromRad + (sweepRad * step) / stepCount),
  );
  const tangentRad = (Math.sign(sweepRad) * Math.PI) / 2;
  const shapes: Shape[] = [
    drawPolyline([vertex, offsetPoint(vertex, radiusPx + 5, fromRad)], 'thinLine', emphasis),
    drawPolyline(arcPoints, 'thinLine', emphasis),
    labelRad === undefined
      ? drawLabelBeside(getArcPoint(middleRad), middleRad, text, emphasis)
      : drawLabelBeside(getArcPoint(fromRad), labelRad, text, emphasis),
  ];
  const arcLengthPx = Math.abs(sweepRad) * radiusPx;
  if (arcLengthPx > 1) shapes.push(drawArrowhead(getArcPoint(toRad), toRad + tangentRad, emphasis));
  if (arcLengthPx > MIN_TWO_ARROW_ARC_PX)
    shapes.push(drawArrowhead(getArcPoint(fromRad), fromRad - tangentRad, emphasis));
  return shapes;
}

/** A dimension across something thin: the arrows point inwards, and the label stands beyond `to`. */
export function drawThickness({ from, to, text, emphasis }: ThicknessOptions): Shape[] {
  const alongRad = Math.atan2(to.yPx - from.yPx, to.xPx - from.xPx);
  const tail = offsetPoint(to, THICKNESS_TAIL_PX, alongRad);
  return [
    drawPolyline([offsetPoint(from, -THICKNESS_TAIL_PX, alongRad), tail], 'thinLine', emphasis),
    drawArrowhead(from, alongRad, emphasis),
    drawArrowhead(to, alongRad + Math.PI, emphasis),
    drawLabelBeside(tail, alongRad, text, emphasis),
  ];
}
