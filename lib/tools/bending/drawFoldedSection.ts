import type { FlatBlank } from '../../calc';
import type { Drawing } from '../../drawing';
import type { Point } from '../../geometry';
import { formatFineDimension } from '../formatFigures';
import { interpolatePoint, movePoint, Sketch } from '../sketch';
import type { DrawingContext } from '../tool';
import type { BendingValues } from './bendingValues';
import { type FoldedLeg, foldLegs, outlineFoldedLegs } from './foldSection';

const MARGINS_PX = { left: 52, right: 52, top: 44, bottom: 44 };
const LEG_DIMENSION_OFFSET_PX = 24;
const RIGHT_ANGLE_ARC_RADIUS_PX = 17;
/** With more legs than this, only the dimension of the field in focus is drawn. */
const MAX_DIMENSIONED_LEG_COUNT = 7;

/** 1 if the outside of the leg's bend is on its left, and -1 if it is on its right. */
function getOutsideSign({ bendBefore, bendAfter }: FoldedLeg): number {
  return -Math.sign((bendAfter ?? bendBefore)?.angleDeg ?? 1);
}

/** The two ends of the leg's outside size. */
function locateOutsideSize(leg: FoldedLeg, thicknessMm: number): [Point, Point] {
  const locatePoint = (point: Point, forwardMm: number): Point =>
    movePoint(movePoint(point, forwardMm, leg.headingDeg), thicknessMm / 2, leg.headingDeg + 90 * getOutsideSign(leg));
  return [
    locatePoint(leg.start, -(leg.bendBefore?.setbackMm ?? 0)),
    locatePoint(leg.end, leg.bendAfter?.setbackMm ?? 0),
  ];
}

/** The angle bent through at the end of `leg`. */
function addBendAngle(
  sketch: Sketch,
  leg: FoldedLeg,
  { thicknessMm, insideRadiusMm }: BendingValues,
  field: string,
): void {
  if (!leg.bendAfter) return;
  const { angleDeg, setbackMm } = leg.bendAfter;
  const outsideDeg = leg.headingDeg + 90 * getOutsideSign(leg);
  if (Math.abs(angleDeg) > 90) {
    // The outer faces meet far from the bend or not at all, so the arc goes round the bend itself.
    const outsideRadiusMm = insideRadiusMm + thicknessMm;
    const centre = movePoint(leg.end, thicknessMm / 2 - outsideRadiusMm, outsideDeg);
    const radiusPx = outsideRadiusMm * sketch.viewport.pxPerMm + 8;
    sketch.addAngle(centre, { fromDeg: outsideDeg, toDeg: outsideDeg + angleDeg, radiusPx, field });
    return;
  }
  const virtualSharp = movePoint(movePoint(leg.end, thicknessMm / 2, outsideDeg), setbackMm, leg.headingDeg);
  sketch.addAngle(virtualSharp, {
    fromDeg: leg.headingDeg,
    toDeg: leg.headingDeg + angleDeg,
    // A shallow bend needs a wider arc, for its label to clear the next leg's dimension line.
    radiusPx: RIGHT_ANGLE_ARC_RADIUS_PX + 0.6 * (90 - Math.abs(angleDeg)),
    labelDeg: (leg.headingDeg + outsideDeg) / 2,
    field,
  });
}

function getInsideDeg(leg: FoldedLeg): number {
  return leg.headingDeg - 90 * getOutsideSign(leg);
}

function findLargestIndex(values: number[]): number {
  return values.indexOf(Math.max(...values));
}

/** On the longest leg, which has the most space. */
function addPlateThickness(sketch: Sketch, legs: FoldedLeg[], { legsMm, thicknessMm }: BendingValues): void {
  const leg = legs[findLargestIndex(legsMm)];
  if (!leg) return;
  const middle = interpolatePoint(leg.start, leg.end, 0.5);
  sketch.addThickness(
    movePoint(middle, -thicknessMm / 2, getInsideDeg(leg)),
    movePoint(middle, thicknessMm / 2, getInsideDeg(leg)),
    'thicknessMm',
  );
}

/** In the bend whose shorter leg is the longest. */
function addInsideRadius(sketch: Sketch, legs: FoldedLeg[], values: BendingValues, context: DrawingContext): void {
  const { legsMm, thicknessMm, insideRadiusMm } = values;
  const leg = legs[findLargestIndex(legsMm.map((legMm, index) => Math.min(legMm, legsMm[index + 1] ?? 0)))];
  if (!leg?.bendAfter) return;
  const centre = movePoint(leg.end, insideRadiusMm + thicknessMm / 2, getInsideDeg(leg));
  const bisectorDeg = getInsideDeg(leg) + leg.bendAfter.angleDeg / 2;
  const text = `R ${formatFineDimension(insideRadiusMm, context.formatter)}`;
  sketch.addLeader(movePoint(centre, -insideRadiusMm, bisectorDeg), bisectorDeg, 20, { field: 'insideRadiusMm', text });
}

export function drawFoldedSection(values: BendingValues, { bends }: FlatBlank, context: DrawingContext): Drawing {
  const legs = foldLegs(values, bends);
  const outline = outlineFoldedLegs(legs, values.thicknessMm);
  const outsideSizePoints = legs.flatMap((leg) => locateOutsideSize(leg, values.thicknessMm));
  const sketch = new Sketch(context, [...outline, ...outsideSizePoints], MARGINS_PX);
  sketch.addContour(outline);

  const isDimensioned = (field: string): boolean =>
    legs.length <= MAX_DIMENSIONED_LEG_COUNT || field === context.activeField;
  for (const [index, leg] of legs.entries()) {
    const field = `legsMm.${index}`;
    const offsetPx = getOutsideSign(leg) * LEG_DIMENSION_OFFSET_PX;
    if (isDimensioned(field))
      sketch.addDimension(...locateOutsideSize(leg, values.thicknessMm), offsetPx, { field, isFine: true });
  }
  for (const [index, leg] of legs.entries()) {
    const field = `bendAnglesDeg.${index}`;
    if (isDimensioned(field)) addBendAngle(sketch, leg, values, field);
  }
  addInsideRadius(sketch, legs, values, context);
  addPlateThickness(sketch, legs, values);
  return sketch.toDrawing();
}
